import type { BarModule } from '@/domain/schemas';
import { selectOpenAlerts } from '@/redux/notices';
import { selectControlsReady, selectPending } from '@/redux/selectors';

import { commandIn } from '../frames';
import type { World } from '../world';
import type { Judge } from './judge';

const LOST_WITHIN_MS = 6500;
/** On a bar that is or seems slow, the last PING may wait behind a command. */
const SLOW_BAR_LOST_WITHIN_MS = 8000;
const SLOW_ANSWER_MS = 250;
/** Three PINGs and the verdict. In an app that stands still, each can be late by as long. */
const TIMERS_TO_LOST = 4;
const MISSING_WITHIN_MS = 3000;
const MISSING_NOT_BEFORE_MS = 2900;
const PAUSE_MARGIN_MS = 500;

type Span = { from: number; to: number };

const lengthSince = (at: number, spans: Span[]) =>
  spans.reduce((sum, { from, to }) => sum + Math.max(0, to - Math.max(from, at)), 0);

export const isReportedMissing = ({ state }: World, moduleId: string) =>
  selectOpenAlerts(state).some(
    ({ kind, moduleIds }) => kind === 'moduleMissing' && moduleIds.includes(moduleId),
  );

/** Invariant I: the app notices a bar or a module that has gone, and no other. */
export class PresenceJudge implements Judge {
  /** By address. A new one is watched from when it is stored, which is Infinity until then. */
  private listedAt = new Map<number, number>();
  private connectedAt = 0;
  private lastPongAt = 0;
  private lastStatAt = 0;
  private pingsSinceLastLine = 0;
  private barAlertEndedAt = 0;
  private readonly writtenAt = new Map<number, number>();
  private hasAnsweredSlowly = false;
  /** The times in which several commands were unanswered, which can crowd a bar's STATs out. */
  private crowded: Span[] = [];
  /** The times in which no module reported, up to the latest STAT. */
  private pauses: Span[] = [];
  private readonly stats = new Map<number, { at: number; present: boolean }>();

  constructor(private readonly world: World) {}

  stateChanged() {
    const { modules } = this.world.shown;
    this.listedAt = new Map(
      modules.map(({ address }) => [address, this.listedAt.get(address) ?? Infinity]),
    );
  }

  radioUp() {
    this.writtenAt.clear();
    this.hasAnsweredSlowly = false;
  }

  wrote(frame: string) {
    const { now } = this.world;
    const sequence = commandIn(frame)?.sequence;
    if (frame === 'PING') this.pingsSinceLastLine += 1;
    if (sequence === undefined) return;
    const overlaps = [...this.writtenAt.values()].some((at) => now - at < SLOW_ANSWER_MS);
    const from = Math.max(now, this.crowded.at(-1)?.to ?? 0);
    if (overlaps) this.crowded.push({ from, to: now + SLOW_ANSWER_MS });
    this.writtenAt.set(sequence, now);
  }

  heard([type, field, present]: string[]) {
    const { now, state } = this.world;
    if (type === 'ACK' || type === 'NAK') {
      this.hasAnsweredSlowly ||= now - (this.writtenAt.get(Number(field)) ?? now) > SLOW_ANSWER_MS;
      this.writtenAt.delete(Number(field));
    }
    if (type === 'STAT') {
      if (this.isPausing) this.pauses.push({ from: this.lastStatAt, to: now });
      this.lastStatAt = now;
      this.stats.set(Number(field), { at: now, present: present === '1' });
    }
    this.pingsSinceLastLine = 0;
    if (type !== 'PONG') return;
    this.lastPongAt = now;
    if (state.live.link.status === 'connected') return;
    this.connectedAt = this.lastStatAt = now;
    this.stats.clear();
  }

  inspect() {
    const { state, shown, phone } = this.world;
    const lateMs = TIMERS_TO_LOST * phone.longestStandstillSince(this.lastPongAt);
    const silentMs = Math.round(phone.answerableUntil - this.lastPongAt - lateMs);
    const reportsButOwesAnswer =
      this.writtenAt.size > 0 && this.lastStatAt > this.lastPongAt + MISSING_WITHIN_MS;
    const limitMs =
      this.hasAnsweredSlowly || reportsButOwesAnswer ? SLOW_BAR_LOST_WITHIN_MS : LOST_WITHIN_MS;
    if (state.live.link.status === 'connected' && silentMs > limitMs)
      this.world.violate('I', 'Connected outlasted the last PONG', `${silentMs} ms`);
    if (state.live.link.silent && selectOpenAlerts(state).length > 0)
      this.barAlertEndedAt = this.world.now;
    shown.modules.forEach((module) => this.judgeModule(module));
  }

  private get isPausing(): boolean {
    const { now, bar } = this.world;
    const { statEveryMs, statsInBurst } = bar.traits;
    const usualGapMs = statsInBurst ? statEveryMs : statEveryMs / bar.addresses.length;
    const isDeaf = this.pingsSinceLastLine >= 2;
    return now - this.lastStatAt >= (isDeaf ? 0 : usualGapMs) + PAUSE_MARGIN_MS;
  }

  private judgeModule({ id, address, enabled }: BarModule) {
    const { world } = this;
    const { state, shown, phone, now } = world;
    if (now > world.storingUntil && this.listedAt.get(address) === Infinity)
      this.listedAt.set(address, now);
    const { status } = state.live.link;
    const { at = this.connectedAt, present = true } = this.stats.get(address) ?? {};

    if (isReportedMissing(world, id)) {
      const isOff =
        !enabled &&
        selectControlsReady(state) &&
        !selectPending(state, shown.bar.id, `enabled:${address}`);
      if (status !== 'connected' || isOff || (present && now - at < MISSING_NOT_BEFORE_MS))
        world.violate('I', 'a false alert on a module', `address ${address}`);
    } else if (enabled && status === 'connected') {
      const silentSince = Math.max(
        at,
        this.listedAt.get(address)!,
        phone.eventsThawedAt,
        this.barAlertEndedAt,
      );
      if (phone.answerableUntil > this.alertDueAt(silentSince))
        world.violate('I', 'no alert on a silent module', `address ${address}`);
    }
  }

  /** A pause of the whole bar says nothing of one module, but must not put its alert off for good. */
  private alertDueAt(silentSince: number): number {
    const lastPauseEnd = this.isPausing ? Infinity : (this.pauses.at(-1)?.to ?? 0);
    const latestStart = silentSince + lengthSince(silentSince, this.pauses) + MISSING_WITHIN_MS;
    const start = Math.min(Math.max(silentSince, lastPauseEnd), latestStart);
    const lostMs =
      lengthSince(start, this.crowded) + this.world.phone.longestStandstillSince(silentSince);
    return start + MISSING_WITHIN_MS + lostMs;
  }
}
