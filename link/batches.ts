/** How a change ended: on the bar, put back, kept for a Resend, or kept for the next connection. */
export type Delivery = 'confirmed' | 'reverted' | 'incomplete' | 'pending';

type Batch = { keys: Set<string>; delivery: Delivery; onEnd(delivery: Delivery): void };

/** The settings that are on their way, grouped by the sync or edit that asked for them. */
export class Batches {
  /** Newest first, so that a tap never waits behind a mode switch's heights. */
  private batches: Batch[] = [];

  open(keys: string[], onEnd: Batch['onEnd']): void {
    if (keys.length === 0) return onEnd('confirmed');
    this.batches.unshift({ keys: new Set(keys), delivery: 'confirmed', onEnd });
  }

  /** In sending order. */
  keys(): string[] {
    return keysOf(this.batches);
  }

  has(key: string): boolean {
    return this.batches.some(({ keys }) => keys.has(key));
  }

  /** The key, and all that is left in the batches that hold it. */
  matesOf(key: string): string[] {
    return keysOf(this.holding(key));
  }

  addBeside(key: string, more: string[]): void {
    for (const batch of this.holding(key)) more.forEach((added) => batch.keys.add(added));
  }

  settle(key: string, delivery: Delivery): void {
    const holding = this.holding(key);
    for (const batch of holding) {
      batch.keys.delete(key);
      if (delivery !== 'confirmed') batch.delivery = delivery;
    }
    this.batches = this.batches.filter(({ keys }) => keys.size > 0);
    for (const batch of holding) if (batch.keys.size === 0) batch.onEnd(batch.delivery);
  }

  private holding(key: string): Batch[] {
    return this.batches.filter(({ keys }) => keys.has(key));
  }
}

const keysOf = (batches: Batch[]) => [...new Set(batches.flatMap(({ keys }) => [...keys]))];
