import { z } from 'zod';

import { type BarConfig, barConfigSchema, barSchema } from '@/domain/schemas';

import { JournaledStore } from './journaledStore';
import type { KeyValueStore } from './keyValueStore';
import { decodeRecord, encodeRecord, FORMAT, KEY_PREFIX } from './records';

const RECORD_TYPES = barConfigSchema.keyof().options;
const BAR_KEY = new RegExp(`^${KEY_PREFIX}[^:]+:(.+)$`);

const keyOf = (type: string, barId: string) => `${KEY_PREFIX}${type}:${barId}`;
const barIdOf = (key: string) => BAR_KEY.exec(key)?.[1];

const named = z.object({ name: barSchema.shape.name });

/** A bar whose records cannot be used. They stay as they are until the bar is deleted. */
export type DamagedBar = { id: string; name: string | null; cause: 'unreadable' | 'newerFormat' };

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
    const records = RECORD_TYPES.map((type) => ({
      type,
      ...decodeRecord(this.store.values.get(keyOf(type, barId))),
    }));
    const data = Object.fromEntries(records.map((record) => [record.type, record.data]));
    const config = records.every(({ format }) => format === FORMAT)
      ? barConfigSchema.safeParse(data).data
      : undefined;
    if (config?.bar.id === barId) return config;
    return {
      id: barId,
      name: named.safeParse(data.bar).data?.name ?? null,
      cause: records.some(({ format = 0 }) => format > FORMAT) ? 'newerFormat' : 'unreadable',
    };
  }

  /** Stores all of them, or none. */
  save(configs: BarConfig[]): Promise<void> {
    return this.store.change(
      configs.flatMap((config) =>
        RECORD_TYPES.map((type): [string, string] => [
          keyOf(type, config.bar.id),
          encodeRecord(config[type]),
        ]),
      ),
    );
  }

  remove(barId: string): Promise<void> {
    const keys = [...this.store.values.keys()].filter((key) => barIdOf(key) === barId);
    return this.store.change(keys.map((key) => [key, null]));
  }
}
