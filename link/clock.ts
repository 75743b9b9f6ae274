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

/** Returns a reader of the time since now. The monotonic clock can stand still while a phone sleeps. */
export function stopwatch(clock: Clock): () => number {
  const [since, sinceWallTime] = [clock.now(), clock.wallTime()];
  return () => Math.max(clock.now() - since, clock.wallTime() - sinceWallTime);
}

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

/** Phones freeze timers in the background but still deliver events, which can then call `runDue`. */
export class CatchUpClock implements Clock {
  private readonly waiting = new Set<{ dueAt: number; fire(): void }>();

  constructor(private readonly clock: Clock) {}

  now = () => this.clock.now();
  wallTime = () => this.clock.wallTime();

  after = (ms: number, run: () => void): Cancel => {
    const timer = {
      dueAt: this.now() + ms,
      fire: () => {
        if (!this.waiting.has(timer)) return;
        cancel();
        run();
      },
    };
    const cancelInner = this.clock.after(ms, timer.fire);
    const cancel = () => {
      this.waiting.delete(timer);
      cancelInner();
    };
    this.waiting.add(timer);
    return cancel;
  };

  /** Runs the timers that are due, earliest first. One that they start waits for the next call. */
  runDue = (): void => {
    const now = this.now();
    const due = [...this.waiting].filter(({ dueAt }) => dueAt <= now);
    for (const timer of due.sort((a, b) => a.dueAt - b.dueAt)) timer.fire();
  };
}
