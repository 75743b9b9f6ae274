import { memo } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { colors, typography } from '@/components/ui/theme';
import type { Mode } from '@/domain/choices';
import { LIMITS } from '@/domain/limits';
import type { ModuleLook } from '@/redux/moduleView';

import type { Place } from './geometry';

type Props = Place & {
  /** Null where the bar has not told us. */
  mode: Mode | null;
  heightMm: number | null;
  look?: ModuleLook;
};

const CYLINDER_LENGTH = 17;
const SHORTEST_ROD = 8;
const TOOLS = {
  tire: 'M-1.5 0a4.7 4.7 0 1 0 -9.4 0a4.7 4.7 0 1 0 9.4 0M1.5 0a4.7 4.7 0 1 0 9.4 0a4.7 4.7 0 1 0 -9.4 0',
  knife: 'M0 0L-12 -3L-9 2.5ZM0 0L12 -3L9 2.5Z',
};
const COLORS: Record<ModuleLook, { figure: string; number: string }> = {
  working: { figure: colors.primary, number: colors.onSurface },
  idle: { figure: colors.idle, number: colors.placeholder },
  male: { figure: colors.idle, number: colors.tertiary },
  alarming: { figure: colors.error, number: colors.error },
};

export const ModuleFigure = memo(function ModuleFigure(props: Props) {
  const { x, y, scale, reach, numberY, position, mode, heightMm, look = 'working' } = props;
  const raised =
    heightMm === null ? 0.5 : Math.min(1, Math.max(0, heightMm / LIMITS.initialHeightTireMm.max));
  const highest = (CYLINDER_LENGTH + SHORTEST_ROD) * scale;
  const rodY = y + CYLINDER_LENGTH * scale;
  const toolY = y + highest + (1 - raised) * Math.max(0, reach - highest);
  return (
    <G stroke={COLORS[look].figure} fill="none">
      <Path d={`M${x} ${y}V${rodY}`} strokeWidth={Math.max(4, 8 * scale)} />
      <Path
        // iOS keeps a dash pattern that is taken away, so the path is made anew.
        key={String(heightMm === null)}
        d={`M${x} ${rodY}V${toolY}`}
        strokeWidth={Math.max(1.6, 3 * scale)}
        strokeDasharray={heightMm === null ? [4 * scale, 4 * scale] : undefined}
      />
      {mode && (
        <Path
          d={TOOLS[mode]}
          transform={`translate(${x} ${toolY}) scale(${scale})`}
          strokeWidth={3.4}
          strokeLinejoin="round"
        />
      )}
      {numberY !== null && (
        <Text
          x={x}
          y={numberY}
          textAnchor="middle"
          fontFamily={typography.tag.fontFamily}
          fontSize={typography.tag.fontSize}
          fill={COLORS[look].number}
          stroke="none"
        >
          {position}
        </Text>
      )}
    </G>
  );
});
