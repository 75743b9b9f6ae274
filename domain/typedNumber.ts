import { z } from 'zod';

import { formatRange, type Limit } from './limits';
import { numberWithin } from './schemas';

// Every field is a whole number, so a separator before three digits can only mark thousands.
const WHOLE = /^\+?(\d+|[1-9]\d{0,2}([.,'’ ])\d{3}(\2\d{3})*)$/;
const DECIMAL = /^\+?[\d., ]*[.,]\d+$/;
const NEGATIVE = /^[-−–]\s*[\d.,]/;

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
      // NFKC turns no-break spaces and full-width digits into plain ones.
      const text = typed
        .normalize('NFKC')
        .trim()
        .replace(new RegExp(`(\\d)\\s*${limit.unit}$`, 'i'), '$1');
      if (WHOLE.test(text)) return Number(text.replace(/\D/g, ''));
      context.addIssue(causeOfRefusal(text, limit));
      return z.NEVER;
    })
    .pipe(numberWithin(limit));
}

/** One step up or down. Text that is no valid number, or is at its limit, stays as it is. */
export function stepTyped(typed: string, direction: 1 | -1, limit: Limit): string {
  const { data } = typedNumber(limit).safeParse(typed);
  if (data === undefined) return typed.trim() === '' ? `${limit.min}` : typed;
  const stepped = data + direction * (limit.step ?? 1);
  return stepped < limit.min || stepped > limit.max ? typed : `${stepped}`;
}
