import { useState } from 'react';

import {
  changedNames,
  type FormFields,
  readForm,
  type Texts,
  type ValuesOf,
} from '@/domain/formFields';
import type { SaveResult } from '@/redux/saveThunks';

import { reportSave, type SaveAttempt, type SaveSummary, savedNames } from './saveReport';
import { useLeaveGuard } from './useLeaveGuard';
import { usePendingKeys } from './usePending';
import { useStoredForm } from './useStoredForm';

/** Resolves with null if the user called the save off. */
type Save<Fields extends FormFields> = (values: ValuesOf<Fields>) => Promise<SaveResult | null>;
type SaveOptions = Pick<SaveAttempt, 'titleFor'> & { staysOpen?: boolean };

const WAITING_TO_LEAVE: SaveSummary = {
  tone: 'pending',
  title: 'Still saving',
  text: 'This screen closes once all of it is saved.',
};

/**
 * The mechanism behind every editor. It measures changes from what is stored now, loses nothing
 * that was typed, and reports what a save kept and what it did not.
 */
export function useEditor<Fields extends FormFields>(barId: string, latestFields: Fields) {
  // The store shows an edit before storage and the bar have taken it. So during a save, the fields
  // stay as they were when it began.
  const [fieldsBeforeSave, setFieldsBeforeSave] = useState<Fields | null>(null);
  const [attempt, setAttempt] = useState<SaveAttempt | null>(null);
  const [othersSaved, setOthersSaved] = useState(false);
  const fields = fieldsBeforeSave ?? latestFields;
  const saving = fieldsBeforeSave !== null;

  const { form, texts, keepTyped } = useStoredForm(fields);
  const unsaved = changedNames(fields, texts);
  const unsavedLabels = [...new Set(unsaved.flatMap((name) => fields[name]?.label ?? []))];
  const guard = useLeaveGuard({ unsavedLabels, othersSaved, saving });
  const pendingKeys = usePendingKeys(barId, [
    ...Object.values(fields).flatMap(({ settingKey }) => settingKey ?? []),
    ...(attempt?.result.saved ? attempt.result.setbacks.map(({ key }) => key) : []),
  ]);
  const { summary, failures } = reportSave(attempt, { fields, texts, pendingKeys });

  async function run(submitted: Texts, save: Save<Fields>, { staysOpen, titleFor }: SaveOptions) {
    setFieldsBeforeSave(fields);
    setAttempt(null);
    const result = await save(readForm(fields, submitted).values);
    const heldBack = guard.takeHeldBack();
    const whole = result !== null && result.saved && result.setbacks.length === 0;
    const typedMeanwhile = Object.keys(fields).filter(
      (name) => form.getValues(name) !== submitted[name],
    );
    const done = whole && typedMeanwhile.length === 0;
    if (done && (heldBack || !staysOpen) && guard.leave(heldBack)) return true;

    const ended = result && { fields, texts: submitted, result, typedMeanwhile, titleFor };
    keepTyped(changedNames(fields, submitted));
    if (ended && savedNames(ended).length > 0) setOthersSaved(true);
    setAttempt(ended ?? attempt);
    setFieldsBeforeSave(null);
    return done;
  }

  return {
    texts,
    saving,
    hasChanges: unsaved.length > 0,
    summary: guard.waitingToLeave ? WAITING_TO_LEAVE : summary,
    /** All that an input needs to show one field. */
    input: <Name extends keyof Fields & string>(name: Name) => ({
      control: form.control,
      name,
      field: fields[name],
      unsaved: unsaved.includes(name),
      pending: pendingKeys.some((key) => key === fields[name]?.settingKey),
      failure: failures[name],
      firstToFail: name === Object.keys(fields).find((each) => each in failures),
    }),
    /** Replaces what is typed. Nothing is saved until Save. */
    fill(change: Texts) {
      for (const [name, text] of Object.entries(change))
        form.setValue(name, text, { shouldValidate: true });
    },
    /** Checks what is typed and saves it. If all of it is saved, it closes and resolves with true. */
    async submit(save: Save<Fields>, options: SaveOptions = {}): Promise<boolean> {
      if (saving) return false;
      let done = false;
      await form.handleSubmit(async (typed) => (done = await run({ ...typed }, save, options)))();
      return done;
    },
    /** Leaves without asking. */
    close: () => void guard.leave(),
  };
}

export type Editor<Fields extends FormFields = FormFields> = ReturnType<typeof useEditor<Fields>>;
export type EditorInput<Field> = Omit<ReturnType<Editor['input']>, 'field'> & { field: Field };
