import type { BarModule } from '@/domain/schemas';
import { selectOpenAlerts } from '@/redux/notices';
import { selectControlsReady, selectPending } from '@/redux/selectors';

import { commandIn } from '../frames';
import type { World } from '../world';
import type { Judge } from './judge';

const LAST_PING_MS = 6000;
const LOST_WITHIN_MS = 6500;
/** On a bar that is or seems slow, the last PING may wait behind a command. */
const SLOW_BAR_LOST_WITHIN_MS = 8000;
const SLOW_ANSWER_MS = 250;
const NO_ANSWER_MS = 4500;
/** Three PINGs and the verdict. In an app that stands still, each can be late by as long. */
const TIMERS_TO_LOST = 4;
const MISSING_WITHIN_MS = 3000;
const MISSING_NOT_BEFORE_MS = 2900;
const PAUSE_MARGIN_MS = 500;

export const isReportedMissing = ({ state }: World, moduleId: string) =>
  selectOpenAlerts(state).some(
    ({ kind, moduleIds }) => kind === 'moduleMissing' && moduleIds.includes(moduleId),
  );

/** Invariant I: the app notices a bar or a module that has gone, and no other. */
export class PresenceJudge implements Judge {
  /** By address. A new one is watched from when it is stored, which is Infinity until then. */
  private listedAt = new Map<number, number>();
  private readonly stats = new Map<number, { at: number; present: boolean }>();
  private connectedAt = 0;
  private lastPongAt = 0;
  private lastStatAt = 0;
  private lastAnswerAt = 0;
  private barAlertEndedAt = 0;
  /** When each unanswered command was written, by number. */
  private readonly unanswered = new Map<number, number>();
  private unansweredPingAt = Infinity;
  private hasAnsweredSlowly = false;
  /** The past times in which no module reported, or no PING was answered. */
  private readonly pauses: { from: number; to: number }[] = [];
  /** When the whole bar last paused, was late, or had more than one command to work on. */
  private strainedAt = -Infinity;

  constructor(private readonly world: World) {}

  stateChanged() {
    const { modules } = this.world.shown;
    this.listedAt = new Map(
      modules.map(({ address }) => [address, this.listedAt.get(address) ?? Infinity]),
    );
  }

  radioUp() {
    this.unanswered.clear();
    this.hasAnsweredSlowly = false;
  }

  wrote(frame: string) {
    const { now } = this.world;
    const sequence = commandIn(frame)?.sequence;
    if (sequence) this.unanswered.set(sequence, now);
    else this.unansweredPingAt = Math.min(this.unansweredPingAt, now);
  }

  heard([type, field, present]: string[]) {
    const { now, state } = this.world;
    if (type === 'ACK' || type === 'NAK') {
      this.hasAnsweredSlowly ||= now - (this.unanswered.get(Number(field)) ?? now) > SLOW_ANSWER_MS;
      this.unanswered.delete(Number(field));
      this.lastAnswerAt = now;
    } else if (type === 'STAT') {
      if (this.isPausing) this.pauses.push({ from: this.lastStatAt, to: now });
      this.lastStatAt = now;
      this.stats.set(Number(field), { at: now, present: present === '1' });
    } else if (type === 'PONG') {
      this.lastPongAt = now;
      if (now - this.unansweredPingAt > PAUSE_MARGIN_MS)
        this.pauses.push({ from: this.unansweredPingAt, to: now });
      this.unansweredPingAt = Infinity;
      if (state.live.link.status === 'connected') return;
      this.connectedAt = this.lastStatAt = now;
      this.stats.clear();
    }
  }

  inspect() {
    const { state, shown, now } = this.world;
    if (this.isStrained) this.strainedAt = now;
    if (state.live.link.silent && selectOpenAlerts(state).length > 0) this.barAlertEndedAt = now;
    if (state.live.link.status === 'connected') this.judgeLink();
    shown.modules.forEach((module) => this.judgeModule(module));
  }

  private get isPausing(): boolean {
    const { now, bar } = this.world;
    const { statEveryMs, statsInBurst } = bar.traits;
    const usualGapMs = statsInBurst ? statEveryMs : statEveryMs / bar.addresses.length;
    return now - this.lastStatAt > usualGapMs + PAUSE_MARGIN_MS;
  }

  private get isStrained(): boolean {
    const { now } = this.world;
    const awaited = [...this.unanswered.values()].filter((at) => now - at < NO_ANSWER_MS);
    const isLate = now - Math.min(this.unansweredPingAt, ...awaited) > SLOW_ANSWER_MS;
    return this.isPausing || isLate || awaited.length > 1;
  }

  private judgeLink() {
    const { phone } = this.world;
    const lateMs = TIMERS_TO_LOST * phone.longestStandstillSince(this.lastPongAt);
    const silentMs = Math.round(phone.answerableUntil - this.lastPongAt - lateMs);
    const stillReports = this.lastStatAt > this.lastPongAt + MISSING_WITHIN_MS;
    const hasWork = this.unanswered.size > 0 || this.lastAnswerAt > this.lastPongAt + LAST_PING_MS;
    const seemsSlow = this.hasAnsweredSlowly || (stillReports && hasWork);
    if (silentMs > (seemsSlow ? SLOW_BAR_LOST_WITHIN_MS : LOST_WITHIN_MS))
      this.world.violate('I', 'Connected outlasted the last PONG', `${silentMs} ms`);
  }

  private judgeModule({ id, address, enabled }: BarModule) {
    const { world } = this;
    const { state, shown, phone, now } = world;
    if (now > world.storingUntil && this.listedAt.get(address) === Infinity)
      this.listedAt.set(address, now);
    const connected = state.live.link.status === 'connected';
    const { at = this.connectedAt, present = true } = this.stats.get(address) ?? {};

    if (isReportedMissing(world, id)) {
      const isOff =
        !enabled &&
        selectControlsReady(state) &&
        !selectPending(state, shown.bar.id, `enabled:${address}`);
      if (!connected || isOff || (present && now - at < MISSING_NOT_BEFORE_MS))
        world.violate('I', 'a false alert on a module', `address ${address}`);
    } else if (enabled && connected) {
      const watchedSince = Math.max(
        this.listedAt.get(address)!,
        this.barAlertEndedAt,
        phone.eventsThawedAt,
      );
      if (phone.answerableUntil > this.alertDueAt(Math.max(at, watchedSince)))
        world.violate('I', 'no alert on a silent module', `address ${address}`);
    }
  }

  /** Strain on the whole bar says nothing of one module, but must not put its alert off for good. */
  private alertDueAt(silentSince: number): number {
    const dueAt =
      silentSince + MISSING_WITHIN_MS + this.world.phone.longestStandstillSince(silentSince);
    if (this.strainedAt < silentSince) return dueAt;
    const pausedMs = this.pauses.reduce(
      (sum, { from, to }) => sum + Math.max(0, to - Math.max(from, silentSince)),
      0,
    );
    return dueAt + MISSING_WITHIN_MS + pausedMs;
  }
}
