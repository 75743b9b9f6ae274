import type { BarConfig } from '@/domain/schemas';
import { selectOpenAlerts } from '@/redux/notices';
import { selectPending } from '@/redux/selectors';

import { expectedOnBar } from '../expected';
import { commandIn, OFF } from '../frames';
import type { World } from '../world';
import type { Judge } from './judge';
import { isReportedMissing } from './presence';

/** A new choice replaces what the operator wished for these keys, also where no value changes. */
const CHOICE_BEHIND = { EN: 'pattern', H0: 'mode', RS: 'responsiveness' };

const valuesOf = (config: BarConfig) =>
  new Map(expectedOnBar(config).map(([, target, value]) => [target, value]));
const wiringOf = ({ modules }: BarConfig) => modules.map(({ id, address }) => id + address).join();

/** Invariants M and N: an alert lasts as long as its cause, and there is none without one. */
export class AlertJudge implements Judge {
  wereDismissed = false;

  /** By target: the operator's latest wish, and whether the app has tried it on the bar. */
  private readonly wishes = new Map<string, { value: string; written: boolean }>();
  private wantsOff = false;
  /** By id: the addresses of the modules that were reported missing and have not been heard since. */
  private readonly gone = new Map<string, number>();
  private judged: unknown;

  constructor(private readonly world: World) {}

  edited(before: BarConfig) {
    const { shown } = this.world;
    if (wiringOf(before) !== wiringOf(shown)) return this.wishes.clear();
    for (const target of this.wishes.keys()) {
      const choice = CHOICE_BEHIND[target.split(';')[0]!];
      if (choice && before.bar[choice] !== shown.bar[choice]) this.wishes.delete(target);
    }
    const old = valuesOf(before);
    for (const [target, value] of valuesOf(shown)) {
      if (old.get(target) !== value) this.wishes.set(target, { value, written: false });
    }
  }

  pressesOff() {
    this.wantsOff = this.world.bar.powered;
  }

  pressesOn() {
    this.wantsOff = false;
  }

  barCarriedOut(command: string) {
    if (command === OFF) this.wantsOff = false;
  }

  dismisses() {
    this.wereDismissed = true;
    this.wantsOff = false;
    this.wishes.clear();
  }

  disconnects() {
    this.wantsOff = false;
    this.wishes.clear();
    this.gone.clear();
  }

  wrote(frame: string) {
    const { target = '', value } = commandIn(frame) ?? {};
    const wish = this.wishes.get(target);
    if (wish && wish.value === value) wish.written = true;
  }

  heard([type, address, present]: string[]) {
    if (type !== 'STAT' || present !== '1') return;
    for (const [id, goneAddress] of this.gone)
      if (goneAddress === Number(address)) this.gone.delete(id);
  }

  inspect() {
    const { world } = this;
    const { state, services, bar } = world;
    // A bar that carries out Power on after the Power off that followed it deserves its alarm.
    const { finishLateMs, lateCommands } = bar.traits;
    const reordersPower = finishLateMs.length > 0 && 'SET;PWR'.includes(lateCommands);
    if (
      world.faultFree &&
      !reordersPower &&
      (services.sounder.heard.length > 0 || state.alerts.events.length > 0)
    )
      world.violate('N', `a false alarm of ${state.alerts.events[0]?.code}`);
    if (state === this.judged) return;
    this.judged = state;

    const { link, power } = state.live;
    const open = selectOpenAlerts(state);
    const openRows = state.alerts.events.filter(({ cleared }) => !cleared);
    if (link.status === 'lost' && !openRows.some(({ kind }) => kind === 'linkLost'))
      world.violate('M', 'the history shows Lost as cleared');
    if (link.status === 'lost' && this.isKnownToRun() && !/running/.test(open[0]?.advice ?? ''))
      world.violate('M', 'Lost does not warn of a running bar');
    if (this.wantsOff && bar.powered && !power.requested && open.length === 0)
      world.violate('M', 'no alert tells of a Power off that failed');
    this.judgeWishes(open.some(({ kind }) => kind === 'commandRejected'));
    this.judgeModules(openRows.filter(({ kind }) => kind === 'moduleMissing').length > 0);
  }

  private isKnownToRun(): boolean {
    const { bar, judges } = this.world;
    return bar.powered && judges.screen.knowsOfPower && !judges.unseen.hides('PWR;ALL');
  }

  private judgeWishes(isAlerted: boolean) {
    const { shown, state } = this.world;
    if (state.bars.storageFailing) this.wishes.clear();
    for (const [key, target, value] of expectedOnBar(shown)) {
      const wish = this.wishes.get(target);
      if (!wish) continue;
      if (wish.value === value && !selectPending(state, shown.bar.id, key))
        this.wishes.delete(target);
      else if (wish.written && wish.value !== value && !isAlerted)
        this.world.violate(
          'M',
          'no alert tells of an edit that was put back',
          `${target};${wish.value}`,
        );
    }
  }

  private judgeModules(hasOpenRow: boolean) {
    const { world } = this;
    for (const { id, address } of world.shown.modules) {
      if (isReportedMissing(world, id)) this.gone.set(id, address);
    }
    for (const [id, address] of this.gone) {
      const module = world.shown.modules.find((each) => each.id === id);
      if (!module?.enabled || module.address !== address) this.gone.delete(id);
      else if (!hasOpenRow)
        world.violate('M', 'the history shows a missing module as cleared', `address ${address}`);
    }
  }
}
