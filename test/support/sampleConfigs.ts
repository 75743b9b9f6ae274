import { newBarConfig } from '@/domain/defaults';
import type { BarConfig } from '@/domain/schemas';

/** Module ids are `<id>-m1` and so on, by first position. */
export function barWith(addresses: number[], id = 'north', name = 'North bar'): BarConfig {
  const ids = [`${id}-m1`, id, ...addresses.map((_, index) => `${id}-m${index + 2}`)];
  const details = {
    name,
    moduleCount: addresses.length,
    foldingType: 'twoWing',
    deviceId: null,
    deviceName: null,
  } as const;
  const config = newBarConfig(details, () => ids.shift()!, '2027-07-01T08:00:00.000Z');
  return {
    ...config,
    modules: config.modules.map((module, index) => ({ ...module, address: addresses[index]! })),
  };
}

export const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
