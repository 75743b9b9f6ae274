import { StyleSheet, TextInput } from 'react-native';

import { colors, GAP, radii, typography } from '@/components/ui/theme';

type Props = { label: string; value: string; onChangeText(text: string): void };

export function PanelInput({ label, ...input }: Props) {
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.placeholder}
      style={styles.input}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.caption,
    width: '100%',
    padding: GAP,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
});
