import type { BarModule } from '@/domain/schemas';
import { selectOpenAlerts } from '@/redux/notices';
import { selectControlsReady, selectPending } from '@/redux/selectors';

import type { World } from '../world';
import type { Judge } from './judge';

const LOST_WITHIN_MS = 6500;
/** Three PINGs and the verdict. In an app that stands still, each can be late by as long. */
const TIMERS_TO_LOST = 4;
const MISSING_WITHIN_MS = 3000;
const PAUSE_MARGIN_MS = 500;
const MISSING_NOT_BEFORE_MS = 2900;

export const isReportedMissing = ({ state }: World, moduleId: string) =>
  selectOpenAlerts(state).some(
    ({ kind, moduleIds }) => kind === 'moduleMissing' && moduleIds.includes(moduleId),
  );

/** Invariant I: the app notices a bar or a module that has gone, and no other. */
export class PresenceJudge implements Judge {
  /** By address. A new one is watched from when it is stored, which is Infinity until then. */
  private listedAt = new Map<number, number>();
  private watchedSince = 0;
  private connectedAt = 0;
  private lastStatAt = 0;
  /** A pause is a time in which no module reported. */
  private pauseEndedAt = 0;
  private pausedMs = 0;
  private lastPongAt = 0;
  private readonly stats = new Map<number, { at: number; present: boolean; pausedMs: number }>();

  constructor(private readonly world: World) {}

  stateChanged() {
    const { modules } = this.world.shown;
    this.listedAt = new Map(
      modules.map(({ address }) => [address, this.listedAt.get(address) ?? Infinity]),
    );
  }

  heard([type, address, present]: string[]) {
    const { now, state } = this.world;
    if (type === 'STAT') this.reported(Number(address), present === '1');
    if (type !== 'PONG') return;
    this.lastPongAt = now;
    if (state.live.link.status === 'connected') return;
    this.watchedSince = this.connectedAt = now;
    this.stats.clear();
  }

  inspect() {
    const { state, shown, phone, now } = this.world;
    const { status, silent } = state.live.link;
    const lostAt =
      this.lastPongAt +
      LOST_WITHIN_MS +
      TIMERS_TO_LOST * phone.longestStandstillSince(this.lastPongAt);
    if (status === 'connected' && Math.round(phone.answerableUntil - lostAt) > 0)
      this.world.violate('I', 'Connected outlasted the last PONG by more than 6.5 s');
    if (silent && selectOpenAlerts(state).length > 0) this.watchedSince = now;
    shown.modules.forEach((module) => this.judgeModule(module));
  }

  private reported(address: number, present: boolean) {
    const { now, bar } = this.world;
    const { statEveryMs, statsInBurst } = bar.traits;
    const gapMs = now - this.lastStatAt;
    if (
      gapMs >
      (statsInBurst ? statEveryMs : statEveryMs / bar.addresses.length) + PAUSE_MARGIN_MS
    ) {
      this.pauseEndedAt = now;
      this.pausedMs += gapMs;
    }
    this.lastStatAt = now;
    this.stats.set(address, { at: now, present, pausedMs: this.pausedMs });
  }

  private judgeModule({ id, address, enabled }: BarModule) {
    const { world } = this;
    const { state, shown, phone, now } = world;
    if (now > world.storingUntil && this.listedAt.get(address) === Infinity)
      this.listedAt.set(address, now);
    const connected = state.live.link.status === 'connected';
    const { at = this.connectedAt, present = true, pausedMs = 0 } = this.stats.get(address) ?? {};

    if (isReportedMissing(world, id)) {
      const isOff =
        !enabled &&
        selectControlsReady(state) &&
        !selectPending(state, shown.bar.id, `enabled:${address}`);
      if (!connected || isOff || (present && now - at < MISSING_NOT_BEFORE_MS))
        world.violate('I', 'a false alert on a module', `address ${address}`);
    } else if (enabled && connected) {
      const silentSince = Math.max(
        at,
        this.listedAt.get(address)!,
        this.watchedSince,
        phone.eventsThawedAt,
      );
      // A module gets its full time after a pause, but pauses must not put the alert off for good.
      const dueAt = Math.min(
        Math.max(silentSince, this.pauseEndedAt) + MISSING_WITHIN_MS,
        silentSince + (this.pausedMs - pausedMs) + 2 * MISSING_WITHIN_MS,
      );
      if (phone.answerableUntil > dueAt)
        world.violate('I', 'no alert on a silent module', `address ${address}`);
    }
  }
}
