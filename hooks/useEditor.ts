import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { type FieldValues, type Resolver, set, useForm, type UseFormProps } from 'react-hook-form';
import type { z } from 'zod';

import { goBack } from '@/utils/navigation';

import { useConfirm } from './useConfirm';

// The published zod resolver would make Metro bundle the form library twice.
const resolverFor =
  <Typed extends FieldValues, Valid>(
    schema: z.ZodType<Valid, Typed>,
  ): Resolver<Typed, unknown, Valid> =>
  (typed) => {
    const { data, error } = schema.safeParse(typed);
    if (!error) return { values: data, errors: {} };
    const errors = {};
    for (const { path, code, message } of error.issues)
      set(errors, path.join('.'), { type: code, message });
    return { values: {}, errors };
  };

/** A form on one of the domain's schemas. Leaving it with unsaved changes asks first. */
export function useEditor<Typed extends FieldValues, Valid extends FieldValues>(
  schema: z.ZodType<Valid, Typed>,
  initial: Pick<UseFormProps<Typed>, 'defaultValues' | 'values'>,
) {
  const form = useForm<Typed, unknown, Valid>({
    resolver: resolverFor(schema),
    mode: 'onTouched',
    ...initial,
  });
  const navigation = useNavigation();
  const confirm = useConfirm();
  const closing = useRef(false);

  usePreventRemove(form.formState.isDirty && !form.formState.isSubmitting, async ({ data }) => {
    const leave =
      closing.current ||
      (await confirm({
        title: 'Discard your changes?',
        text: 'What you changed here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        danger: true,
        interrupts: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  /** Leaves without asking. A save can take seconds, in which the user may have left already. */
  function close() {
    closing.current = true;
    if (navigation.isFocused()) goBack();
  }

  return {
    form,
    close,
    /** Replaces what is typed. Nothing is saved until Save. */
    fill: (typed: Typed) => form.reset(typed, { keepDefaultValues: true }),
    /** For the Save key. `save` resolves with whether the editor is done. */
    saveWith: (save: (values: Valid) => Promise<boolean>) => ({
      saving: form.formState.isSubmitting,
      onSave: () => void form.handleSubmit(async (values) => (await save(values)) && close())(),
    }),
  };
}
