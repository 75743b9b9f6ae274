import Slider from '@react-native-community/slider';
import { type Control, useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/Field';
import { NumberInput } from '@/components/ui/NumberInput';
import { useKeptInView } from '@/components/ui/Page';
import { Pill } from '@/components/ui/Pill';
import { Stepper } from '@/components/ui/Stepper';
import { colors, GAP, targets } from '@/components/ui/theme';
import { HEIGHT_FIELDS, MODE_LABELS } from '@/domain/choices';
import { LIMITS } from '@/domain/limits';
import type { Bar, BarModule } from '@/domain/schemas';
import { moduleSettingKey } from '@/domain/settings';
import { stepTyped, typedNumber } from '@/domain/typedNumber';
import { usePending } from '@/hooks/usePending';

type Props = {
  control: Control<{ heightMm: string }, unknown, { heightMm: number }>;
  bar: Bar;
  module: BarModule;
};

const LABEL = 'Initial cylinder height';
// The slider takes the thumb's size by one name on a phone and by another in a browser.
const GLOVE_SIZED = {
  thumbSize: 34,
  thumbStyle: { width: 34, height: 34, borderRadius: 17 },
  trackHeight: 10,
};

export function HeightEditor({ control, bar: { id: barId, mode }, module }: Props) {
  const {
    field: { value: typed, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'heightMm' });
  const [frame, onFocus] = useKeptInView();
  const pending = usePending(barId, moduleSettingKey('initialHeight', module.address));
  const limit = LIMITS[HEIGHT_FIELDS[mode]];
  const savedMm = module[HEIGHT_FIELDS[mode]];
  const heightMm = typedNumber(limit).safeParse(typed).data ?? savedMm;
  const otherMode = mode === 'tire' ? 'knife' : 'tire';
  const stored = `${pending ? 'Pending' : 'Saved'}: ${savedMm} mm · ${MODE_LABELS[otherMode]}: ${module[HEIGHT_FIELDS[otherMode]]} mm`;

  return (
    <View>
      <View ref={frame} collapsable={false} style={styles.entry}>
        <View style={styles.line}>
          <AppText variant="row" style={styles.middle}>
            {LABEL}
          </AppText>
          <Pill tone="go" label={`${MODE_LABELS[mode]} mode`} />
        </View>
        <Stepper
          large
          label={LABEL}
          onStep={(direction) => onChange(stepTyped(`${heightMm}`, direction, limit))}
        >
          <NumberInput
            look="hero"
            label={LABEL}
            unit={limit.unit}
            value={typed}
            pending={pending}
            invalid={error !== undefined}
            onChangeText={onChange}
            onFocus={onFocus}
            onBlur={onBlur}
          />
        </Stepper>
      </View>
      <Slider
        accessibilityLabel="Height slider"
        aria-valuemin={limit.min}
        aria-valuemax={limit.max}
        aria-valuenow={heightMm}
        minimumValue={limit.min}
        maximumValue={limit.max}
        step={limit.step}
        value={heightMm}
        onValueChange={(slid) => slid !== heightMm && onChange(`${slid}`)}
        {...GLOVE_SIZED}
        thumbTintColor={colors.go}
        minimumTrackTintColor={colors.go}
        maximumTrackTintColor={colors.line}
        style={styles.slider}
      />
      <View style={styles.line}>
        {error ? (
          <FieldError message={error.message} />
        ) : (
          [limit.min, stored, limit.max].map((text) => (
            <AppText
              key={text}
              variant="caption"
              color={colors.soft}
              centered
              style={text === stored && styles.middle}
            >
              {text}
            </AppText>
          ))
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 12 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP },
  middle: { flex: 1 },
  // On Android, only a row stretches the strip that takes the touch to this height.
  slider: { height: targets.glove, flexDirection: Platform.select({ android: 'row' }) },
});
