import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from './AppText';
import { inputLook } from './Field';
import { colors, DISABLED_OPACITY, fonts, MAX_TEXT_SCALE, pendingLook, typography } from './theme';

type Props = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  unit: string;
  /** `well` looks like a text field; the others stand bare between a stepper's keys. */
  look?: 'well' | 'readout' | 'hero';
  pending?: boolean;
  invalid?: boolean;
  disabled?: boolean;
};

/** Every number in the app is typed here. It holds text: `typedNumber` reads it. */
export function NumberInput({
  label,
  unit,
  look = 'well',
  pending,
  invalid,
  disabled,
  ...input
}: Props) {
  return (
    <View
      style={[
        inputLook.box,
        styles.box,
        look !== 'well' && styles.bare,
        pending && pendingLook,
        invalid && inputLook.invalid,
      ]}
    >
      <TextInput
        aria-label={label}
        aria-busy={pending}
        aria-disabled={disabled}
        readOnly={disabled}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={look === 'well' ? MAX_TEXT_SCALE : 1}
        style={[
          inputLook.text,
          styles.input,
          sizes[look],
          look !== 'well' && !unit && styles.centered,
          pending && styles.pending,
          disabled && styles.disabled,
        ]}
        {...input}
      />
      {unit !== '' && (
        <AppText
          variant="caption"
          color={colors.soft}
          maxFontSizeMultiplier={1}
          style={look === 'hero' ? styles.heroUnit : styles.unit}
        >
          {unit}
        </AppText>
      )}
    </View>
  );
}

const sizes = StyleSheet.create({
  well: { fontSize: typography.title.fontSize },
  readout: { fontSize: typography.readout.fontSize },
  hero: { fontSize: typography.hero.fontSize },
});

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 10 },
  bare: { paddingHorizontal: 1, backgroundColor: colors.card, borderColor: colors.card },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    fontFamily: fonts.bold,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  centered: { textAlign: 'center' },
  pending: { color: colors.pending },
  disabled: { opacity: DISABLED_OPACITY },
  unit: { minWidth: '22%', paddingTop: 7 },
  heroUnit: { minWidth: '28%', paddingTop: 26, fontSize: typography.row.fontSize },
});
