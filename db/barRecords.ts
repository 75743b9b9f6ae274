import { z } from 'zod';

import { type BarConfig, barConfigSchema, barSchema, RECORD_TYPES } from '@/domain/schemas';
import { settingsOf } from '@/domain/settings';

import { decodeRecord, encodeRecord, FORMAT, KEY_PREFIX } from './records';
import { upgradeRecord } from './upgrade';

const BAR_KEY = new RegExp(`^${KEY_PREFIX}[^:]+:(.+)$`);

export const storageKeyOf = (type: keyof BarConfig, barId: string) =>
  `${KEY_PREFIX}${type}:${barId}`;
export const barIdOf = (storageKey: string) => BAR_KEY.exec(storageKey)?.[1];

/** A bar whose records cannot be used. They stay as they are until it is deleted or replaced. */
export type DamagedBar = { id: string; name: string | null; cause: 'unreadable' | 'newerFormat' };

const nameSchema = z.object({ name: barSchema.shape.name });

export const encodeBar = (config: BarConfig): [storageKey: string, text: string][] =>
  RECORD_TYPES.map((type) => [storageKeyOf(type, config.bar.id), encodeRecord(config[type])]);

export function decodeBar(
  barId: string,
  stored: ReadonlyMap<string, string>,
): BarConfig | DamagedBar {
  const records = RECORD_TYPES.map((type) => decodeRecord(stored.get(storageKeyOf(type, barId))));
  const data = Object.fromEntries(
    RECORD_TYPES.map((type, index) => [type, upgradeRecord(type, records[index])]),
  );
  const isNewer = records.some((record) => record && record.format > FORMAT);
  const config = barConfigSchema.safeParse({ ...data, pending: [] }).data;
  if (isNewer || config?.bar.id !== barId) {
    const name = nameSchema.safeParse(data.bar).data?.name ?? null;
    return { id: barId, name, cause: isNewer ? 'newerFormat' : 'unreadable' };
  }
  // The pending record holds no setting. Without it, no setting is known to be on the bar.
  const pending = barConfigSchema.shape.pending.safeParse(data.pending).data;
  return { ...config, pending: pending ?? [...settingsOf(config).keys()] };
}
