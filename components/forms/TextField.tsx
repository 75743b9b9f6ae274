import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { Field, inputLook } from '@/components/ui/Field';
import { useKeptInView } from '@/components/ui/Page';
import { colors, targets } from '@/components/ui/theme';

type Props = { label: string; placeholder: string };

export function TextField<Typed extends FieldValues, Valid>({
  label,
  placeholder,
  ...controller
}: Props & UseControllerProps<Typed, FieldPath<Typed>, Valid>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController(controller);
  const [frame, onFocus] = useKeptInView();
  return (
    <Field ref={frame} label={label} error={error?.message}>
      <TextInput
        ref={ref}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.placeholder}
        autoCorrect={false}
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        onBlur={onBlur}
        style={[inputLook.box, inputLook.text, styles.input, error && inputLook.invalid]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ input: { minHeight: targets.glove } });
