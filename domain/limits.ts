export type Limit = {
  label: string;
  min: number;
  max: number;
  unit: '' | 'mm' | 'ms' | '%';
  /** Only multiples of it are allowed. */
  step?: number;
};

export const NAME_MAX_LENGTH = 30;
export const HEIGHT_STEP_MM = 5;
/** How far the tearing height stays above the cutting height, at least. */
export const FORK_GAP_MM = 20;

const initialHeight = { min: 0, max: 800, unit: 'mm', step: HEIGHT_STEP_MM } as const;
const forkHeight = { min: 600, max: 2200, unit: 'mm' } as const;
const speed = { min: 10, max: 100, unit: '%' } as const;
const duration = { min: 0, max: 10_000, unit: 'ms' } as const;

export const LIMITS = {
  moduleCount: { label: 'Number of modules', min: 1, max: 24, unit: '' },
  address: { label: 'Hardware address', min: 1, max: 32, unit: '' },
  initialHeightTireMm: { label: 'Tire height', ...initialHeight },
  initialHeightKnifeMm: { label: 'Knife height', ...initialHeight },
  cutHeightMm: { label: 'Cutting height', ...forkHeight },
  tearHeightMm: { label: 'Tearing height', ...forkHeight },
  descentPct: { label: 'Descent speed', ...speed },
  ascentPct: { label: 'Ascent speed', ...speed },
  reactionDelayMs: { label: 'Reaction delay', ...duration },
  forkCloseMs: { label: 'Fork close time', ...duration },
  tearPulseMs: { label: 'Tear pulse time', ...duration },
  descentDelayMs: { label: 'Descent delay', ...duration },
  ascentDelayMs: { label: 'Ascent delay', ...duration },
  foldStepMs: { label: 'Fold step time', ...duration },
} as const satisfies Record<string, Limit>;

const thousands = new Intl.NumberFormat('en-US');

export const formatNumber = (value: number): string => thousands.format(value);

export const formatAmount = (value: number, unit: Limit['unit']): string =>
  `${formatNumber(value)} ${unit}`.trim();

export const formatRange = ({ min, max, unit }: Limit): string =>
  `${formatNumber(min)}–${formatAmount(max, unit)}`;
