import { isPowerSurely } from '@/link/events';
import { selectControlsReady, selectMayBeRunning, selectPending } from '@/redux/selectors';

import { expectedOnBar } from '../expected';
import { settingIn } from '../frames';
import type { World } from '../world';
import type { Judge } from './judge';

const FORK_GAP_MM = 20;

/** The settings that the screen shows as confirmed, and that the bar does not hold. */
export const falseConfirmations = ({ state, shown, bar }: World) =>
  expectedOnBar(shown).filter(
    ([key, target, value]) =>
      bar.held[target] !== value && !selectPending(state, shown.bar.id, key),
  );

/** Judges what the screen shows against the bar: invariants D and G, and confirmations in E. */
export class ScreenJudge implements Judge {
  /** Since the operator chose this bar, the app has had a whole sync in which to learn of its power. */
  knowsOfPower = false;

  /** What the bar has taken on this connection. Its older fork heights are not the app's to know. */
  private readonly taken = new Set<string | undefined>();
  private wasPowered = false;
  private judged: unknown[] = [];

  constructor(private readonly world: World) {}

  radioUp() {
    this.taken.clear();
  }

  disconnects() {
    this.knowsOfPower = false;
  }

  heard([type]: string[]) {
    if (type === 'ACK') this.judged = [];
  }

  stateChanged() {
    const { cutHeightMm, tearHeightMm } = this.world.shown.bar;
    if (tearHeightMm < cutHeightMm + FORK_GAP_MM)
      this.world.violate('G', 'the screen shows forks too close', [cutHeightMm, tearHeightMm]);
  }

  barCarriedOut(command: string) {
    const { bar } = this.world;
    this.taken.add(settingIn(command).target);
    const hasOurPair = this.taken.has('FH;C') && this.taken.has('FH;T');
    const { 'FH;C': cut, 'FH;T': tear } = bar.held;
    if (bar.powered && hasOurPair && Number(tear) < Number(cut) + FORK_GAP_MM)
      this.world.violate('G', 'the bar runs with forks too close', [cut, tear]);
    // The bar may have run for no longer than it took this command to arrive.
    if (this.wasPowered) this.judgeRunningBar();
    this.judged = [];
    this.inspect();
  }

  inspect() {
    const { state, bar, judges } = this.world;
    this.wasPowered = bar.powered && !judges.unseen.hides('PWR;ALL');
    if (this.wasPowered) this.judgeRunningBar();
    if (!selectControlsReady(state)) return;
    this.knowsOfPower = true;
    this.judgeConfirmations();
  }

  private judgeRunningBar() {
    const { state } = this.world;
    if (isPowerSurely(state.live.power, 'off'))
      this.world.violate('D', 'a running bar shows as Off');
    if (this.knowsOfPower && !selectMayBeRunning(state))
      this.world.violate('D', 'a running bar does not count as one that may be running');
  }

  private judgeConfirmations() {
    const { state, shown, bar, judges } = this.world;
    if (this.judged[0] === shown && this.judged[1] === state.live.settings) return;
    this.judged = [shown, state.live.settings];
    for (const [key, target, value] of falseConfirmations(this.world)) {
      const detail = `${key} shows ${value}, the bar has ${bar.held[target]}`;
      if (!judges.unseen.hides(target))
        this.world.violate('E', 'the bar lacks a confirmed value', detail);
    }
  }
}
