import { LINK_MS, MISSED_PONGS } from '@/domain/linkTimings';

import { type Clock, stopwatch, Timer } from './clock';

type Options = {
  clock: Clock;
  /** Writes a PING now, and resolves once the radio has taken it. */
  probe(): Promise<void>;
  /** Has a PING written at the next fitting moment. */
  ping(): void;
  /** A slow bar has not had the time to answer the latest PING. */
  isPongStillDue(): boolean;
  /** The bar has answered a probe. */
  onAnswered(): void;
  /** So long has passed since the last PONG that the bar may have stopped itself. */
  onLapse(): void;
  onSilent(): void;
};

/** Tells whether the bar is there: first by a probe, then by a steady PING. */
export class Heartbeat {
  private state: 'stopped' | 'probing' | 'beating' = 'stopped';
  private unanswered = 0;
  private sinceLastPong = () => 0;
  private readonly nextPing: Timer;
  private readonly verdict: Timer;

  constructor(private readonly options: Options) {
    this.nextPing = new Timer(options.clock);
    this.verdict = new Timer(options.clock);
  }

  /** The wait begins once the radio has taken the first PING, which it holds while the phone pairs. */
  async probe(): Promise<void> {
    this.stop();
    this.state = 'probing';
    await this.options.probe();
    if (this.state !== 'probing') return;
    this.verdict.start(LINK_MS.probeFor, this.options.onSilent);
    this.probeAgainAfter(LINK_MS.probeAgainAfter);
  }

  pong(): void {
    if (this.state === 'stopped') return;
    if (this.hasLapsed) return this.options.onLapse();
    this.sinceLastPong = stopwatch(this.options.clock);
    this.unanswered = 0;
    this.verdict.stop();
    if (this.state === 'beating') return;
    this.state = 'beating';
    this.nextPing.start(LINK_MS.pingEvery, () => this.beat());
    this.options.onAnswered();
  }

  stop(): void {
    this.state = 'stopped';
    this.nextPing.stop();
    this.verdict.stop();
  }

  private get hasLapsed(): boolean {
    return this.sinceLastPong() >= LINK_MS.silenceLimit;
  }

  /** Each wait is twice the last, so that PINGs do not pile up in a slow bar. */
  private probeAgainAfter(ms: number): void {
    this.nextPing.start(ms, () => {
      this.probeAgainAfter(Math.min(2 * ms, LINK_MS.retryAfter));
      void this.options.probe();
    });
  }

  private judgeAfter(ms: number): void {
    this.verdict.start(ms, () => {
      const hasTime = this.sinceLastPong() + 2 * LINK_MS.earliestOverdue < LINK_MS.silenceLimit;
      if (hasTime && this.options.isPongStillDue()) this.judgeAfter(LINK_MS.earliestOverdue);
      else this.options.onSilent();
    });
  }

  private beat(): void {
    if (this.hasLapsed) return this.options.onLapse();
    this.nextPing.start(LINK_MS.pingEvery, () => this.beat());
    this.unanswered += 1;
    if (this.unanswered === MISSED_PONGS) this.judgeAfter(LINK_MS.lastPongWithin);
    this.options.ping();
  }
}
