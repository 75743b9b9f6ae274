// What an editor knows about one of its fields. An input holds text, whatever it stands for.
import type { z } from 'zod';

import { formatAmount, type Limit } from './limits';
import { firstProblem } from './schemas';
import { spelledNumber, typedNumber } from './typedNumber';

type Reading<Value> = { value: Value } | { problem: string };

export type FormField<Value = unknown> = {
  label: string;
  /** What is stored now. Changes are measured from it. */
  stored: Value;
  storedText: string;
  /** As a sentence would give it: "150 ms", "Module 3". */
  storedInWords: string;
  /** The setting that carries this value to the bar, if one does at present. */
  settingKey?: string;
  /** Whether the text stands for anything but the stored value. */
  differs(text: string): boolean;
  read(text: string): Reading<Value>;
};

export type NumberFormField = FormField<number> & { limit: Limit };
export type ChoiceFormField<Value extends string = string> = FormField<Value> & {
  options: { value: Value; label: string }[];
};

export type FormFields = Record<string, FormField>;
export type ValuesOf<Fields extends FormFields> = {
  [Name in keyof Fields]: Fields[Name]['stored'];
};
/** What each input holds, by the field's name. */
export type Texts = Record<string, string>;

function readWith<Value>(rule: z.ZodType<Value, string>, text: string): Reading<Value> {
  const result = rule.safeParse(text);
  return result.success ? { value: result.data } : { problem: firstProblem(result.error) };
}

export const numberField = (
  limit: Limit,
  stored: number,
  settingKey?: string,
): NumberFormField => ({
  label: limit.label,
  limit,
  stored,
  storedText: `${stored}`,
  storedInWords: formatAmount(stored, limit.unit),
  settingKey,
  differs: (text) => spelledNumber(text, limit) !== stored,
  read: (text) => readWith(typedNumber(limit), text),
});

export const textField = (
  label: string,
  stored: string,
  rule: z.ZodType<string, string>,
): FormField<string> => ({
  label,
  stored,
  storedText: stored,
  storedInWords: `“${stored}”`,
  differs: (text) => text !== stored && rule.safeParse(text).data !== stored,
  read: (text) => readWith(rule, text),
});

export const choiceField = <Value extends string>(
  label: string,
  stored: Value,
  options: ChoiceFormField<Value>['options'],
  settingKey?: string,
): ChoiceFormField<Value> => ({
  label,
  options,
  stored,
  storedText: stored,
  storedInWords: options.find(({ value }) => value === stored)?.label ?? stored,
  settingKey,
  differs: (text) => text !== stored,
  read: (text) => options.find(({ value }) => value === text) ?? { problem: 'Choose one' },
});

export const storedTexts = (fields: FormFields): Texts =>
  Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.storedText]));

/** The names of the fields whose text is not what is stored. */
export const changedNames = (fields: FormFields, texts: Texts): string[] =>
  Object.entries(fields).flatMap(([name, field]) => (field.differs(texts[name] ?? '') ? name : []));

/** Judges only what is changed or empty, so that a stored value never stands in the way of a save. */
export function readForm<Fields extends FormFields>(fields: Fields, texts: Texts) {
  const values: Record<string, unknown> = {};
  const problems: Record<string, string> = {};
  for (const [name, field] of Object.entries(fields)) {
    const text = texts[name] ?? '';
    const reading = text === '' || field.differs(text) ? field.read(text) : { value: field.stored };
    if ('problem' in reading) problems[name] = reading.problem;
    else values[name] = reading.value;
  }
  return { values: values as ValuesOf<Fields>, problems };
}
