import { type Clock, Timer } from '@/link/clock';

import type { Order } from './commandParser';

const POWER = 'PWR;ALL';
const FOLD_STEPS = 2;

/** What the controller drives: the settings in force, the wings and the cylinders. */
export class Mechanics {
  readonly held: Record<string, string> = { [POWER]: '0' };
  foldState = 'folded';

  private readonly hydraulics: Timer;

  constructor(
    private readonly clock: Clock,
    private readonly onWingsSettled: () => void,
  ) {
    this.hydraulics = new Timer(clock);
  }

  get powered(): boolean {
    return this.held[POWER] === '1';
  }

  /** Returns the reason if the order is refused. */
  carryOut(order: Order): string | null {
    if (order.kind === 'refuse') return order.reason;
    if (order.kind === 'move') return this.moveWings(order.direction);
    if (order.kind === 'set') this.held[order.setting] = order.value;
    if (!this.powered) this.stop();
    return null;
  }

  stop(): void {
    this.held[POWER] = '0';
    if (this.hydraulics.running) this.foldState = 'unknown';
    this.hydraulics.stop();
  }

  /** Forgets the settings whose names start with this text. */
  forget(prefix = ''): void {
    for (const setting of Object.keys(this.held)) {
      if (setting !== POWER && setting.startsWith(prefix)) delete this.held[setting];
    }
  }

  /** A working module follows a rolling crop; any other rests at its initial height. */
  heightOf(address: number): number {
    const initial = Number(this.held[`H0;${address}`] ?? 300);
    if (!this.powered || this.held[`EN;${address}`] === '0') return initial;
    const seconds = this.clock.now() / 1000;
    const crop =
      45 * Math.sin(seconds / 2 + address * 0.9) + 20 * Math.sin(seconds + address * 2.3);
    return Math.min(800, Math.max(0, initial + Math.round(crop / 5) * 5));
  }

  private moveWings(direction: 'fold' | 'unfold'): string | null {
    const [moving, settled] = [`${direction}ing`, `${direction}ed`];
    if (!this.powered) return 'power is off';
    if (this.foldState === moving) return null;
    const steps = this.foldState === settled ? 0 : FOLD_STEPS;
    this.foldState = moving;
    this.hydraulics.start(steps * Number(this.held['TM;F'] ?? 2000), () => {
      this.foldState = settled;
      this.onWingsSettled();
    });
    return null;
  }
}
