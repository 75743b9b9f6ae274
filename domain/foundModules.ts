// Fits a bar's list of modules to the addresses that the bar itself reports.
import { DEFAULT_MODULE } from './defaults';
import { withModules } from './modules';
import type { BarModule, Edit } from './schemas';

/** One position of the new list. `module` is the listed module that takes it, if one does. */
type Place = { address: number; module: BarModule | undefined };

const rising = (addresses: readonly number[]) => [...addresses].sort((a, b) => a - b);

/** The bar does not report where a module stands, so the order is inferred from the list. */
function orderOf(modules: BarModule[], found: readonly number[]): number[] {
  const listed = modules.map(({ address }) => address);
  const gone = modules.filter(({ address }) => !found.includes(address));
  // Addresses that never answered were only a guess, and say nothing about any position.
  const guessed = gone.every(({ lastSeenAt }) => lastSeenAt === null);
  if (guessed && rising(listed).join() === listed.join()) return rising(found);

  const newcomers = rising(found.filter((address) => !listed.includes(address)));
  const replaced = listed.flatMap((address) =>
    found.includes(address) ? address : (newcomers.shift() ?? []),
  );
  return [...replaced, ...newcomers];
}

/**
 * A module whose address was found stays as it is. One whose address was not found takes the new
 * address that comes to stand in its place, so that its settings last, or else it goes.
 */
export function planFoundModules(modules: BarModule[], found: readonly number[]) {
  const places = orderOf(modules, found).map((address, index): Place => ({
    address,
    module:
      modules.find((module) => module.address === address) ??
      modules.find((module) => module.position === index + 1 && !found.includes(module.address)),
  }));
  const removed = modules.filter((module) => !places.some((place) => place.module === module));
  return { places, removed };
}

export const adoptFoundModules =
  (found: readonly number[], newId: () => string): Edit =>
  (config) =>
    withModules(
      config,
      planFoundModules(config.modules, found).places.map(({ address, module }, index) => {
        if (!module) return { id: newId(), position: index + 1, address, ...DEFAULT_MODULE };
        return module.address === address ? module : { ...module, address, lastSeenAt: null };
      }),
    );
