import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import { Choice, type ChoiceOption } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';

type Props = { label: string; hint?: string; pending?: boolean; options: ChoiceOption[] };

export function ChoiceField<Typed extends FieldValues, Valid>({
  label,
  hint,
  pending,
  options,
  ...controller
}: Props & UseControllerProps<Typed, FieldPath<Typed>, Valid>) {
  const { value, onChange } = useController(controller).field;
  return (
    <Field label={label} hint={hint} pending={pending}>
      <Choice label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
