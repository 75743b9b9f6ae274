import { type Clock, Timer } from '@/link/clock';

import { ALERT_MS } from './timings';

type Watch = { timer: Timer; told: boolean };

/** Tells a module with a loose cable, which comes and goes, from a new fault. */
export class FlickerWatch {
  private readonly watches = new Map<string, Watch>();

  constructor(private readonly clock: Clock) {}

  isFlickering(faultId: string): boolean {
    return this.watches.has(faultId);
  }

  /** `told` is false if the gap was too short for its toast. `onSteady` runs if the module stays. */
  returned(faultId: string, told: boolean, onSteady: () => void): void {
    const watch = this.watches.get(faultId) ?? { timer: new Timer(this.clock), told };
    this.watches.set(faultId, watch);
    this.endAfter(faultId, ALERT_MS.flicker, onSteady);
  }

  /** `onGone` runs if the module stays away for longer than a flicker. */
  wentAgain(faultId: string, onGone: () => void): void {
    const told = this.watches.get(faultId)?.told;
    this.endAfter(faultId, told ? ALERT_MS.flickerBecomesFault : ALERT_MS.gather, onGone);
  }

  forgetAll(): void {
    this.watches.forEach(({ timer }) => timer.stop());
    this.watches.clear();
  }

  private endAfter(faultId: string, ms: number, onEnd: () => void): void {
    this.watches.get(faultId)?.timer.start(ms, () => {
      this.watches.delete(faultId);
      onEnd();
    });
  }
}
