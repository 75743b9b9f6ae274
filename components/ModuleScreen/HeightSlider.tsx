import Slider from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, GAP, targets } from '@/components/ui/theme';
import type { Limit } from '@/domain/limits';

type Props = { limit: Limit; heightMm: number; onSlide(heightMm: number): void };

export const SLIDER_HEIGHT = targets.glove;

// The slider takes the thumb's size by one name on a phone and by another in a browser.
const GLOVE_SIZED = {
  thumbSize: 34,
  thumbStyle: { width: 34, height: 34, borderRadius: 17 },
  trackHeight: 10,
};

export function HeightSlider({ limit: { min, max, step = 1 }, heightMm, onSlide }: Props) {
  // The slider reports its own rounding of a typed height as a slide, so it is given a round one.
  const shownMm = Math.min(max, Math.max(min, Math.round(heightMm / step) * step));
  return (
    <View style={styles.row}>
      <ScaleEnd heightMm={min} />
      <View style={styles.track}>
        <Slider
          accessibilityLabel="Height slider"
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={shownMm}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={shownMm}
          onValueChange={(slid) => slid !== shownMm && onSlide(slid)}
          {...GLOVE_SIZED}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outlineVariant}
          style={styles.slider}
        />
      </View>
      <ScaleEnd heightMm={max} />
    </View>
  );
}

function ScaleEnd({ heightMm }: { heightMm: number }) {
  return (
    <AppText variant="caption" color={colors.onSurfaceVariant}>
      {heightMm}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  track: { flex: 1 },
  // On Android, only a row stretches the strip that takes the touch to this height.
  slider: { height: SLIDER_HEIGHT, flexDirection: Platform.select({ android: 'row' }) },
});
