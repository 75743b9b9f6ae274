import { settingsKnownTo } from '../expected';
import { commandIn, ON } from '../frames';
import type { World } from '../world';
import type { Judge } from './judge';
import { falseConfirmations } from './screen';

const SYNC_STAYS_FRESH_MS = 5000;
const SLOW_SYNC_MS = 4000;
/** One edit changes one of the five timings, so only a full sync writes them all. */
const TIMINGS = ['TM;C', 'TM;T', 'TM;D', 'TM;A', 'TM;F'];

/**
 * Invariant K: when Power on is written, the bar holds every setting that shows as confirmed.
 *
 * That cannot be known, and is excused, only where the bar lost a setting and gave no sign of it, and
 * - it did so after the tap on Power, or
 * - the tap came during a full sync or within 5 s of its end, or
 * - a full sync takes more than 4 s on this connection.
 */
export class StartJudge implements Judge {
  private pressedAt = 0;
  private mayTrustSync = false;
  private readonly timingsWritten = new Set<string>();
  private isSyncing = true;
  private syncEndedAt = 0;
  private connectedAt = 0;
  private firstSyncMs: number | null = null;

  constructor(private readonly world: World) {}

  radioUp() {
    this.connectedAt = this.world.now;
    this.firstSyncMs = null;
    this.isSyncing = true;
    this.timingsWritten.clear();
  }

  inspect() {
    const { state, shown, now, bar } = this.world;
    const { link, settings, power } = state.live;
    if (!this.isSyncing || link.status !== 'connected' || settings.syncing || power.resending)
      return;
    const decided = Object.keys(settings.confirmed).length + settings.failed.length;
    if (decided + settings.inDoubt.length < settingsKnownTo(bar, shown).length) return;
    this.isSyncing = false;
    this.syncEndedAt = now;
    this.firstSyncMs ??= now - this.connectedAt;
  }

  pressesOn() {
    const { state, now } = this.world;
    if (state.live.power.requested === 'on') return;
    this.pressedAt = now;
    this.mayTrustSync =
      this.isSyncing ||
      now - this.syncEndedAt <= SYNC_STAYS_FRESH_MS ||
      this.firstSyncMs! > SLOW_SYNC_MS;
  }

  wrote(frame: string) {
    const { command, target = '' } = commandIn(frame) ?? {};
    if (command === ON) this.judgeStart();
    if (TIMINGS.includes(target)) this.timingsWritten.add(target);
    if (this.timingsWritten.size < TIMINGS.length) return;
    this.timingsWritten.clear();
    this.isSyncing = true;
  }

  private judgeStart() {
    const { world } = this;
    for (const [key, target] of falseConfirmations(world)) {
      const upset = world.judges.unseen.upsetOf(target);
      if (upset?.sign)
        world.violate('K', 'Power on followed a sign of a reboot, with a setting lost', key);
      else if (!upset || !(upset.at >= this.pressedAt || this.mayTrustSync))
        world.violate('K', 'Power on was written to a bar that lacks a confirmed setting', key);
    }
  }
}
