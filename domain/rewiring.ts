import { BAR_FUNCTIONS } from './choices';
import type { BarConfig } from './schemas';

/** Whether an edit changes which modules there are, their order or addresses, or their functions. */
export const rewires = (before: BarConfig, after: BarConfig): boolean =>
  before.modules.length !== after.modules.length ||
  before.modules.some(
    ({ id, address }, index) =>
      id !== after.modules[index]?.id || address !== after.modules[index].address,
  ) ||
  BAR_FUNCTIONS.some((name) => before.assignments[name] !== after.assignments[name]);

export function addressesDropped(before: BarConfig, after: BarConfig): number[] {
  const kept = new Set(after.modules.map(({ address }) => address));
  return before.modules.map(({ address }) => address).filter((address) => !kept.has(address));
}
