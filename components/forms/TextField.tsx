import { Field } from '@/components/ui/Field';
import { TextBox } from '@/components/ui/TextBox';
import type { FormField } from '@/domain/formFields';
import type { EditorInput } from '@/hooks/useEditor';

import { useInput } from './useInput';

export function TextField(props: EditorInput<FormField> & { placeholder: string }) {
  const { around, input } = useInput(props);
  return (
    <Field {...around}>
      <TextBox
        {...input}
        label={props.field.label}
        placeholder={props.placeholder}
        invalid={around.error !== undefined}
      />
    </Field>
  );
}
