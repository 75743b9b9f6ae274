import type { Clock } from '@/link/clock';

import type { FakeClock } from '../support/fakeClock';

export type Source = 'timers' | 'events';

/** One launch of the app. Its timers and native events can be frozen, and end when it is killed. */
export class Phone implements Clock {
  alive = true;
  /** When events last came in a heap after a freeze, so that the app could not tell their times. */
  eventsThawedAt = -Infinity;

  private sleptMs = 0;
  private lastRanAt = 0;
  private readonly standstills: { endedAt: number; ms: number }[] = [];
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

  /** The app is held to its deadlines up to this moment. With frozen timers, only frames run it. */
  get answerableUntil(): number {
    return this.held.size > 0 ? this.lastRanAt : this.world.now();
  }

  longestStandstillSince(at: number): number {
    return Math.max(
      0,
      ...this.standstills.filter(({ endedAt }) => endedAt >= at).map(({ ms }) => ms),
    );
  }

  wake(source: Source, run: () => unknown) {
    if (!this.alive) return;
    if (this.held.has(source)) return void this.held.get(source)!.push(run);
    this.beforeWaking();
    run();
  }

  frameArrived() {
    if (this.held.has('timers') && !this.held.has('events')) this.endStandstill();
  }

  freeze(source: Source) {
    this.lastRanAt = this.world.now();
    this.held.set(source, []);
  }

  /** The monotonic clock stood still for this long. */
  slept(ms: number) {
    this.sleptMs += ms;
  }

  async thaw(source: Source) {
    const held = this.held.get(source);
    if (!held) return;
    if (source === 'events') this.eventsThawedAt = this.world.now();
    this.endStandstill();
    for (const run of held) run();
    this.held.delete(source);
    await this.world.advance();
  }

  private endStandstill() {
    const endedAt = this.world.now();
    this.standstills.push({ endedAt, ms: endedAt - this.lastRanAt });
    this.lastRanAt = endedAt;
  }
}
