import { BAR_FUNCTIONS, type BarFunction } from './choices';
import { DEFAULT_MODULE } from './defaults';
import { LIMITS } from './limits';
import { applyPattern } from './pattern';
import type { BarConfig, BarModule, Edit } from './schemas';

/** People know a module by its position; only the wire uses its address. */
export const moduleName = ({ position }: Pick<BarModule, 'position'>): string =>
  `Module ${position}`;

export const labelledModuleName = (module: BarModule): string =>
  module.label ? `${moduleName(module)} (${module.label})` : moduleName(module);

export const functionsOf = (config: BarConfig, modules: BarModule[]): BarFunction[] =>
  BAR_FUNCTIONS.filter((name) => modules.some(({ id }) => id === config.assignments[name]));

/** A module for the end of the bar, at the lowest free address. */
export function nextModule(modules: BarModule[], id: string): BarModule {
  const taken = new Set(modules.map((module) => module.address));
  let address: number = LIMITS.address.min;
  while (taken.has(address)) address += 1;
  return { id, position: modules.length + 1, address, ...DEFAULT_MODULE };
}

/** Numbers the modules from 1, and hands the functions of any that went to the first. */
export function withModules(config: BarConfig, ordered: BarModule[]): BarConfig {
  const kept = functionsOf(config, ordered);
  const assignments = { ...config.assignments };
  for (const name of BAR_FUNCTIONS) {
    if (ordered[0] && !kept.includes(name)) assignments[name] = ordered[0].id;
  }
  const renumbered = {
    ...config,
    bar: { ...config.bar, moduleCount: ordered.length },
    modules: ordered.map((module, index) => ({ ...module, position: index + 1 })),
    assignments,
  };
  // A module that comes to stand over a male row must not stay switched on.
  const moved = ordered.some(({ id }, index) => id !== config.modules[index]?.id);
  return moved ? applyPattern(renumbered) : renumbered;
}

export const resizeBar =
  (moduleCount: number, newId: () => string): Edit =>
  (config) => {
    const modules = config.modules.slice(0, moduleCount);
    while (modules.length < moduleCount) modules.push(nextModule(modules, newId()));
    return withModules(config, modules);
  };

const without = (config: BarConfig, moduleId: string) =>
  config.modules.filter(({ id }) => id !== moduleId);

/** Adds or replaces a module. The others close up around its position. */
export const placeModule =
  (module: BarModule): Edit =>
  (config) => {
    const modules = without(config, module.id);
    modules.splice(module.position - 1, 0, module);
    return withModules(config, modules);
  };

export const removeModule =
  (moduleId: string): Edit =>
  (config) =>
    withModules(config, without(config, moduleId));
