import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';

import { inputLook } from './Field';
import { colors, fonts, typography } from './theme';

export type ChoiceOption = { value: string; label: string };

type Props = {
  label: string;
  options: ChoiceOption[];
  value: string;
  onChange(value: string): void;
};

export function Choice({ label, options, value, onChange }: Props) {
  return (
    <View style={[inputLook.box, styles.box]}>
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        dropdownIconColor={colors.onSurface}
        style={[inputLook.text, styles.picker]}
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
  box: { overflow: 'hidden', paddingRight: 8 },
  picker: { borderWidth: 0, backgroundColor: colors.surfaceVariant },
  // iOS draws a wheel in place: this shows three of its rows.
  wheel: {
    height: 120,
    color: colors.onSurface,
    fontFamily: fonts.semibold,
    fontSize: typography.button.fontSize,
  },
});
