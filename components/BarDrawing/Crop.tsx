import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text, type TextProps } from 'react-native-svg';

import { colors, typography } from '@/components/ui/theme';
import { isMaleRow } from '@/domain/pattern';
import type { Pattern } from '@/domain/schemas';
import type { ModuleLook } from '@/redux/moduleView';

import type { BarGeometry } from './geometry';

type Props = {
  bar: BarGeometry;
  pattern: Pattern | null;
  looks: readonly ModuleLook[];
  dimmed?: boolean;
};

// Both start at the foot of a plant, and use relative steps only.
const LEAVES = 'v-19m0 14q-4 -9 -14 -8m14 4q4 -9 14 -8';
const TASSEL = 'm0 -19v-10m0 9l-5 -7m5 7l5 -7';

const NUMBER_INKS: Record<ModuleLook, string> = {
  working: colors.onSurface,
  idle: colors.placeholder,
  male: colors.tertiary,
  alarming: colors.error,
};

/** Each row's plant, number and male stripe. It is a layer of its own, since it seldom changes. */
export const Crop = memo(function Crop({ bar, pattern, looks, dimmed }: Props) {
  const { places, size, scale, groundY, rowWidth, plantsShown } = bar;
  const stripes = places
    .filter((_, index) => isMaleRow(pattern, index + 1))
    .map(({ x, y }) => `M${x} ${y}V${size.height}`)
    .join('');
  const onEveryRow = (shape: string, color: string, strokeWidth: number) => (
    <Path
      d={places.map(({ x }) => `M${x / scale} ${groundY / scale}${shape}`).join('')}
      transform={`scale(${scale})`}
      stroke={dimmed ? colors.outlineVariant : color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      fill="none"
    />
  );
  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      {stripes !== '' && (
        <Path d={stripes} stroke={colors.tertiaryContainer} strokeWidth={rowWidth - 1} />
      )}
      {plantsShown && onEveryRow(LEAVES, colors.leaf, 2.5)}
      {plantsShown && onEveryRow(TASSEL, colors.tassel, 2)}
      {places.map(
        ({ x, numberY }, index) =>
          numberY !== null && (
            <RowNumber key={index} x={x} y={numberY} fill={NUMBER_INKS[looks[index] ?? 'idle']}>
              {index + 1}
            </RowNumber>
          ),
      )}
    </Svg>
  );
});

const RowNumber = memo(function RowNumber(text: TextProps) {
  const { fontFamily, fontSize } = typography.tag;
  return <Text textAnchor="middle" fontFamily={fontFamily} fontSize={fontSize} {...text} />;
});
