import type { ForkField } from './choices';
import { FORK_GAP_MM, type Limit, LIMITS } from './limits';
import type { Bar } from './schemas';

export type ForkHeights = Pick<Bar, ForkField>;

/** The range that one height may take, given the other, which moves along if `together`. */
export function forkLimit(heights: ForkHeights, field: ForkField, together: boolean): Limit {
  const { cutHeightMm: cutting, tearHeightMm: tearing } = LIMITS;
  const gap = heights.tearHeightMm - heights.cutHeightMm;
  return field === 'cutHeightMm'
    ? { ...cutting, max: together ? tearing.max - gap : heights.tearHeightMm - FORK_GAP_MM }
    : { ...tearing, min: together ? cutting.min + gap : heights.cutHeightMm + FORK_GAP_MM };
}

export function moveForks(
  heights: ForkHeights,
  field: ForkField,
  valueMm: number,
  together: boolean,
): ForkHeights {
  const shift = together ? valueMm - heights[field] : 0;
  return {
    cutHeightMm: heights.cutHeightMm + shift,
    tearHeightMm: heights.tearHeightMm + shift,
    [field]: valueMm,
  };
}
