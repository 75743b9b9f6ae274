import { isPowerSurely } from '@/link/events';

import { commandIn, OFF } from '../frames';
import type { World } from '../world';
import type { Judge } from './judge';
import { isReportedMissing } from './presence';

const WITHIN_MS = 1000;
/** A module that goes again this soon after its return is flickering, and need not sound anew. */
const FLICKER_MS = 30_000;

/** A sound that the driver is owed. One that was heard from `since` on pays it. */
type Debt = { cause: string; since: number; dueAt: number; alarm: boolean; lapsed?(): boolean };

/** Invariant L: a stop that the driver did not ask for is heard within 1 s of the app being able to know. */
export class SoundJudge implements Judge {
  private debts: Debt[] = [];
  /** When the driver was told that the bar runs. Null once they have cause to think otherwise. */
  private runningSince: number | null = null;
  private wantsOn = false;
  private showedOn = false;
  private lastAlarmAt = -Infinity;
  private lastPongAt: number | null = null;
  private readonly offs = new Set<number>();
  /** By module id, for those that have been reported missing. */
  private readonly returnedAt = new Map<string, number>();

  constructor(private readonly world: World) {}

  stateChanged() {
    const { power } = this.world.state.live;
    this.wantsOn ||= power.requested === 'on';
    const showsOn = isPowerSurely(power, 'on');
    if (showsOn && !this.showedOn && this.wantsOn) this.runningSince = this.world.now;
    // Rewiring asks for Power off too, once the operator has agreed.
    if (power.requested === 'off') this.pressesOff();
    if (!showsOn) this.oweAlarm('the screen stopped calling the bar running');
    this.showedOn = showsOn;
  }

  pressesOff() {
    this.wantsOn = false;
    this.runningSince = null;
    this.debts = this.debts.filter(({ alarm }) => !alarm);
  }

  disconnects() {
    this.runningSince = null;
    this.debts = [];
  }

  radioDown() {
    this.lastPongAt = null;
    this.oweAlarm('the radio dropped');
  }

  leavesScreen() {
    const { services, now } = this.world;
    if (this.runningSince !== null && services.background.state.refusing)
      this.owe({ cause: 'the app left a running bar unwatched', since: now, alarm: true });
  }

  wrote(frame: string) {
    const { sequence = 0, command } = commandIn(frame) ?? {};
    if (command === OFF && this.runningSince !== null) this.offs.add(sequence);
    else this.offs.delete(sequence);
  }

  heard([type, field, present]: string[]) {
    const { now, shown, bar, judges } = this.world;
    const { lastReboot } = judges.unseen;
    // Stray text can be anything. It is worth a resend, but not an alarm.
    if (lastReboot?.sign === 'pause' && lastReboot.at >= this.runningSince!)
      this.oweAlarm('the pause of a reboot');
    if (type === 'ACK' && this.offs.delete(Number(field)))
      this.oweAlarm('the app switched the bar off');
    if (type === 'PONG') {
      if (!bar.powered && now - (this.lastPongAt ?? now) >= bar.traits.watchdogMs)
        this.oweAlarm('the bar stopped for lack of PINGs');
      this.lastPongAt = now;
    }
    const id =
      type === 'STAT' &&
      present === '1' &&
      shown.modules.find(({ address }) => address === Number(field))?.id;
    if (id && this.returnedAt.get(id) === Infinity) this.returnedAt.set(id, now);
  }

  inspect() {
    const { world } = this;
    const { sounder } = world.services;
    if (sounder.alarming) this.lastAlarmAt = world.now;
    for (const { id } of world.shown.modules) {
      if (isReportedMissing(world, id)) this.moduleIsMissing(id);
    }

    this.debts = this.debts.filter((debt) => !this.isPaid(debt) && !debt.lapsed?.());
    const overdue = this.debts.find(({ dueAt }) => world.phone.answerableUntil > dueAt);
    if (overdue) world.violate('L', `no sound within 1 s after ${overdue.cause}`);
  }

  private moduleIsMissing(id: string) {
    const { world } = this;
    const isNew = world.now - (this.returnedAt.get(id) ?? -Infinity) > FLICKER_MS + WITHIN_MS;
    this.returnedAt.set(id, Infinity);
    if (!isNew) return;
    this.owe({
      cause: 'a module went missing',
      // Modules that go within a second share one sound.
      since: world.now - 2 * WITHIN_MS,
      alarm: this.runningSince !== null,
      lapsed: () => !world.shown.modules.some((module) => module.id === id && module.enabled),
    });
  }

  private oweAlarm(cause: string) {
    if (this.runningSince === null) return;
    this.runningSince = null;
    this.owe({ cause, since: this.world.now, alarm: true });
  }

  private owe(debt: Omit<Debt, 'dueAt'>) {
    this.debts.push({ ...debt, dueAt: this.world.now + WITHIN_MS });
  }

  private isPaid({ since, alarm }: Debt): boolean {
    const { heard } = this.world.services.sounder;
    return (
      this.lastAlarmAt >= since ||
      heard.some(({ sound, at }) => at >= since && (sound === 'alarm' || !alarm))
    );
  }
}
