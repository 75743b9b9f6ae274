// Moves the initial heights of the current mode together, so that each module keeps its trim.
import { HEIGHT_FIELDS } from './choices';
import { HEIGHT_STEP_MM, LIMITS } from './limits';
import type { BarConfig, BarModule, Edit } from './schemas';

export const cylinderHeights = ({ bar, modules }: BarConfig): number[] =>
  modules.map((module) => module[HEIGHT_FIELDS[bar.mode]]);

/** The first module that cannot take another step in this direction. */
export function moduleAtLimit(config: BarConfig, direction: 1 | -1): BarModule | undefined {
  const field = HEIGHT_FIELDS[config.bar.mode];
  const limit = direction > 0 ? LIMITS[field].max : LIMITS[field].min;
  return config.modules.find((module) => module[field] === limit);
}

export const stepCylinders =
  (direction: 1 | -1): Edit =>
  (config) => {
    const field = HEIGHT_FIELDS[config.bar.mode];
    const modules = config.modules.map((module) => ({
      ...module,
      [field]: module[field] + direction * HEIGHT_STEP_MM,
    }));
    return { ...config, modules };
  };
