import { LINK_MS } from '@/domain/linkTimings';

import type { Write } from './barBuffer';
import { type Clock, Timer } from './clock';
import { ReportRhythm } from './reportRhythm';
import type { Wire } from './wire';

const LOOK_EVERY_MS = 100;
/** Answers that were held up by the pause get this long to follow the line that ended it. */
const STRAGGLERS_MS = 200;

type Options = {
  clock: Clock;
  wire: Wire;
  isOnScreen(): boolean;
  onSilent(silent: boolean): void;
  /** Traffic is back after a pause that was clearly longer than this bar's own pace. */
  onPauseEnded(): void;
  /** Work on our commands does not explain that pause. */
  onRestartSuspected(): void;
};

/**
 * Notices pauses in the bar's traffic. No frame tells of a restart, so a pause is the best sign of
 * one. A bar that is late is sent PINGs at once, so that a few lost frames do not make a pause.
 */
export class QuietWatch {
  silent = false;

  /** Runs like the clock, less the time in which the app itself was frozen. */
  private watchedMs = 0;
  /** Some firmware sends no STAT while overlapped commands keep its buffer full. */
  private crowdedOutMs = 0;
  private reports = 0;
  private lookedAt = 0;
  private wasOnScreen = true;
  private lastLineAt = 0;
  private rhythm = new ReportRhythm();
  private pause: { endedAt: number; isExplained(): boolean | null } | null = null;
  private readonly nextLook: Timer;

  constructor(private readonly options: Options) {
    this.nextLook = new Timer(options.clock);
  }

  /** Nothing has come for clearly longer than this bar's own pace. */
  get isPausing(): boolean {
    this.catchUp();
    return this.quietMs > this.longestGapMs;
  }

  /** A pause is going on, or has not been judged yet. */
  get isUnsettled(): boolean {
    return this.isPausing || this.pause !== null;
  }

  /** The bar is late and has not answered a PING, so it may be the whole bar that has stopped. */
  get isInQuestion(): boolean {
    return (
      this.isPausing ||
      (this.quietMs > this.usualGapMs && this.options.wire.buffer.pings.length > 0)
    );
  }

  /** Runs like the clock, less the time in which the app was frozen or kept the bar from reporting. */
  reportingTime(): number {
    this.catchUp();
    return this.watchedMs - this.crowdedOutMs;
  }

  start(): void {
    this.lookedAt = this.options.clock.now();
    this.lastLineAt = this.watchedMs;
    this.rhythm = new ReportRhythm();
    this.nextLook.start(LOOK_EVERY_MS, () => this.look());
  }

  stop(): void {
    this.nextLook.stop();
    this.setSilent(false);
  }

  /** Call for every line, before it is acted on. `address` is that of a STAT. */
  heard(address: number | null): void {
    if (!this.nextLook.running) return;
    const { buffer } = this.options.wire;
    // Frames that come at the bar's pace keep the time, also when the timers do not.
    this.catchUp(this.longestGapMs - this.quietMs - 1);
    const pauseMs = this.isPausing || this.isDeaf ? this.quietMs : 0;
    const excessMs = pauseMs - this.longestGapMs;
    const reportsOwed = this.reports + this.rhythm.reportsIn(this.quietMs);
    if (address !== null) this.reports += 1;
    if (excessMs > 0) this.rhythm.interrupted();
    const missedRound = address === null ? null : this.rhythm.reported(address, this.watchedMs);
    this.lastLineAt = this.watchedMs;
    const gap = missedRound ?? (pauseMs > 0 ? { ms: pauseMs, excessMs } : null);
    if (!gap) return;
    const isExplainedByWork = buffer.explainsPause(gap.ms, gap.excessMs);
    // Reports that come in a heap were only held up, by the radio or by a stall of the app.
    const wasHeldUp = () => this.reports >= reportsOwed && buffer.pings.length === 0;
    this.pause ??= {
      endedAt: this.watchedMs,
      isExplained: () => wasHeldUp() || isExplainedByWork(),
    };
    this.options.onPauseEnded();
  }

  /** So many frames in a row are unanswered that even a gap of the usual length counts. */
  private get isDeaf(): boolean {
    const { pings, queued } = this.options.wire.buffer;
    const tooMany = pings.length >= 3 || (pings.length === 2 && queued.length >= 4);
    return tooMany && this.quietMs >= LINK_MS.pauseMargin && this.quietMs >= this.ageOf(pings);
  }

  private ageOf([oldest]: Write[]): number {
    return this.options.clock.now() - (oldest?.writtenAt ?? 0);
  }

  private get longestGapMs(): number {
    return this.usualGapMs + LINK_MS.pauseMargin + this.options.wire.buffer.pace.pongMs;
  }

  private get quietMs(): number {
    return this.watchedMs - this.lastLineAt;
  }

  private get usualGapMs(): number {
    return this.rhythm.usualGapMs(this.lastLineAt);
  }

  private look(): void {
    this.nextLook.start(LOOK_EVERY_MS, () => this.look());
    const {
      commands: [inWork],
      queued: [oldest],
      isStale,
    } = this.options.wire.buffer;
    const mayBeWorking = inWork !== undefined && inWork === oldest && !isStale(inWork);
    const silent = this.isPausing && this.quietMs >= LINK_MS.silentAfter && !mayBeWorking;
    if (this.quietMs >= this.usualGapMs + LOOK_EVERY_MS) this.options.wire.pingQuietBar();
    if (inWork?.ahead === 'command' && this.rhythm.isOverdue(this.watchedMs))
      this.crowdedOutMs += LOOK_EVERY_MS;
    this.judgePause();
    if (silent || !this.pause) this.setSilent(silent);
  }

  private judgePause(): void {
    if (!this.pause || this.watchedMs - this.pause.endedAt < STRAGGLERS_MS) return;
    const explained = this.pause.isExplained();
    if (explained !== null) this.pause = null;
    if (explained === false) this.options.onRestartSuspected();
  }

  /**
   * On screen, a late timer means that the app was frozen and could not have heard the bar. Off
   * screen, timers are frozen all the time, while frames still arrive.
   */
  private catchUp(believedMs = 0): void {
    const now = this.options.clock.now();
    const passed = now - this.lookedAt;
    this.lookedAt = now;
    const mostMs = this.wasOnScreen ? Math.max(believedMs, 1.5 * LOOK_EVERY_MS) : Infinity;
    this.watchedMs += Math.min(passed, mostMs);
    this.wasOnScreen = this.options.isOnScreen();
  }

  private setSilent(silent: boolean): void {
    if (silent === this.silent) return;
    this.silent = silent;
    this.options.onSilent(silent);
  }
}
