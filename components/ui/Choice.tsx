import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, radii, targets, typography } from './theme';

export type ChoiceOption = { value: string; label: string };

type Props = {
  label: string;
  options: ChoiceOption[];
  value: string;
  onChange(value: string): void;
};

/** The phone's own picker, in a box that matches Paper's text field. */
export function Choice({ label, options, value, onChange }: Props) {
  return (
    <View style={styles.box}>
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        dropdownIconColor={colors.onSurface}
        style={styles.picker}
        itemStyle={styles.wheel}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    overflow: 'hidden',
    paddingRight: 8,
    borderWidth: 1,
    borderRadius: radii.button,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  picker: {
    minHeight: targets.glove - 2,
    paddingHorizontal: 12,
    color: colors.onSurface,
    fontFamily: fonts.semibold,
    fontSize: typography.button.fontSize,
    borderWidth: 0,
    backgroundColor: colors.surfaceVariant,
  },
  // iOS draws a wheel in place: this shows three of its rows.
  wheel: {
    height: 120,
    color: colors.onSurface,
    fontFamily: fonts.semibold,
    fontSize: typography.button.fontSize,
  },
});
