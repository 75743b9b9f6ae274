import { z } from 'zod';

import { formatRange, type Limit } from './limits';
import { numberWithin } from './schemas';

// Every field is a whole number, so a separator before three digits can only mark thousands.
// U+066C and U+066B are the Arabic thousands and decimal separators.
const WHOLE = /^\+?(\d+|[1-9]\d{0,2}([.,'’ \u066c])\d{3}(\2\d{3})*)$/;
const DECIMAL = /^\+?([\d., ]*)[.,\u066b](\d+)$/;
const NEGATIVE = /^[-−–]\s*[\d.,]/;
const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits together, in the order 0 to 9. */
function plainDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return `${(code - first) % 10}`;
}

/** The text in plain digits, without invisible marks and without the field's unit. */
const cleaned = (typed: string, { unit }: Limit): string =>
  typed
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, plainDigit)
    // NFKC makes spaces and signs plain. It must skip numerals, or "10²" would become 102.
    .replace(/\P{N}+/gu, (signs) => signs.normalize('NFKC'))
    .trim()
    .replace(new RegExp(`(\\d)\\s*${unit}$`, 'i'), '$1');

const digitsOf = (text: string) => text.replace(/\D/g, '');

function causeOfRefusal(text: string, limit: Limit): string {
  if (text === '') return `${limit.label} is empty: enter ${formatRange(limit)}`;
  if (NEGATIVE.test(text)) return `${limit.label} cannot be negative`;
  if (DECIMAL.test(text)) return `${limit.label} must be a whole number`;
  return `${limit.label} takes digits only${limit.unit && `, in ${limit.unit}`}`;
}

/** Reads a whole number as people type it. Nothing is rounded, clamped or taken as 0. */
export function typedNumber(limit: Limit) {
  return z
    .string()
    .transform((typed, context) => {
      const text = cleaned(typed, limit);
      if (WHOLE.test(text)) return Number(digitsOf(text));
      context.addIssue(causeOfRefusal(text, limit));
      return z.NEVER;
    })
    .pipe(numberWithin(limit));
}

/** The number that the text spells, even one that the field would refuse. Null if it spells none. */
export function spelledNumber(typed: string, limit: Limit): number | null {
  const text = cleaned(typed, limit);
  if (WHOLE.test(text)) return Number(digitsOf(text));
  if (NEGATIVE.test(text)) return -Infinity;
  const [, whole = '', fraction] = DECIMAL.exec(text) ?? [];
  return fraction === undefined ? null : Number(`${digitsOf(whole)}.${fraction}`);
}

/** The next allowed value above or below the text, or from `fallback` if the text is no number. */
export function stepTyped(
  typed: string,
  direction: 1 | -1,
  limit: Limit,
  fallback: number,
): string {
  const { min, max, step = 1 } = limit;
  const steps = (spelledNumber(typed, limit) ?? fallback) / step;
  const next = step * (direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1);
  return `${Math.min(max, Math.max(min, next))}`;
}
