import type { LinkError } from '@/link/barLink';
import type { Clock } from '@/link/clock';
import { Listeners } from '@/link/listeners';

import { withDeadline } from './deadline';
import { ignore } from './errors';

const STEP_DEADLINE_MS = 10_000;

/** The span of one connection. When it ends, so does every wait and listener that belongs to it. */
export class Lifetime {
  endedBy: LinkError | undefined;
  private readonly ending = new Listeners<LinkError>();

  constructor(private readonly clock: Clock) {}

  end(reason: LinkError): void {
    this.endedBy = reason;
    this.ending.emit(reason);
  }

  /** Rejects with a `LinkError` if the deadline or the end comes first. */
  async step<Result>(start: () => Promise<Result>, ms = STEP_DEADLINE_MS): Promise<Result> {
    this.throwIfEnded();
    return withDeadline(this.clock, ms, start(), this.ending);
  }

  /** Waits for `ms`, or less if `until` resolves first. */
  async wait(ms: number, until: Promise<void>): Promise<void> {
    await this.step(() => until, ms).catch(ignore);
    this.throwIfEnded();
  }

  /** Returns a function that stops listening sooner. */
  listen(subscribe: () => { remove(): void }): () => void {
    this.throwIfEnded();
    const subscription = subscribe();
    const stop = () => {
      forget();
      subscription.remove();
    };
    const forget = this.ending.add(stop);
    return stop;
  }

  throwIfEnded(): void {
    if (this.endedBy) throw this.endedBy;
  }
}
