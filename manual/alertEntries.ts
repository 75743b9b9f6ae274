// The manual's entry for each alert and status, made from the catalogue.
import { STATUS_EXPLANATIONS } from '@/alerts/calmStatus';
import { ALERT_CODES, type AlertCode, CATALOGUE, type Notice, noticesOf } from '@/alerts/catalogue';
import type { Entry, Explanation } from '@/alerts/entry';

import { EXAMPLE_SITUATIONS } from './exampleSituations';
import type { Tone } from './markup';

const unique = (texts: string[]) => [...new Set(texts)];

const sharingEntryWith = (code: AlertCode) =>
  ALERT_CODES.filter((other) => CATALOGUE[other].manual === CATALOGUE[code].manual);

/** Undefined for anything but the code of an alert, so that no text from a link reaches the page. */
export function entryIdOf(text: string | undefined): string | undefined {
  const code = ALERT_CODES.find((each) => each === text);
  return code && `entry-${sharingEntryWith(code)[0]}`;
}

function soundOf(entries: Entry[]): string | undefined {
  if (entries.every(({ alarm }) => alarm === 'always')) return 'the alarm.';
  if (entries.some(({ alarm }) => alarm)) return 'the alarm, while the bar may be running.';
  return entries.some(({ kind }) => kind) ? 'one short cue.' : undefined;
}

type Shown = Explanation & {
  id: string;
  tone: Tone;
  titles: string[];
  /** Not shown, but the search finds the entry by them. */
  foundBy?: string[];
};

const line = (label: string, text: string | undefined) =>
  text === undefined ? '' : `<p><b>${label}</b> ${text}</p>`;

function entryPanel({ id, tone, titles, foundBy = [], ...explanation }: Shown): string {
  const { alsoShownAs = [], meaning, whatToDo, endsWhen, sound } = explanation;
  const [heading, ...others] = unique([...titles, ...alsoShownAs]);
  const quoted = others.map((title) => `“${title}”`).join(', ');
  return `
    <article class="panel ${tone}" id="entry-${id}">
      <h3 tabindex="-1" data-titles="${others.join('|')}" data-advice="${unique(foundBy).join('|')}">${heading}</h3>
      ${quoted && `<p class="also">Also ${quoted}</p>`}
      ${/\d/.test(heading ?? '') ? '<p class="also">The numbers here are examples.</p>' : ''}
      <p>${meaning}</p>
      ${line('What to do:', whatToDo)} ${line('Ends when', endsWhen)} ${line('Sound:', sound)}
    </article>`;
}

function alertEntry(code: AlertCode, examples: Notice[]): string {
  const codes = sharingEntryWith(code);
  const shown = examples.filter((notice) => codes.includes(notice.code));
  return entryPanel({
    id: code,
    tone: CATALOGUE[code].tone,
    titles: shown.map(({ title }) => title),
    foundBy: shown.map(({ advice }) => advice),
    sound: soundOf(codes.map((each) => CATALOGUE[each])),
    ...CATALOGUE[code].manual,
  });
}

export function alertEntries(): string {
  const examples = EXAMPLE_SITUATIONS.flatMap(noticesOf);
  return ALERT_CODES.filter((code) => sharingEntryWith(code)[0] === code)
    .map((code) => alertEntry(code, examples))
    .join('');
}

export const statusEntries = (): string =>
  Object.entries(STATUS_EXPLANATIONS)
    .map(([id, explanation]) => entryPanel({ id, tone: 'plain', ...explanation }))
    .join('');
