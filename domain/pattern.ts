// Seed corn is planted in repeating blocks of female and male rows. Only female rows are cut.
import { z } from 'zod';

import { type BarConfig, type BarModule, type Edit, type Pattern, patternSchema } from './schemas';

export type Side = 'left' | 'right';

export const COMMON_PATTERNS = [
  [4, 1],
  [6, 2],
  [4, 2],
  [4, 1, 6, 1],
];

export const patternName = (blocks: readonly number[]): string => blocks.join(':');

const SEPARATOR = /\s*[:;,./+x×–-]\s*|\s+/i;

/** Reads the blocks of a pattern as people type them: 4:1, 4-1, 4/1, 4x1 or 4 1. */
export const typedBlocks = z
  .string()
  .transform((typed) => typed.normalize('NFKC').trim().split(SEPARATOR))
  .refine(
    (parts) => parts.every((part) => /^\d+$/.test(part)),
    'Enter female and male rows in turn, as in 4:1',
  )
  .transform((parts) => parts.map(Number))
  .pipe(patternSchema.shape.blocks);

/** Where a row falls within one repeat of the blocks, also for a negative row. */
function withinRepeat(blocks: readonly number[], row: number): number {
  const length = blocks.reduce((sum, block) => sum + block);
  return ((row % length) + length) % length;
}

/** Whether the module at this position stands over a male row. */
export function isMaleRow(pattern: Pattern | null, position: number): boolean {
  if (!pattern) return false;
  const { blocks, shift, mirrored } = pattern;
  const row = withinRepeat(blocks, mirrored ? shift - position : position - 1 - shift);
  let blockEnd = 0;
  return blocks.findIndex((block) => row < (blockEnd += block)) % 2 === 1;
}

const shouldCut = (pattern: Pattern | null, { position, offByHand }: BarModule): boolean =>
  !offByHand && !isMaleRow(pattern, position);

/** The modules that are not switched as the pattern asks: by hand, or because a command failed. */
export const modulesAgainstPattern = ({ bar: { pattern }, modules }: BarConfig): BarModule[] =>
  pattern ? modules.filter((module) => module.enabled !== shouldCut(pattern, module)) : [];

const withPattern = (config: BarConfig, pattern: Pattern | null): BarConfig => ({
  ...config,
  bar: { ...config.bar, pattern },
  modules: config.modules.map((module) => ({ ...module, enabled: shouldCut(pattern, module) })),
});

/** A bar with no pattern stays as it is. */
const changePattern =
  (change: (pattern: Pattern, moduleCount: number) => Partial<Pattern>): Edit =>
  (config) => {
    const { pattern, moduleCount } = config.bar;
    if (!pattern) return config;
    const changed = { ...pattern, ...change(pattern, moduleCount) };
    return withPattern(config, { ...changed, shift: withinRepeat(changed.blocks, changed.shift) });
  };

/** Starts with a female block at position 1. */
export const choosePattern =
  (blocks: number[] | null): Edit =>
  (config) =>
    withPattern(config, blocks && { blocks, shift: 0, mirrored: false });

/** Switches the modules as the pattern asks, without moving it. */
export const applyPattern: Edit = changePattern(() => ({}));

export const shiftPattern = (side: Side): Edit =>
  changePattern(({ shift }) => ({ shift: shift + (side === 'right' ? 1 : -1) }));

/**
 * A turn at the headland mirrors the field about the end of the bar on that side. Of N modules,
 * position p gets the row that lay at 2N + 1 − p after a right turn, and at 1 − p after a left one.
 */
export const nextPass = (turn: Side): Edit =>
  changePattern(({ shift, mirrored }, moduleCount) => ({
    shift: (turn === 'right' ? 2 * moduleCount : 0) - shift,
    mirrored: !mirrored,
  }));

/** Counts as switching each module by hand, except that male rows stay off. */
export const switchAllRows =
  (on: boolean): Edit =>
  (config) => {
    const modules = config.modules.map((module) => ({ ...module, offByHand: !on }));
    return withPattern({ ...config, modules }, config.bar.pattern);
  };
