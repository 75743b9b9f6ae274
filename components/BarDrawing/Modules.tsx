import { memo } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import { colors } from '@/components/ui/theme';
import type { Mode } from '@/domain/choices';
import type { ModuleLook } from '@/redux/moduleView';

import type { BarGeometry } from './geometry';
import { modulePaths } from './modulePaths';

/** Each list is in the order of the positions. The mode and a height are null while unknown. */
export type ModuleStates = {
  mode: Mode | null;
  looks: readonly ModuleLook[];
  heightsMm: readonly (number | null)[];
};

const INKS: Record<ModuleLook, string> = {
  working: colors.primary,
  idle: colors.idle,
  male: colors.idle,
  alarming: colors.error,
};
const EACH_INK = [...new Set(Object.values(INKS))];

export function Modules({ bar, mode, looks, heightsMm }: ModuleStates & { bar: BarGeometry }) {
  const { places, scale } = bar;
  const figures = places.map((place, index) => ({
    ...place,
    ink: INKS[looks[index] ?? 'idle'],
    heightMm: heightsMm[index] ?? null,
  }));
  const rodWidth = Math.max(1.6, 3 * scale);
  return EACH_INK.flatMap((stroke) => {
    const { cylinders, rods, unknownRods, tools } = modulePaths(
      bar,
      figures.filter(({ ink }) => ink === stroke),
      mode,
    );
    return [
      { d: cylinders, strokeWidth: Math.max(4, 8 * scale) },
      { d: rods, strokeWidth: rodWidth },
      { d: unknownRods, strokeWidth: rodWidth, strokeDasharray: `${4 * scale} ${4 * scale}` },
      { d: tools, strokeWidth: 3.4 * scale },
    ].map(
      (part, index) => part.d !== '' && <Part key={stroke + index} stroke={stroke} {...part} />,
    );
  });
}

const Part = memo(function Part(path: PathProps) {
  return <Path fill="none" strokeLinejoin="round" {...path} />;
});
