import { isPowerSurely } from '@/link/events';
import {
  selectControlsReady,
  selectLinkedBarId,
  selectMayBeRunning,
  selectPending,
} from '@/redux/selectors';

import { expectedOnBar } from '../expected';
import { ON } from '../frames';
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
  /** The app has written Power on since the operator chose this bar. */
  switchedOn = false;

  private forksSynced = false;
  private judged: unknown[] = [];

  constructor(private readonly world: World) {}

  radioUp() {
    this.forksSynced = false;
  }

  disconnects() {
    this.switchedOn = false;
  }

  wrote(frame: string) {
    this.switchedOn ||= frame.endsWith(ON);
  }

  heard([type]: string[]) {
    if (type === 'ACK') this.judged = [];
  }

  stateChanged() {
    const { cutHeightMm, tearHeightMm } = this.world.shown.bar;
    if (tearHeightMm < cutHeightMm + FORK_GAP_MM)
      this.world.violate('G', 'the screen shows forks too close', [cutHeightMm, tearHeightMm]);
  }

  barCarriedOut() {
    const { bar } = this.world;
    const { 'FH;C': cut, 'FH;T': tear } = bar.held;
    if (bar.powered && this.forksSynced && Number(tear) < Number(cut) + FORK_GAP_MM)
      this.world.violate('G', 'the bar runs with forks too close', [cut, tear]);
    this.judged = [];
    this.inspect();
  }

  inspect() {
    const { state, bar, judges } = this.world;
    if (bar.powered && !judges.unseen.hides('PWR;ALL')) {
      if (isPowerSurely(state.live.power, 'off'))
        this.world.violate('D', 'a running bar shows as Off');
      if (this.switchedOn && selectLinkedBarId(state) && !selectMayBeRunning(state))
        this.world.violate('D', 'a running bar does not count as one that may be running');
    }
    if (selectControlsReady(state)) this.judgeConfirmations();
  }

  private judgeConfirmations() {
    const { state, shown, bar, judges } = this.world;
    if (this.judged[0] === shown && this.judged[1] === state.live.settings) return;
    this.judged = [shown, state.live.settings];
    this.forksSynced ||= !selectPending(state, shown.bar.id, 'cutHeightMm', 'tearHeightMm');
    for (const [key, target, value] of falseConfirmations(this.world)) {
      const detail = `${key} shows ${value}, the bar has ${bar.held[target]}`;
      if (!judges.unseen.hides(target))
        this.world.violate('E', 'the bar lacks a confirmed value', detail);
    }
  }
}
