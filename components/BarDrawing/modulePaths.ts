import type { Mode } from '@/domain/choices';
import { LIMITS } from '@/domain/limits';

import type { BarGeometry, Place } from './geometry';

/** The height is null where the bar has not told us. */
export type Figure = Place & { heightMm: number | null };

const CYLINDER_LENGTH = 17;
const SHORTEST_ROD = 8;

/** Each starts at the end of a rod, and uses relative steps only. */
const TOOLS: Record<Mode, (scale: number) => string> = {
  tire(scale) {
    const [radius, gap] = [4.7 * scale, 3 * scale];
    const half = (across: number) => `a${radius} ${radius} 0 1 0 ${across} 0`;
    const [leftward, rightward] = [half(-2 * radius), half(2 * radius)];
    return `m${-gap / 2} 0${leftward}${rightward}m${gap} 0${rightward}${leftward}`;
  },
  knife: (scale) =>
    [-scale, scale]
      .map((side) => `l${12 * side} ${-3 * scale}l${-3 * side} ${5.5 * scale}z`)
      .join(''),
};

/** One path for each part of all these modules, since each path is a native view. */
export function modulePaths({ scale, reach }: BarGeometry, figures: Figure[], mode: Mode | null) {
  const highest = (CYLINDER_LENGTH + SHORTEST_ROD) * scale;
  const tool = mode && TOOLS[mode](scale);
  const paths = { cylinders: '', rods: '', unknownRods: '', tools: '' };
  for (const { x, y, heightMm } of figures) {
    const raised =
      heightMm === null ? 0.5 : Math.min(1, Math.max(0, heightMm / LIMITS.initialHeightTireMm.max));
    const rodY = y + CYLINDER_LENGTH * scale;
    const toolY = y + highest + (1 - raised) * Math.max(0, reach - highest);
    paths.cylinders += `M${x} ${y}V${rodY}`;
    paths[heightMm === null ? 'unknownRods' : 'rods'] += `M${x} ${rodY}V${toolY}`;
    if (tool) paths.tools += `M${x} ${toolY}${tool}`;
  }
  return paths;
}
