import { StyleSheet } from 'react-native';

import { DEFAULT_MODULE } from '@/domain/defaults';

import { BarDrawing } from './BarDrawing';
import type { BarShape } from './geometry';

/** A picture of a kind of bar, not of any bar's state. */
export function BarPreview({ moduleCount, ...shape }: Omit<BarShape, 'foldState'>) {
  const looks = Array.from({ length: moduleCount }, () => 'working' as const);
  return (
    <BarDrawing
      {...shape}
      foldState="unfolded"
      mode="tire"
      looks={looks}
      heightsMm={looks.map(() => DEFAULT_MODULE.initialHeightTireMm)}
      style={styles.preview}
    />
  );
}

const styles = StyleSheet.create({ preview: { height: 112 } });
