import { parseStrictly } from '@/dev/bar/commandParser';
import type { BarConfig } from '@/domain/schemas';

import { expectedOnBar } from '../expected';
import { commandIn, settingIn } from '../frames';
import type { World } from '../world';
import type { Judge } from './judge';

const MAX_FRAME_BYTES = 20;
const MAX_SEQUENCE = 255;
/** Fewer than there are numbers, so that a number's next use is not taken for a retry. */
const FRAMES_REMEMBERED = 200;

/** Judges each write: invariant H, and the order of values in E. */
export class WireJudge implements Judge {
  private frames: string[] = [];
  /** By target: the values that the screen has shown, from the last one written on. */
  private readonly values = new Map<string, string[]>();
  private readonly latestFrames = new Map<string, string>();
  /** Every initial height that has been shown, after the code of its mode. */
  private readonly heights = new Set<string>();
  /** The mode that the bar has taken on this connection. One that takes none still gets heights. */
  private mode: string | undefined;
  private shown: BarConfig | undefined;

  constructor(private readonly world: World) {}

  radioUp() {
    this.frames = [];
    this.mode = undefined;
  }

  stateChanged() {
    const { shown } = this.world;
    if (shown === this.shown) return;
    this.shown = shown;
    const now = new Map(expectedOnBar(shown).map(([, target, value]) => [target, value]));
    for (let address = 1; address <= 32; address++) {
      if (!now.has(`EN;${address}`)) now.set(`EN;${address}`, '0');
    }
    for (const [target, value] of now) {
      const values = this.values.get(target) ?? [];
      if (values.at(-1) !== value) this.values.set(target, [...values, value]);
    }
    for (const { address, initialHeightTireMm, initialHeightKnifeMm } of shown.modules) {
      this.heights.add(`T SET;H0;${address};${initialHeightTireMm}`);
      this.heights.add(`K SET;H0;${address};${initialHeightKnifeMm}`);
    }
  }

  inspect() {
    if (this.world.bar.buffer.overflows > 0) this.world.violate('H', 'the bar’s buffer overflowed');
  }

  barCarriedOut(command: string) {
    const { bar } = this.world;
    const { target, value } = settingIn(command);
    if (target === 'MODE;ALL') this.mode = value;
    if (!this.mode || !target?.startsWith('H0') || bar.traits.finishLateMs.length > 0) return;
    if (!this.heights.has(`${this.mode} ${command}`))
      this.world.violate('E', 'a height reached the bar in the other mode', command);
  }

  wrote(frame: string) {
    if (frame === 'PING') return;
    const { world } = this;
    const parsed = commandIn(frame);
    if (!parsed || Buffer.byteLength(`${frame}\n`) > MAX_FRAME_BYTES)
      return world.violate('H', 'a write is not one frame of 20 bytes', frame);
    const { sequence, command, target, value } = parsed;
    if (sequence < 1 || sequence > MAX_SEQUENCE) world.violate('H', 'a number is not 1–255', frame);
    if (parseStrictly(command).kind === 'refuse')
      world.violate('H', 'a value is out of range', frame);

    const isRetry = this.frames.slice(-FRAMES_REMEMBERED).includes(frame);
    this.frames.push(frame);
    if (target && target !== 'PWR;ALL') this.judgeOrder(frame, target, value!, isRetry);
  }

  private judgeOrder(frame: string, target: string, value: string, isRetry: boolean) {
    const values = this.values.get(target) ?? [];
    const superseded = isRetry && this.latestFrames.get(target) !== frame;
    if (superseded || !values.includes(value))
      this.world.violate('E', 'an older value was written', frame);
    else this.values.set(target, values.slice(values.indexOf(value)));
    this.latestFrames.set(target, frame);
  }
}
