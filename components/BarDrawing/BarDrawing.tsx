import { type ReactNode, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/components/ui/theme';
import { isMoving } from '@/domain/choices';
import type { Pattern } from '@/domain/schemas';
import { useValueAfterPaint } from '@/hooks/useValueAfterPaint';

import { Crop } from './Crop';
import { type BarShape, layOutBar, type Place, type Point, type Size } from './geometry';

type Props = BarShape & {
  pattern?: Pattern | null;
  dimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Position 1 is at the driver's left. */
  renderModule(place: Place): ReactNode;
};

const line = ([from, to]: readonly [Point, Point]) => `M${from.x} ${from.y}L${to.x} ${to.y}`;

export function BarDrawing({ pattern = null, dimmed, style, renderModule, ...shape }: Props) {
  const [measured, setMeasured] = useState<Size>();
  const size = useValueAfterPaint(measured);
  const { moduleCount, foldingType, foldState, numbered } = shape;
  const bar = useMemo(
    () => size && layOutBar({ moduleCount, foldingType, foldState, numbered }, size),
    [moduleCount, foldingType, foldState, numbered, size],
  );
  const beam = dimmed ? colors.outline : colors.onSurface;
  return (
    // A screen that is covered reports no size, and is drawn the same when it shows again.
    <View
      aria-hidden
      style={style}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(layout)}
    >
      {bar && <Crop bar={bar} pattern={pattern} dimmed={dimmed} />}
      {bar && (
        <Svg width={bar.size.width} height={bar.size.height} style={StyleSheet.absoluteFill}>
          {bar.places.map(renderModule)}
          <Path
            d={line(bar.middle)}
            stroke={beam}
            strokeWidth={bar.beamWidth}
            strokeLinecap="round"
          />
          {bar.wings.map((wing, side) => (
            <Path
              // iOS keeps a dash pattern that is taken away, so the path is made anew.
              key={`${side} ${foldState === 'unknown'}`}
              d={line(wing)}
              stroke={isMoving(foldState) ? colors.pendingOutline : beam}
              strokeWidth={bar.beamWidth}
              {...(foldState === 'unknown'
                ? { strokeDasharray: '9 4' }
                : { strokeLinecap: 'round' })}
            />
          ))}
          {bar.wings.map(([{ x, y }], side) => (
            <Circle
              key={side}
              cx={x}
              cy={y}
              r={bar.beamWidth / 2 + 0.5}
              stroke={beam}
              strokeWidth={2}
              fill={foldingType === 'manual' ? colors.tassel : colors.surface}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
