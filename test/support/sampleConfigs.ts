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

/** A paired bar in which no setting has its default, so that a lost one shows. */
export function tunedBar(id = 'west', name = 'Côte ouest', moduleCount = 3): BarConfig {
  const plain = barWith(
    upTo(moduleCount).map((position) => 33 - position),
    id,
    name,
  );
  const lastId = `${id}-m${moduleCount}`;
  return {
    bar: {
      ...plain.bar,
      foldingType: 'threeSection',
      deviceId: `device-of-${id}`,
      deviceName: 'BAR-073C',
      mode: 'knife',
      responsiveness: 'fast',
      cutHeightMm: 1435,
      tearHeightMm: 1610,
      forksTogether: true,
      pattern: { blocks: [4, 1, 6, 1], shift: 3, mirrored: true },
      lastUsedAt: '2027-07-12T17:05:31.250Z',
    },
    modules: plain.modules.map((module, index) => ({
      ...module,
      label: ['Left “wing”', '中央', 'Right wing'][index % 3]!,
      enabled: index % 3 === 2,
      offByHand: index % 3 === 0,
      initialHeightTireMm: 345 + 5 * index,
      initialHeightKnifeMm: 800 - 5 * index,
      lastSeenAt: '2027-07-11T10:00:00.000Z',
    })),
    profiles: {
      slow: { descentPct: 10, ascentPct: 25, reactionDelayMs: 410 },
      normal: { descentPct: 55, ascentPct: 68, reactionDelayMs: 175 },
      fast: { descentPct: 85, ascentPct: 100, reactionDelayMs: 0 },
    },
    timings: {
      forkCloseMs: 240,
      tearPulseMs: 135,
      descentDelayMs: 80,
      ascentDelayMs: 120,
      foldStepMs: 10000,
    },
    assignments: { fold: lastId, unfold: `${id}-m2`, powerMaster: `${id}-m2`, heightRef: lastId },
    pending: ['initialHeight:32', 'foldStepMs'],
  };
}
