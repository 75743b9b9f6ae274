import {
  selectCanSwitchOff,
  selectControlsReady,
  selectFoldObstacle,
  selectSyncIncomplete,
} from '@/redux/selectors';

import { commandIn, OFF, ON } from '../frames';
import type { World } from '../world';
import type { Judge } from './judge';

/** The first write and its two retries. */
const WRITES_OF_A_NUMBER = 3;
/** One command of the slowest bar, and the time to see that its answer is late. */
const OFF_WRITTEN_WITHIN_MS = 2000;

type Permit = { sequence?: number; writes: number; answered: boolean; endedBy?: string };

/** Invariants A, B and C: what moves the bar comes from a gesture, and Power off comes first. */
export class GestureJudge implements Judge {
  private readonly permits = new Map<string, Permit>();
  private offIsOwed: 'B' | 'C' | null = null;
  private offPressedAt = 0;
  private unanswered: { sequence: number; command: string }[] = [];

  constructor(private readonly world: World) {}

  radioUp() {
    this.permits.clear();
    this.unanswered = [];
    this.offIsOwed = 'B';
  }

  radioDown() {
    this.offIsOwed = 'B';
  }

  pressesOn(anyway: boolean) {
    const { state } = this.world;
    const { confirmed, requested, inDoubt, wentQuiet } = state.live.power;
    const isStopped = (confirmed === 'off' || wentQuiet) && !requested && !inDoubt;
    if (selectControlsReady(state) && isStopped && (anyway || !selectSyncIncomplete(state)))
      this.permit(ON);
  }

  pressesWings(direction: string) {
    const { state, shown } = this.world;
    if (shown.bar.foldingType !== 'none' && !selectFoldObstacle(state))
      this.permit(`CMD;${direction.toUpperCase()}`);
  }

  pressesOff() {
    this.endPermits('C');
    if (!this.world.bar.powered || this.offIsOwed) return;
    this.offIsOwed = 'C';
    this.offPressedAt = this.world.now;
  }

  /** It may wait for a frame that the bar is still working on, and for nothing else. */
  pressedOff() {
    if (this.offIsOwed === 'C' && this.unanswered.length === 0)
      this.world.violate('C', 'Power off was not written at its press');
  }

  leavesScreen() {
    this.endPermits('A');
  }

  inspect() {
    const { state, bar, judges, phone } = this.world;
    const dueAt =
      this.offPressedAt + OFF_WRITTEN_WITHIN_MS + phone.longestStandstillSince(this.offPressedAt);
    if (
      this.offIsOwed === 'C' &&
      phone.answerableUntil > dueAt &&
      !this.unanswered.some(({ command }) => command === OFF)
    )
      this.world.violate('C', 'Power off was held back for more than 2 s');
    const isReachable = ['connected', 'checking'].includes(state.live.link.status);
    if (bar.powered && isReachable && !selectCanSwitchOff(state) && !judges.unseen.hides('PWR;ALL'))
      this.world.violate('C', 'a running bar cannot be switched off', state.live.link.status);
  }

  heard([type, field]: string[]) {
    if (type !== 'ACK' && type !== 'NAK') return;
    const index = this.unanswered.findIndex(({ sequence }) => sequence === Number(field));
    const [answered] = index < 0 ? [] : this.unanswered.splice(index, 1);
    if (answered?.command === OFF && type === 'ACK') this.offIsOwed = null;
    for (const permit of this.permits.values())
      permit.answered ||= permit.sequence === Number(field);
  }

  wrote(frame: string) {
    const { sequence = 0, command, target } = commandIn(frame) ?? {};
    if (!command) return;
    if (this.offIsOwed && command !== OFF)
      this.world.violate(this.offIsOwed, 'a command came before Power off', frame);
    this.offIsOwed = null;
    this.unanswered.push({ sequence, command });
    if (command === ON || !target) this.usePermit(command, sequence, frame);
  }

  /** A command that the bar has answered may go again under a new number, as after a busy refusal. */
  private usePermit(command: string, sequence: number, frame: string) {
    const permit = this.permits.get(command);
    if (permit && permit.sequence !== sequence && permit.answered)
      Object.assign(permit, { sequence, writes: 0, answered: false });
    if (permit?.sequence !== sequence || ++permit.writes > WRITES_OF_A_NUMBER)
      this.world.violate('A', 'a command has no gesture', frame);
    else if (permit.endedBy)
      this.world.violate(permit.endedBy, 'a command outlived its gesture', frame);
  }

  private permit(command: string) {
    this.permits.set(command, { writes: 0, answered: true });
  }

  private endPermits(invariant: string) {
    for (const permit of this.permits.values()) permit.endedBy ??= invariant;
  }
}
