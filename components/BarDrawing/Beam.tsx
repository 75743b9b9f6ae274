import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';

import { colors } from '@/components/ui/theme';
import { isMoving } from '@/domain/choices';

import type { BarGeometry, BarShape, Point } from './geometry';

type Props = Pick<BarShape, 'foldingType' | 'foldState'> & { bar: BarGeometry; dimmed?: boolean };

const line = ([from, to]: readonly [Point, Point]) => `M${from.x} ${from.y}L${to.x} ${to.y}`;

/** The middle, the wings and their hinges. */
export const Beam = memo(function Beam({ bar, foldingType, foldState, dimmed }: Props) {
  const { middle, wings, beamWidth } = bar;
  const ink = dimmed ? colors.outline : colors.onSurface;
  return (
    <>
      <Path d={line(middle)} stroke={ink} strokeWidth={beamWidth} strokeLinecap="round" />
      {wings.map((wing, side) => (
        <Path
          // iOS keeps a dash pattern that is taken away, so the path is made anew.
          key={`${side} ${foldState === 'unknown'}`}
          d={line(wing)}
          stroke={isMoving(foldState) ? colors.pendingOutline : ink}
          strokeWidth={beamWidth}
          {...(foldState === 'unknown' ? { strokeDasharray: '9 4' } : { strokeLinecap: 'round' })}
        />
      ))}
      {wings.map(([{ x, y }], side) => (
        <Circle
          key={side}
          cx={x}
          cy={y}
          r={beamWidth / 2 + 0.5}
          stroke={ink}
          strokeWidth={2}
          fill={foldingType === 'manual' ? colors.tassel : colors.surface}
        />
      ))}
    </>
  );
});
