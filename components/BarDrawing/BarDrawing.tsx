import { memo, type ReactNode, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/components/ui/theme';
import { isMoving } from '@/domain/choices';

import { type BarShape, layOutBar, type Place, type Point, type Size } from './geometry';

type Props = BarShape & {
  dimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Index 0 is position 1, at the driver's left. */
  renderModule(index: number, place: Place): ReactNode;
};

const LEAVES = 'M0 0V-19M0 -5Q-4 -14 -14 -13M0 -9Q4 -18 14 -17';
const TASSEL = 'M0 -19V-29M0 -20L-5 -27M0 -20L5 -27';

const line = ([from, to]: readonly [Point, Point]) => `M${from.x} ${from.y}L${to.x} ${to.y}`;

export function BarDrawing({ dimmed, style, renderModule, ...shape }: Props) {
  const [size, setSize] = useState<Size>();
  const { moduleCount, foldingType, foldState } = shape;
  const bar = useMemo(
    () => size && layOutBar({ moduleCount, foldingType, foldState }, size),
    [moduleCount, foldingType, foldState, size],
  );
  const beam = dimmed ? colors.outline : colors.onSurface;
  return (
    // A screen that is covered reports no size, and is drawn the same when it shows again.
    <View
      aria-hidden
      style={style}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {bar?.plantsShown && <Crop places={bar.places} size={bar.size} dimmed={dimmed} />}
      {bar && (
        <Svg width={bar.size.width} height={bar.size.height} style={StyleSheet.absoluteFill}>
          {bar.places.map((place, index) => renderModule(index, place))}
          <Path d={line(bar.middle)} stroke={beam} strokeWidth={8} strokeLinecap="round" />
          {bar.wings.map((wing, side) => (
            <Path
              key={side}
              d={line(wing)}
              stroke={isMoving(foldState) ? colors.pendingOutline : beam}
              strokeWidth={8}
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
              r={4.5}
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

type CropProps = { places: Place[]; size: Size; dimmed?: boolean };

/** A layer of its own, so that a moving module does not redraw it. */
const Crop = memo(function Crop({ places, size, dimmed }: CropProps) {
  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      {places.map(({ x, scale }) => (
        <G
          key={x}
          transform={`translate(${x} ${size.height}) scale(${scale})`}
          fill="none"
          strokeLinecap="round"
        >
          <Path d={LEAVES} stroke={dimmed ? colors.outlineVariant : colors.leaf} strokeWidth={2.5} />
          <Path d={TASSEL} stroke={dimmed ? colors.outlineVariant : colors.tassel} strokeWidth={2} />
        </G>
      ))}
    </Svg>
  );
});
