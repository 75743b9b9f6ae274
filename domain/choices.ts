export const MODES = ['tire', 'knife'] as const;
export type Mode = (typeof MODES)[number];
export const MODE_LABELS: Record<Mode, string> = { tire: 'Tire', knife: 'Knife' };

/** The module field that holds each mode's initial height. */
export const HEIGHT_FIELDS = {
  tire: 'initialHeightTireMm',
  knife: 'initialHeightKnifeMm',
} as const;

export const LEVELS = ['slow', 'normal', 'fast'] as const;
export type Level = (typeof LEVELS)[number];
export const LEVEL_LABELS: Record<Level, string> = { slow: 'Slow', normal: 'Normal', fast: 'Fast' };

export const FOLDING_TYPES = ['none', 'twoWing', 'threeSection', 'manual'] as const;
export type FoldingType = (typeof FOLDING_TYPES)[number];
export const FOLDING_LABELS: Record<FoldingType, string> = {
  none: 'None',
  twoWing: 'Hydraulic two-wing',
  threeSection: 'Hydraulic three-section',
  manual: 'Manual',
};

export const BAR_FUNCTIONS = ['fold', 'unfold', 'powerMaster', 'heightRef'] as const;
export type BarFunction = (typeof BAR_FUNCTIONS)[number];
export const FUNCTION_LABELS: Record<BarFunction, string> = {
  fold: 'Fold',
  unfold: 'Unfold',
  powerMaster: 'Power master',
  heightRef: 'Height reference',
};

export const FOLD_STATES = ['folded', 'unfolding', 'unfolded', 'folding', 'unknown'] as const;
export type FoldState = (typeof FOLD_STATES)[number];
export type FoldDirection = 'fold' | 'unfold';
export const isMoving = (state: FoldState): boolean => state === 'folding' || state === 'unfolding';

export const PROFILE_FIELDS = ['descentPct', 'ascentPct', 'reactionDelayMs'] as const;
export type ProfileField = (typeof PROFILE_FIELDS)[number];

export const TIMING_FIELDS = [
  'forkCloseMs',
  'tearPulseMs',
  'descentDelayMs',
  'ascentDelayMs',
  'foldStepMs',
] as const;
export type TimingField = (typeof TIMING_FIELDS)[number];

export const FORK_FIELDS = ['cutHeightMm', 'tearHeightMm'] as const;
export type ForkField = (typeof FORK_FIELDS)[number];

/** One line on each value that a technician tunes, for its editor and the manual. */
export const PURPOSES: Record<ProfileField | TimingField | BarFunction, string> = {
  descentPct: 'How fast a module moves down.',
  ascentPct: 'How fast a module moves up.',
  reactionDelayMs: 'How long a module waits before it reacts.',
  forkCloseMs: 'How long a fork is given to close.',
  tearPulseMs: 'How long each tearing pulse lasts.',
  descentDelayMs: 'The wait before a module moves down.',
  ascentDelayMs: 'The wait before a module moves up.',
  foldStepMs: 'How long each step of folding lasts.',
  fold: 'The module that folds the bar.',
  unfold: 'The module that unfolds the bar.',
  powerMaster: 'The module that switches the bar on and off.',
  heightRef: 'The module that the bar takes its height from.',
};
