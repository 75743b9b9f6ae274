export type Cancel = () => void;

export interface Clock {
  /** Milliseconds that only go forward, so that setting the phone's clock moves no deadline. */
  now(): number;
  /** Milliseconds since 1970, for dates that people read. */
  wallTime(): number;
  after(ms: number, run: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => performance.now(),
  wallTime: () => Date.now(),
  after(ms, run) {
    const handle = setTimeout(run, ms);
    return () => clearTimeout(handle);
  },
};

/** A timer that runs at most once at a time: starting it again replaces the earlier run. */
export class Timer {
  private cancel: Cancel | null = null;

  constructor(private readonly clock: Clock) {}

  get running(): boolean {
    return this.cancel !== null;
  }

  start(ms: number, run: () => void): void {
    this.stop();
    this.cancel = this.clock.after(ms, () => {
      this.cancel = null;
      run();
    });
  }

  stop(): void {
    this.cancel?.();
    this.cancel = null;
  }
}
