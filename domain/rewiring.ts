import { BAR_FUNCTIONS } from './choices';
import type { BarConfig } from './schemas';

const wiringOf = ({ modules, assignments }: BarConfig) =>
  [
    ...modules.map(({ id, address }) => `${id}@${address}`),
    ...BAR_FUNCTIONS.map((name) => assignments[name]),
  ].join();

/** Whether an edit changes which modules there are, their order or addresses, or their functions. */
export const rewires = (before: BarConfig, after: BarConfig): boolean =>
  wiringOf(before) !== wiringOf(after);

export const addressesDropped = (before: BarConfig, after: BarConfig): number[] =>
  before.modules
    .map(({ address }) => address)
    .filter((old) => !after.modules.some(({ address }) => address === old));
