import { G, Path } from 'react-native-svg';

import { colors } from '@/components/ui/theme';
import type { Mode } from '@/domain/choices';
import { LIMITS } from '@/domain/limits';

import type { Place } from './geometry';

type Props = Place & {
  /** Null where the bar has not told us. */
  mode: Mode | null;
  heightMm: number | null;
  color?: string;
};

const CYLINDER_LENGTH = 17;
const SHORTEST_ROD = 8;
const TOOLS = {
  tire: 'M-1.5 0a4.7 4.7 0 1 0 -9.4 0a4.7 4.7 0 1 0 9.4 0M1.5 0a4.7 4.7 0 1 0 9.4 0a4.7 4.7 0 1 0 -9.4 0',
  knife: 'M0 0L-12 -3L-9 2.5ZM0 0L12 -3L9 2.5Z',
};

export function ModuleFigure({ x, y, scale, reach, mode, heightMm, color = colors.primary }: Props) {
  const raised =
    heightMm === null ? 0.5 : Math.min(1, Math.max(0, heightMm / LIMITS.initialHeightTireMm.max));
  const highest = CYLINDER_LENGTH + SHORTEST_ROD;
  const toolY = highest + (1 - raised) * Math.max(0, reach / scale - highest);
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} stroke={color} fill="none">
      <Path d={`M0 0V${CYLINDER_LENGTH}`} strokeWidth={Math.max(8, 4 / scale)} />
      <Path
        d={`M0 ${CYLINDER_LENGTH}V${toolY}`}
        strokeWidth={Math.max(3, 1.6 / scale)}
        strokeDasharray={heightMm === null ? '4 4' : undefined}
      />
      {mode && (
        <Path
          d={TOOLS[mode]}
          transform={`translate(0 ${toolY})`}
          strokeWidth={3.4}
          strokeLinejoin="round"
        />
      )}
    </G>
  );
}
