import { StyleSheet, TextInput } from 'react-native';

import { Field, inputLook } from '@/components/ui/Field';
import { colors, targets } from '@/components/ui/theme';
import type { FormField } from '@/domain/formFields';
import type { EditorInput } from '@/hooks/useEditor';

import { useInput } from './useInput';

export function TextField(props: EditorInput<FormField> & { placeholder: string }) {
  const { around, input } = useInput(props);
  return (
    <Field {...around}>
      <TextInput
        {...input}
        aria-label={props.field.label}
        placeholder={props.placeholder}
        placeholderTextColor={colors.placeholder}
        autoCorrect={false}
        returnKeyType="done"
        style={[inputLook.box, inputLook.text, styles.input, !!around.error && inputLook.invalid]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ input: { minHeight: targets.glove } });
