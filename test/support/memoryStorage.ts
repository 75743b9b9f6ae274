import type { KeyValueStore } from '@/db/keyValueStore';
import type { Clock } from '@/link/clock';

export class MemoryStorage implements KeyValueStore {
  writes = 0;
  failReads = false;
  /** As on a phone with no room left: nothing can be set, and keys can still be removed. */
  isFull = false;
  /** Runs before each write takes effect. It can wait to be slow, or throw to fail the write. */
  beforeWrite: (key: string) => unknown = () => {};

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    if (this.failReads) throw new Error('read failed');
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async setItem(key: string, value: string) {
    this.writes += 1;
    await this.beforeWrite(key);
    if (this.isFull) throw new Error('disk full');
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.writes += 1;
    await this.beforeWrite(key);
    this.values.delete(key);
  }

  /** As on a phone: each write takes time, and waits for those before it. */
  queueWrites(clock: Clock, nextWriteMs: () => number) {
    let freeAt = 0;
    this.beforeWrite = () => {
      freeAt = Math.max(freeAt, clock.now()) + nextWriteMs();
      return new Promise<void>((resolve) => clock.after(freeAt - clock.now(), resolve));
    };
  }

  failWrites() {
    this.beforeWrite = () => {
      throw new Error('disk full');
    };
  }
}
