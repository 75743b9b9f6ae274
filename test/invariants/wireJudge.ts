import { SimulatedBar } from '@/dev/bar/simulatedBar';
import type { BarConfig } from '@/domain/schemas';

import { FakeClock } from '../support/fakeClock';
import { expectedOnBar } from './expected';

export const OFF = 'SET;PWR;ALL;0';
export const ON = 'SET;PWR;ALL;1';

const WHOLE_COMMAND = /^#([1-9]\d{0,2}) (CMD;(?:UN)?FOLD|SET;(\w+;\w+);(\w+))$/;

export type Violate = (invariant: string, what: string) => void;

/** Judges each write: invariants A, B, C, H, and the order of values in E. */
export class WireJudge {
  /** The link put values back under edits that it has yet to get, so the screen never showed them. */
  revertedUnseen = false;

  private commands: string[] = [];
  /** The gestures of this connection. Each allows one frame and its two retries. */
  private readonly permits = new Map<string, { frame?: string; writes: number; ended?: string }>();
  /** By target: the values that the screen has shown, from the last one written on. */
  private readonly values = new Map<string, string[]>();
  private readonly latestFrames = new Map<string, string>();
  private shown: BarConfig | undefined;
  private readonly firmware = new SimulatedBar(new FakeClock());

  constructor(private readonly violate: Violate) {
    this.firmware.output.add((answer) => {
      if (answer.startsWith('NAK')) violate('H', `${this.commands.at(-1)} gets ${answer}`);
    });
  }

  connected() {
    this.commands = [];
    this.permits.clear();
  }

  permit(command: string) {
    this.permits.set(command, { writes: 0 });
  }

  endPermits(invariant: string) {
    for (const permit of this.permits.values()) permit.ended ??= invariant;
  }

  pressPowerOff(press: () => void) {
    const written = this.commands.length;
    this.endPermits('C');
    press();
    if (!this.commands[written]?.endsWith(OFF)) this.violate('C', 'Power off was not written next');
  }

  show(config: BarConfig | undefined) {
    if (!config || config === this.shown) return;
    this.shown = config;
    const now = new Map(expectedOnBar(config).map(([, target, value]) => [target, value]));
    for (let address = 1; address <= 32; address++) {
      if (!now.has(`EN;${address}`)) now.set(`EN;${address}`, '0');
    }
    for (const [target, value] of now) {
      const values = this.values.get(target) ?? [];
      if (values.at(-1) !== value) this.values.set(target, [...values, value]);
    }
  }

  wrote(frame: string) {
    if (frame === 'PING') return;
    const [, , command, target, value] = WHOLE_COMMAND.exec(frame) ?? [];
    if (!command || Buffer.byteLength(`${frame}\n`) > 20)
      return this.violate('H', `${frame} is not one frame of 20 bytes`);
    if (this.commands.length === 0 && command !== OFF) this.violate('B', `${frame} came first`);
    const isRetry = this.commands.slice(-200).includes(frame);
    this.commands.push(frame);

    if (command === ON || !target) this.judgeGesture(frame, command);
    else if (command !== OFF) this.judgeSetting(frame, target, value!, isRetry);
  }

  private judgeGesture(frame: string, command: string) {
    const permit = this.permits.get(command);
    if (!permit || (permit.frame ??= frame) !== frame || ++permit.writes > 3)
      this.violate('A', `${frame} has no gesture`);
    else if (permit.ended) this.violate(permit.ended, `${frame} outlived its gesture`);
  }

  private judgeSetting(frame: string, target: string, value: string, isRetry: boolean) {
    this.firmware.receive(frame);
    const values = this.values.get(target) ?? [];
    const superseded = isRetry && this.latestFrames.get(target) !== frame;
    if (superseded || !(values.includes(value) || this.revertedUnseen))
      this.violate('E', `${frame} is an older value`);
    else if (!this.revertedUnseen) this.values.set(target, values.slice(values.indexOf(value)));
    this.latestFrames.set(target, frame);
  }
}
