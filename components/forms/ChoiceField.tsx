import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import type { ChoiceFormField } from '@/domain/formFields';
import type { EditorInput } from '@/hooks/useEditor';

import { useInput } from './useInput';

export function ChoiceField(props: EditorInput<ChoiceFormField> & { hint?: string }) {
  const { label, options } = props.field;
  const { around, input } = useInput(props);
  return (
    <Field {...around} hint={props.hint}>
      <Choice label={label} options={options} value={input.value} onChange={input.onChangeText} />
    </Field>
  );
}
