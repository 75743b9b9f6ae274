import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { NumberInput } from '@/components/ui/NumberInput';
import { useKeptInView } from '@/components/ui/Page';
import { Stepper } from '@/components/ui/Stepper';
import { formatRange, type Limit } from '@/domain/limits';
import { stepTyped } from '@/domain/typedNumber';

type Props = {
  limit: Limit;
  hint?: string;
  pending?: boolean;
  stepper?: boolean;
  /** Where the label alone would be ambiguous. */ group?: string;
};

export function NumberField<Typed extends FieldValues, Valid>({
  limit,
  hint,
  pending,
  stepper,
  group,
  ...controller
}: Props & UseControllerProps<Typed, FieldPath<Typed>, Valid>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController(controller);
  const [frame, onFocus] = useKeptInView();
  const input = (
    <NumberInput
      ref={ref}
      label={group ? `${group} ${limit.label.toLowerCase()}` : limit.label}
      unit={limit.unit}
      look={stepper ? 'readout' : 'well'}
      value={value}
      pending={pending && !isDirty}
      invalid={error !== undefined}
      onChangeText={onChange}
      onFocus={onFocus}
      onBlur={onBlur}
    />
  );
  return (
    <Field
      ref={frame}
      label={limit.label}
      hint={hint}
      range={formatRange(limit) + (limit.step ? `, in steps of ${limit.step}` : '')}
      error={error?.message}
      pending={pending}
      inputWidth={stepper ? 180 : 128}
    >
      {stepper ? (
        <Stepper
          label={limit.label}
          onStep={(direction) => onChange(stepTyped(value, direction, limit))}
        >
          {input}
        </Stepper>
      ) : (
        input
      )}
    </Field>
  );
}
