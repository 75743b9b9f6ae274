import { memo } from 'react';

import { Field } from '@/components/ui/Field';
import { NumberInput } from '@/components/ui/NumberInput';
import { Stepper } from '@/components/ui/Stepper';
import type { NumberFormField } from '@/domain/formFields';
import { formatRange } from '@/domain/limits';
import { stepTyped } from '@/domain/typedNumber';
import type { EditorInput } from '@/hooks/useEditor';

import { useInput } from './useInput';

type Props = EditorInput<NumberFormField> & { hint?: string; stepper?: boolean };

export const NumberField = memo(function NumberField({ hint, stepper, ...props }: Props) {
  const { label, limit, stored } = props.field;
  const { around, input } = useInput(props);
  const numberInput = (
    <NumberInput
      {...input}
      label={label}
      unit={limit.unit}
      look={stepper ? 'readout' : undefined}
      pending={props.pending && !props.unsaved}
      invalid={around.error !== undefined}
    />
  );
  return (
    <Field
      {...around}
      label={limit.label}
      hint={hint}
      range={formatRange(limit) + (limit.step ? `, in steps of ${limit.step}` : '')}
      inputWidth={stepper ? 180 : 128}
    >
      {stepper ? (
        <Stepper
          label={label}
          onStep={(direction) =>
            input.onChangeText(stepTyped(input.value, direction, limit, stored))
          }
        >
          {numberInput}
        </Stepper>
      ) : (
        numberInput
      )}
    </Field>
  );
});
