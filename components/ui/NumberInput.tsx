import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';

import { AppText } from './AppText';
import { TextBox } from './TextBox';
import {
  BORDER_WIDTH,
  colors,
  fonts,
  pendingLook,
  radii,
  SINGLE_LINE_TEXT_SCALE,
  targets,
  typography,
} from './theme';
import { notingFocus } from './typing';

type Props = Omit<TextInputProps, 'style' | 'selectionColor' | 'cursorColor'> & {
  ref?: Ref<TextInput>;
  label: string;
  unit: string;
  /** Without it, this is a text field. With it, it is a large figure between a stepper's buttons. */
  look?: 'readout' | 'hero';
  pending?: boolean;
  invalid?: boolean;
  disabled?: boolean;
};

const NUMERIC = { inputMode: 'numeric', selectTextOnFocus: true } as const;
// Paper's padding leaves no room for 10,000. In a browser, only an inline style overrides it.
const BEFORE_UNIT = { paddingLeft: 4, paddingRight: 43 };

/** Every number in the app is typed here. It holds text, which `typedNumber` reads. */
export function NumberInput({ look, unit, ...input }: Props) {
  if (look) return <Readout large={look === 'hero'} unit={unit} {...input} />;
  return (
    <TextBox
      {...NUMERIC}
      maxFontSizeMultiplier={SINGLE_LINE_TEXT_SCALE}
      right={unit && <PaperInput.Affix text={unit} textStyle={styles.affix} />}
      style={[styles.field, !unit && styles.centered]}
      contentStyle={[styles.figures, unit !== '' && BEFORE_UNIT]}
      {...input}
    />
  );
}

/** Part of the stepper. Paper's field would start an animation on each of ten steps a second. */
function Readout({
  label,
  unit,
  large,
  pending,
  invalid,
  disabled,
  ...input
}: Props & { large: boolean }) {
  return (
    <View style={[styles.box, pending && pendingLook, invalid && styles.invalid]}>
      <TextInput
        {...NUMERIC}
        aria-label={label}
        aria-busy={pending}
        aria-disabled={disabled}
        readOnly={disabled}
        returnKeyType="done"
        disableFullscreenUI
        maxFontSizeMultiplier={1}
        style={[
          styles.figures,
          styles.readout,
          large && styles.hero,
          !unit && styles.centered,
          pending && styles.pending,
          disabled && styles.disabled,
        ]}
        {...input}
        {...notingFocus(input)}
      />
      {unit !== '' && (
        <AppText
          variant="caption"
          color={colors.onSurfaceVariant}
          maxFontSizeMultiplier={1}
          style={large ? styles.heroUnit : styles.unit}
        >
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] },
  field: { fontSize: typography.title.fontSize, textAlign: 'right' },
  affix: typography.caption,
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 1,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'solid',
    borderRadius: radii.button,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  invalid: {
    borderStyle: 'solid',
    borderColor: colors.error,
    backgroundColor: colors.errorContainer,
  },
  // It is as wide as its longest value. It shares the rest with its unit, which centres the two.
  readout: {
    flexBasis: 72,
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: targets.glove - 2 * BORDER_WIDTH,
    padding: 0,
    color: colors.onSurface,
    fontSize: typography.readout.fontSize,
    textAlign: 'right',
  },
  hero: { flexBasis: 92, fontSize: typography.hero.fontSize },
  centered: { textAlign: 'center' },
  pending: { color: colors.pending },
  disabled: { color: colors.onSurfaceVariant },
  unit: { flexGrow: 1, flexShrink: 0, paddingTop: 7 },
  heroUnit: { flexGrow: 1, flexShrink: 0, paddingTop: 26, fontSize: typography.row.fontSize },
});
