import { runInNewContext } from 'node:vm';

import { calmWords } from '@/alerts/calmStatus';
import { ALERT_CODES, CATALOGUE, noticesOf } from '@/alerts/catalogue';
import { colors } from '@/components/ui/palette';
import { FOLD_STATES, FOLDING_TYPES } from '@/domain/choices';
import { LINK_MS } from '@/domain/linkTimings';
import { UNKNOWN_POWER } from '@/link/events';
import { manualHtml } from '@/manual';
import { entryIdOf } from '@/manual/alertEntries';
import { EXAMPLE_SITUATIONS } from '@/manual/exampleSituations';
import { rankingScript } from '@/manual/rankingScript';

const html = manualHtml(colors);

/** Cuts the page into sections, as its own script does with the DOM. */
function readSections() {
  const chapters = html.slice(html.indexOf('<section'), html.lastIndexOf('</section>'));
  const passage = /(?:id="(entry-\w+)">\s*)?<(h2|h3|p|li|dt|dd|figcaption)\b([^>]*)>(.*?)<\/\2>/gs;
  const found = [];
  for (const [, id, tag, attributes, content] of chapters.matchAll(passage)) {
    const text = content.replace(/<[^>]*>/g, '').replace(/&nbsp;|\s+/g, ' ');
    const listed = (name) => new RegExp(`data-${name}="([^"]+)"`).exec(attributes)?.[1].split('|');
    if (tag.startsWith('h')) {
      const titles = [text, ...(listed('titles') ?? [])];
      found.push({ id, titles, advice: listed('advice') ?? [], passages: [] });
    }
    found.at(-1).passages.push(text);
  }
  return found;
}

const sections = readSections();
const { indexSection, rankSections } = runInNewContext(
  `((Math, Set) => { ${rankingScript}; return { indexSection, rankSections }; })(Math, Set)`,
);
const index = sections.map(indexSection);
const search = (query) => [...rankSections(index, query)].map(({ section }) => sections[section]);
const entryOf = (code) => sections.find(({ id }) => id === entryIdOf(code));

const notices = [
  ...new Map(
    EXAMPLE_SITUATIONS.flatMap(noticesOf).map((each) => [
      each.code + each.title + each.advice,
      each,
    ]),
  ).values(),
];
const renumbered = (text) => text.replace(/\d+/g, (number) => `${Number(number) + 13}`);

describe.each(ALERT_CODES)('%s', (code) => {
  const shown = notices.filter((notice) => notice.code === code);

  test('has an entry that says what ends it', () => {
    expect(entryOf(code).titles).toEqual(expect.arrayContaining([shown[0].title]));
    expect(entryOf(code).passages).toContainEqual(expect.stringMatching(/^Ends when \w/));
    if (CATALOGUE[code].kind)
      expect(entryOf(code).passages).toContainEqual(expect.stringMatching(/^What to do: \w/));
  });

  test('is found first by each of its wordings, with any module numbers', () => {
    for (const { title, advice } of shown) {
      for (const text of [title, `${title}. ${advice}`].map(renumbered))
        expect([text, search(text)[0]?.id]).toEqual([text, entryIdOf(code)]);
      // Two alerts may give the same advice.
      expect(search(renumbered(advice)).slice(0, 2)).toContain(entryOf(code));
    }
  });
});

test('every calm status finds the entry of each of its parts', () => {
  const powers = [
    ...['on', 'off', 'unknown'].map((confirmed) => ({ confirmed })),
    ...['on', 'off'].map((requested) => ({ requested })),
  ];
  const shown = powers.flatMap((power) =>
    FOLDING_TYPES.flatMap((foldingType) =>
      FOLD_STATES.map((foldState) =>
        calmWords({
          power: { ...UNKNOWN_POWER, ...power },
          foldingType,
          foldState,
          modules: { listed: 12, enabled: 9, reporting: 11 },
        }),
      ),
    ),
  );
  for (const title of new Set(shown.map((words) => words.title))) {
    const parts = title.split(' · ');
    for (const part of parts) expect(search(part)[0].titles).toContain(part);
    expect([title, parts.some((part) => search(title)[0].titles.includes(part))]).toEqual([
      title,
      true,
    ]);
  }
  for (const advice of new Set(shown.map((words) => words.advice)))
    expect(['entry-running', 'entry-manualFolding']).toContain(search(advice)[0].id);
});

test.each([
  ['Module 5 is missing', 'Module 2 is missing'],
  ['Modules 2 and 3 are missing', 'Module 2 is missing'],
  ['Modules 12, 13 and 14 are missing', 'Module 2 is missing'],
  ['missing module', 'Module 2 is missing'],
  ['MISSING MODULES', 'Module 2 is missing'],
  ['module 17 miss', 'Module 2 is missing'],
  ['lost link', 'Link lost'],
  ['why is the link lost?', 'Link lost'],
  ['Checking the link', 'Checking the link…'],
  ['unknown wing', 'Wings unknown'],
  ['other address', 'The bar reports other addresses'],
  ['heights cutting', 'Cutting height'],
  ['Ascent delay: forks are blocked. Try again.', 'Bar did not respond'],
  ['Never answered: responsiveness, operating times and fork heights', 'Sync incomplete'],
  ['Not set: Module 3 height, Module 4 height and Cutting height', 'Sync incomplete'],
  ['dismiss', 'Dismiss'],
])('“%s” finds “%s” first', (query, heading) => {
  expect(search(query)[0]?.titles[0]).toBe(heading);
});

test.each(['2000', '2,000', '2.000', '2 000', '2000ms'])('%s finds 2,000', (query) => {
  expect(search(query)[0].passages).toContain('2,000 ms');
});

test.each(['20000', 'combine harvester', '.*', '   '])('“%s” finds nothing', (query) => {
  expect(search(query)).toEqual([]);
});

test('the entries quote the link’s own timings', () => {
  const textOf = (code) => entryOf(code).passages.join(' ');
  expect(textOf('linkLost')).toContain(`every ${LINK_MS.retryLostEvery / 1000} s`);
  expect(textOf('foldTimeout')).toContain(`within ${LINK_MS.foldReportWithin / 1000} s`);
  expect(textOf('moduleMissing')).toContain('silent for 3 s');
});

test('a link cannot put its own text into the page', () => {
  expect(manualHtml(colors, '"><script>alert(1)</script>')).toBe(html);
});
