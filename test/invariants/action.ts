import * as fc from 'fast-check';

import type { World } from './world';

/** Something that can happen in a schedule: its weight, its random arguments, and what it does. */
export const action = (weight: number, args, run: (world: World, ...args) => unknown) => ({
  weight,
  args,
  run,
});

export const oneOf = (values) => fc.constantFrom(...values);
export const flag = fc.boolean();
