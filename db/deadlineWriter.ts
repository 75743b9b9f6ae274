import type { KeyValueStore } from './keyValueStore';

/** As long as the bar has to answer a command. A tap that takes effect any later is a surprise. */
export const WRITE_DEADLINE_MS = 1500;

/** The part of the app's clock that storage needs. `after` returns a function that cancels. */
export type Timers = { after(ms: number, run: () => void): () => void };

/** The write has not ended, and may yet land. */
export class WriteTimeout extends Error {}
/** The write is known not to have landed, as on a full phone. */
export class WriteRefused extends Error {}

/** Writes single keys. A write that hangs counts as failed, and is tracked until it ends. */
export class DeadlineWriter {
  private readonly busyKeys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly timers: Timers,
    /** Runs when a write that was given up has landed or failed after all. */
    private readonly onLateEnd: () => void,
  ) {}

  /** Whether a write to this key may still land. */
  isBusy(key: string): boolean {
    return this.busyKeys.has(key);
  }

  /** Null removes the key. */
  write(key: string, value: string | null): Promise<void> {
    return new Promise((resolve, reject) => {
      // Two writes to one key could land in either order.
      if (this.isBusy(key)) throw new WriteTimeout(key);
      this.busyKeys.add(key);

      let isLate = false;
      const cancelDeadline = this.timers.after(WRITE_DEADLINE_MS, () => {
        isLate = true;
        reject(new WriteTimeout(key));
      });
      this.attempt(key, value)
        .finally(() => {
          cancelDeadline();
          this.busyKeys.delete(key);
          if (isLate) this.onLateEnd();
        })
        .then(resolve, reject);
    });
  }

  /** A write that reports a failure may have landed all the same, so the key is read back. */
  private async attempt(key: string, value: string | null): Promise<void> {
    try {
      await (value === null ? this.storage.removeItem(key) : this.storage.setItem(key, value));
    } catch {
      const [found] = await this.storage.multiGet([key]);
      if (found?.[1] !== value) throw new WriteRefused(key);
    }
  }
}
