import { useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import type { Pattern } from '@/domain/schemas';
import { afterPaint } from '@/utils/afterPaint';

import { Beam } from './Beam';
import { Crop } from './Crop';
import { type BarShape, layOutBar, type Size } from './geometry';
import { Modules, type ModuleStates } from './Modules';

type Props = Omit<BarShape, 'moduleCount'> &
  ModuleStates & { pattern?: Pattern | null; dimmed?: boolean; style?: StyleProp<ViewStyle> };

/** Position 1 is at the driver's left. */
export function BarDrawing(props: Props) {
  const { foldingType, foldState, numbered, pattern = null, dimmed, style, ...modules } = props;
  const [size, setSize] = useState<Size>();
  const moduleCount = modules.looks.length;
  const bar = useMemo(
    () => size && layOutBar({ moduleCount, foldingType, foldState, numbered }, size),
    [moduleCount, foldingType, foldState, numbered, size],
  );
  return (
    <View
      aria-hidden
      style={style}
      // A screen that is covered reports no size, and is drawn the same when it shows again.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && afterPaint(() => setSize(layout))
      }
    >
      {bar && <Crop bar={bar} pattern={pattern} looks={modules.looks} dimmed={dimmed} />}
      {bar && (
        <Svg width={bar.size.width} height={bar.size.height} style={StyleSheet.absoluteFill}>
          <Modules bar={bar} {...modules} />
          <Beam bar={bar} foldingType={foldingType} foldState={foldState} dimmed={dimmed} />
        </Svg>
      )}
    </View>
  );
}
