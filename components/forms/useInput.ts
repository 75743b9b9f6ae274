import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';

import { useKeptInView } from '@/components/ui/keepInView';
import type { FormField } from '@/domain/formFields';
import type { EditorInput } from '@/hooks/useEditor';

/** Joins one of an editor's fields to its input, and to the words around that input. */
export function useInput({ control, name, field, ...state }: EditorInput<FormField>) {
  const { unsaved, pending, failure, firstToFail } = state;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [frame, bringIntoView] = useKeptInView();

  const showFailure = useEffectEvent(bringIntoView);
  useEffect(() => {
    if (firstToFail) showFailure();
  }, [firstToFail]);

  const error = fieldState.error?.message ?? failure;
  return {
    around: { ref: frame, label: field.label, error, unsaved, pending },
    input: { ref, value, onChangeText: onChange, onFocus: bringIntoView, onBlur },
  };
}
