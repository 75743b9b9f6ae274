import { setImmediate as settle } from 'node:timers/promises';

import type { Clock } from '@/link/clock';

/** Simulated time. Promises settle between one timer and the next, as on a real event loop. */
export class FakeClock implements Clock {
  private time = 0;
  private wallOffset = Date.parse('2027-07-14T06:40:00Z');
  private timers: { at: number; run: () => void }[] = [];

  now = () => this.time;
  wallTime = () => Math.round(this.time + this.wallOffset);

  after = (ms: number, run: () => void) => {
    const timer = { at: this.time + Math.max(0, ms), run };
    this.timers.splice(this.timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  };

  get timerCount() {
    return this.timers.length;
  }

  /** As when someone sets the phone's clock. */
  shiftWallTime(ms: number) {
    this.wallOffset += ms;
  }

  async advance(ms = 0) {
    const end = this.time + ms;
    await settle();
    while (this.timers[0] && this.timers[0].at <= end) {
      const timer = this.timers.shift()!;
      this.time = timer.at;
      timer.run();
      await settle();
    }
    this.time = end;
  }
}
