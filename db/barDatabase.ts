import type { BarConfig } from '@/domain/schemas';

import { barIdOf, type DamagedBar, decodeBar, encodeBar } from './barRecords';
import { JournaledStore } from './journaledStore';
import type { KeyValueStore } from './keyValueStore';

export type { DamagedBar };

export class BarDatabase {
  private readonly store: JournaledStore;

  constructor(storage: KeyValueStore) {
    this.store = new JournaledStore(storage);
  }

  async loadAll(): Promise<(BarConfig | DamagedBar)[]> {
    await this.store.load();
    const barIds = new Set([...this.store.values.keys()].flatMap((key) => barIdOf(key) ?? []));
    return [...barIds].map((barId) => this.read(barId));
  }

  /** What was last stored for the bar. */
  read(barId: string): BarConfig | DamagedBar {
    return decodeBar(barId, this.store.values);
  }

  /** Stores all of them, or none. */
  save(configs: BarConfig[]): Promise<void> {
    return this.store.change(configs.flatMap(encodeBar));
  }

  remove(barId: string): Promise<void> {
    const keys = [...this.store.values.keys()].filter((key) => barIdOf(key) === barId);
    return this.store.change(keys.map((key) => [key, null]));
  }
}
