import type { BarConfig } from '@/domain/schemas';

import { barIdOf, type DamagedBar, decodeBar, encodeBar, storageKeyOf } from './barRecords';
import { type Timers, WriteTimeout } from './deadlineWriter';
import type { Entry } from './journal';
import { JournaledStore, type OnProgress } from './journaledStore';
import type { KeyValueStore } from './keyValueStore';

/**
 * A bar exists while it has one of these records. It opens without the first, so removing them
 * in this order deletes it wholly or not at all.
 */
const DECIDING_RECORDS = ['pending', 'bar'] as const;

/** For a database that is used once and dropped, and so must leave no timer behind. */
const NO_TIMERS: Timers = { after: () => () => {} };

export class BarDatabase {
  private readonly store: JournaledStore;

  constructor(storage: KeyValueStore, timers = NO_TIMERS) {
    this.store = new JournaledStore(storage, timers);
  }

  async loadAll(): Promise<(BarConfig | DamagedBar)[]> {
    await this.store.load();
    const barIds = [...new Set([...this.store.values.keys()].flatMap((key) => barIdOf(key) ?? []))];
    this.store.discard(this.storageKeysOf(barIds.filter((barId) => !this.exists(barId))));
    return barIds.filter((barId) => this.exists(barId)).map((barId) => this.read(barId));
  }

  /** What was last stored for the bar. */
  read(barId: string): BarConfig | DamagedBar {
    return decodeBar(barId, this.store.values);
  }

  /** Stores all of them and deletes the bars in `replacing`, or does nothing and rejects. */
  save(
    configs: BarConfig[],
    { replacing = [], onProgress }: { replacing?: string[]; onProgress?: OnProgress } = {},
  ): Promise<void> {
    const removals = this.storageKeysOf(replacing).map((key): Entry => [key, null]);
    return this.store.change([...configs.flatMap(encodeBar), ...removals], onProgress);
  }

  async remove(barId: string): Promise<void> {
    try {
      await this.save([], { replacing: [barId] });
    } catch (error) {
      if (error instanceof WriteTimeout) throw error;
      // A full phone has no room for the journal, and deleting is how its user makes room.
      for (const type of DECIDING_RECORDS) await this.store.erase(storageKeyOf(type, barId));
      this.store.discard(this.storageKeysOf([barId]));
    }
    await this.store.tidy();
  }

  private exists(barId: string): boolean {
    return DECIDING_RECORDS.some((type) => this.store.values.has(storageKeyOf(type, barId)));
  }

  private storageKeysOf(barIds: string[]): string[] {
    if (barIds.length === 0) return [];
    const wanted = new Set<string | undefined>(barIds);
    return [...this.store.values.keys()].filter((key) => wanted.has(barIdOf(key)));
  }
}
