import type { Bar, BarConfig, BarModule, Profiles, Timings } from './schemas';

export const DEFAULT_BAR = {
  moduleCount: 8,
  foldingType: 'twoWing',
  mode: 'tire',
  responsiveness: 'normal',
  cutHeightMm: 1000,
  tearHeightMm: 1100,
  forksTogether: false,
  pattern: null,
} as const satisfies Partial<Bar>;

export const DEFAULT_MODULE = {
  label: '',
  enabled: true,
  offByHand: false,
  initialHeightTireMm: 300,
  initialHeightKnifeMm: 250,
  lastSeenAt: null,
} as const satisfies Partial<BarModule>;

export const DEFAULT_PROFILES: Profiles = {
  slow: { descentPct: 30, ascentPct: 30, reactionDelayMs: 300 },
  normal: { descentPct: 60, ascentPct: 60, reactionDelayMs: 150 },
  fast: { descentPct: 90, ascentPct: 90, reactionDelayMs: 50 },
};

export const DEFAULT_TIMINGS: Timings = {
  forkCloseMs: 200,
  tearPulseMs: 150,
  descentDelayMs: 100,
  ascentDelayMs: 100,
  foldStepMs: 2000,
};

/** What the Bar editor sets. */
export type BarDetails = Pick<
  Bar,
  'name' | 'moduleCount' | 'foldingType' | 'deviceId' | 'deviceName'
>;

export function newBarConfig(
  details: BarDetails,
  newId: () => string,
  createdAt: string,
): BarConfig {
  const firstId = newId();
  return {
    bar: { id: newId(), ...DEFAULT_BAR, ...details, lastUsedAt: null, createdAt },
    modules: Array.from({ length: details.moduleCount }, (_, index) => ({
      id: index === 0 ? firstId : newId(),
      position: index + 1,
      address: index + 1,
      ...DEFAULT_MODULE,
    })),
    profiles: DEFAULT_PROFILES,
    timings: DEFAULT_TIMINGS,
    assignments: { fold: firstId, unfold: firstId, powerMaster: firstId, heightRef: firstId },
    pending: [],
  };
}
