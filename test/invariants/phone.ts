import type { Clock } from '@/link/clock';

import type { FakeClock } from '../support/fakeClock';

export type Source = 'timers' | 'events';

/** One launch of the app. Its timers and native events can be frozen, and end when it is killed. */
export class Phone implements Clock {
  alive = true;
  private sleptMs = 0;
  private readonly held = new Map<Source, (() => void)[]>();

  constructor(
    private readonly world: FakeClock,
    /** Runs whenever the app is about to be woken, and so sees each state that it rested in. */
    private readonly beforeWaking: () => void,
  ) {}

  now = () => this.world.now() - this.sleptMs;
  wallTime = () => this.world.wallTime();

  after = (ms: number, run: () => void) => {
    let cancelled = false;
    const cancel = this.world.after(ms, () => this.wake('timers', () => cancelled || run()));
    return () => {
      cancelled = true;
      cancel();
    };
  };

  wake(source: Source, run: () => unknown) {
    if (!this.alive) return;
    if (this.held.has(source)) return void this.held.get(source)!.push(run);
    this.beforeWaking();
    run();
  }

  freeze(source: Source) {
    this.held.set(source, []);
  }

  /** The monotonic clock stood still for this long. */
  slept(ms: number) {
    this.sleptMs += ms;
  }

  async thaw(source: Source) {
    const held = this.held.get(source) ?? [];
    this.held.delete(source);
    for (const run of held) this.wake(source, run);
    await this.world.advance();
  }
}
