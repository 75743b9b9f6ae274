import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from './AppText';
import { inputLook } from './Field';
import { colors, fonts, MAX_TEXT_SCALE, pendingLook, typography } from './theme';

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
          !unit && styles.centered,
          pending && styles.pending,
          disabled && styles.disabled,
        ]}
        {...input}
      />
      {unit !== '' && (
        <AppText
          variant="caption"
          color={colors.onSurfaceVariant}
          maxFontSizeMultiplier={1}
          style={look === 'hero' ? styles.heroUnit : styles.unit}
        >
          {unit}
        </AppText>
      )}
    </View>
  );
}

// Each is as wide as its longest value. It shares the rest with its unit, which centres the two.
const sizes = StyleSheet.create({
  well: { flexBasis: 62, fontSize: typography.title.fontSize },
  readout: { flexBasis: 72, fontSize: typography.readout.fontSize },
  hero: { flexBasis: 92, fontSize: typography.hero.fontSize },
});

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 10 },
  bare: { paddingHorizontal: 1, backgroundColor: colors.surface, borderColor: colors.surface },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    fontFamily: fonts.bold,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  centered: { textAlign: 'center' },
  pending: { color: colors.pending },
  disabled: { color: colors.onSurfaceVariant },
  unit: { flexGrow: 1, paddingTop: 7 },
  heroUnit: { flexGrow: 1, paddingTop: 26, fontSize: typography.row.fontSize },
});
