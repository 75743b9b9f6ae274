import { StyleSheet } from 'react-native';

import { DEFAULT_MODULE } from '@/domain/defaults';

import { BarDrawing } from './BarDrawing';
import type { BarShape } from './geometry';
import { ModuleFigure } from './ModuleFigure';

/** A picture of a kind of bar, not of any bar's state. */
export function BarPreview(shape: Omit<BarShape, 'foldState'>) {
  return (
    <BarDrawing
      {...shape}
      foldState="unfolded"
      style={styles.preview}
      renderModule={(place) => (
        <ModuleFigure
          key={place.position}
          {...place}
          mode="tire"
          heightMm={DEFAULT_MODULE.initialHeightTireMm}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ preview: { height: 112 } });
