/** A number from 0 up to, but not including, 1. */
export type Random = () => number;

/** A linear congruential generator, so that every run prints the same figures. */
export function seededRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
