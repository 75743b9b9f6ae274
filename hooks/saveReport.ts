// Puts into words what a save kept and what it did not.
import { changedNames, type FormFields, type Texts } from '@/domain/formFields';
import type { SaveResult, Setback } from '@/redux/saveThunks';
import { listOf } from '@/utils/words';

export type SaveAttempt = {
  /** The fields as they were stored before the save. */
  fields: FormFields;
  texts: Texts;
  result: SaveResult;
  /** The fields that were typed in while the save was under way. */
  typedMeanwhile: string[];
  /** For a save that counts in something other than fields. */
  titleFor?(setbackCount: number): string;
};

type EditorNow = { fields: FormFields; texts: Texts; pendingKeys: string[] };

export type SaveSummary = { tone: 'alarm' | 'pending'; title: string; text: string };
type SaveReport = { summary: SaveSummary | null; failures: Record<string, string> };

const MOST_NAMED = 2;

const UNSAVED_BECAUSE = {
  storage: 'The phone’s storage may be full. Free some, then save again.',
  running: 'The bar may still be running. Switch it off, then save again.',
  invalid: 'These values do not fit the bar’s other settings.',
};

function causeOf({ failure }: Setback): string {
  if (failure?.type === 'unanswered') return 'the bar did not respond';
  if (failure?.type !== 'refused') return 'the bar did not take it';
  return failure.reason ? `the bar refused it (${failure.reason})` : 'the bar refused it';
}

function sentenceOn(setbacks: Setback[], lead: string): string {
  const labels = setbacks.map(({ label }) => label);
  return labels.length > 0 ? `${lead}: ${listOf(labels, MOST_NAMED)}.` : '';
}

/** The changed fields that the save stored. */
export function savedNames({ fields, texts, result }: SaveAttempt): string[] {
  if (!result.saved) return [];
  return changedNames(fields, texts).filter((name) =>
    result.setbacks.every(({ key, kept }) => kept || key !== fields[name]?.settingKey),
  );
}

function countedTitle(attempt: SaveAttempt): string {
  const changed = changedNames(attempt.fields, attempt.texts).length;
  const saved = savedNames(attempt).length;
  if (saved === changed) return 'Saved on this phone';
  return saved === 0 ? 'Nothing was saved' : `Saved ${saved} of ${changed} changes`;
}

function reminderToSave({ typedMeanwhile }: SaveAttempt, now: EditorNow): SaveSummary | null {
  const labels = changedNames(now.fields, now.texts)
    .filter((name) => typedMeanwhile.includes(name))
    .flatMap((name) => now.fields[name]?.label ?? []);
  if (labels.length === 0) return null;
  return {
    tone: 'pending',
    title: 'Changed during the save',
    text: `Not saved yet: ${listOf(labels, MOST_NAMED)}.`,
  };
}

/**
 * What is still true of the latest save. A setback is over once its field holds other text, or once
 * the bar has taken the value after all.
 */
export function reportSave(attempt: SaveAttempt | null, now: EditorNow): SaveReport {
  if (!attempt) return { summary: null, failures: {} };
  const { result } = attempt;
  if (!result.saved) {
    const text = UNSAVED_BECAUSE[result.cause];
    return { summary: { tone: 'alarm', title: 'Nothing was saved', text }, failures: {} };
  }

  const failures: SaveReport['failures'] = {};
  const standing: Setback[] = [];
  for (const setback of result.setbacks) {
    if (setback.kept && !now.pendingKeys.includes(setback.key)) continue;
    // A new address gives a height another key, so the present fields are searched too.
    const [name = ''] =
      [...Object.entries(attempt.fields), ...Object.entries(now.fields)].find(
        ([, { settingKey }]) => settingKey === setback.key,
      ) ?? [];
    const field = now.fields[name];
    if (field && now.texts[name] !== attempt.texts[name]) continue;
    // A save with a count of its own reaches past this form, so it keeps the settings' own names.
    standing.push(field && !attempt.titleFor ? { ...setback, label: field.label } : setback);
    if (!field) continue;
    failures[name] = setback.kept
      ? `Saved on this phone, but ${causeOf(setback)}.`
      : `Not saved: ${causeOf(setback)}. The saved value is ${field.storedInWords}.`;
  }
  if (standing.length === 0) return { summary: reminderToSave(attempt, now), failures };

  const lost = standing.filter(({ kept }) => !kept);
  const lacking = standing.filter(({ kept }) => kept);
  const summary: SaveSummary = {
    tone: lost.length > 0 ? 'alarm' : 'pending',
    title: attempt.titleFor?.(result.setbacks.length) ?? countedTitle(attempt),
    text: `${sentenceOn(lost, 'Not saved')} ${sentenceOn(lacking, 'Not on the bar yet')}`.trim(),
  };
  return { summary, failures };
}
