import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, MAX_TEXT_SCALE, pendingLook, radii, targets, typography } from './theme';
import { notingFocus } from './typing';

type Props = Omit<ComponentProps<typeof TextInput>, 'label' | 'error'> & {
  /** The accessible name. `Field` shows the label, in type larger than Paper's floating one. */
  label: string;
  invalid?: boolean;
  pending?: boolean;
};

/** Paper's outlined text field, sized for a glove. */
export function TextBox({ label, invalid, pending, style, ...input }: Props) {
  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      aria-busy={pending}
      error={invalid}
      autoCorrect={false}
      returnKeyType="done"
      // Sideways, Android would otherwise cover the whole app, Switch off included.
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      textColor={pending ? colors.pending : undefined}
      placeholderTextColor={colors.placeholder}
      outlineStyle={[styles.outline, invalid ? styles.invalid : pending && pendingLook]}
      style={[styles.box, style]}
      {...input}
      {...notingFocus(input)}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    height: targets.glove,
    backgroundColor: colors.surfaceVariant,
    fontSize: typography.button.fontSize,
  },
  outline: { borderRadius: radii.button, borderStyle: 'solid' },
  invalid: { backgroundColor: colors.errorContainer },
});
