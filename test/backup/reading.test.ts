import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { openBackup, readBackupBar } from '@/domain/backup/read';
import { BackupRefusal } from '@/domain/backup/refusals';

import { barWith, tunedBar } from '../support/sampleConfigs';
import { backupApp, essenceOf } from './backupApp';

// Users keep files like this one. Every later release must import it, so never edit it.
const fixture = readFileSync('test/backup/format1.json', 'utf8');

function edited(change: (file) => unknown) {
  const file = JSON.parse(fixture);
  change(file);
  return JSON.stringify(file);
}

const sortKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;

test.each([
  ['as it was saved', fixture],
  ['with a byte-order mark', `\ufeff${fixture}`],
  ['with CRLF and blank lines', `\r\n${fixture.replaceAll('\n', ' \r\n\r\n')}`],
  ['with CR alone', fixture.replaceAll('\n', '\r')],
  ['indented with no-break spaces', fixture.replaceAll('  ', '\u00a0 ')],
  ['on one line', edited(() => {})],
  ['with tabs and sorted fields', JSON.stringify(JSON.parse(fixture), sortKeys, '\t')],
  ['with a pairing typed in', edited(({ bars }) => (bars[0].deviceId = 'not a MAC'))],
  ['with a line break in a name', edited(({ bars }) => (bars[1].name = 'South\r\nbar\0'))],
  ['with no date', edited((file) => delete file.savedAt)],
])('a backup of format 1 imports whole, %s', async (_name, text) => {
  const app = await backupApp();
  await app.pick(text);
  await app.add();
  const originals = [tunedBar(), barWith([4, 2], 'south', 'South bar')];
  expect(app.configs().map(essenceOf)).toEqual(originals.map(essenceOf));
  expect(app.configs().map(({ bar }) => bar.deviceId)).toEqual([null, null]);
});

const south = (change: (bar) => unknown) => edited(({ bars }) => change(bars[1]));
const IN_SOUTH = 'In bar 2, “South bar”,';

test.each([
  ['The file is empty', ' \n'],
  ['not a Tasselhand backup', '%PDF-1.7 {'],
  ['not a Tasselhand backup', '{"name":"tasselhand","bars":[]}'],
  ['not a Tasselhand backup', 'null'],
  ['Save it as UTF-8', Buffer.from(`\ufeff${fixture}`, 'utf16le').toString()],
  ['comma, bracket or quotation mark', fixture.replace('1435,', '1435')],
  ['ends in bar 2, “South bar”, at “tearHeightMm”', fixture.slice(0, fixture.indexOf('1100') + 2)],
  ['ends before the first bar', fixture.slice(0, 40)],
  ['format 2, and this version reads format 1', edited((file) => (file.format = 2))],
  ['At the top of the file, “format” is the text “1”', edited((file) => (file.format = '1'))],
  ['At the top of the file, “app” is missing', edited((file) => delete file.app)],
  ['holds no bars', edited((file) => (file.bars = []))],
  ['501 bars, and a backup can have 500', edited((file) => (file.bars = Array(501).fill(0)))],
  ['In bar 2, the entry is null', edited(({ bars }) => (bars[1] = null))],
  ['In bar 2, “name” is the text “ ”. Give the bar a name.', south((bar) => (bar.name = ' '))],
  [
    `${IN_SOUTH} “cutHeightMm” is 100. Cutting height must be 600–2,200 mm.`,
    south((bar) => (bar.cutHeightMm = 100)),
  ],
  [
    `${IN_SOUTH} “tearHeightMm” is 1010. Tearing height must be at least 20 mm above`,
    south((bar) => (bar.tearHeightMm = 1010)),
  ],
  [
    `${IN_SOUTH} module 2, “initialHeightTireMm” is 302. Tire height goes in steps of 5 mm.`,
    south((bar) => (bar.modules[1].initialHeightTireMm = 302)),
  ],
  [
    `${IN_SOUTH} module 2, “address” is 4. Two modules cannot share an address.`,
    south((bar) => (bar.modules[1].address = 4)),
  ],
  [
    `${IN_SOUTH} module 1, “enabled” is the text “false”. It must be true or false.`,
    south((bar) => (bar.modules[0].enabled = 'false')),
  ],
  [
    `${IN_SOUTH} “mode” is the text “saw”. It must be tire or knife.`,
    south((bar) => (bar.mode = 'saw')),
  ],
  [`${IN_SOUTH} “timings.foldStepMs” is missing.`, south((bar) => delete bar.timings.foldStepMs)],
  [`${IN_SOUTH} “profiles.fast” is missing.`, south((bar) => delete bar.profiles.fast)],
  [`${IN_SOUTH} “assignments.fold” is 3.`, south((bar) => (bar.assignments.fold = 3))],
  [`${IN_SOUTH} “moduleCount” is 2.`, south((bar) => bar.modules.pop())],
  [`${IN_SOUTH} module 1, “position” is 2.`, south((bar) => bar.modules.reverse())],
  ['A bar has 24 modules at most', south((bar) => (bar.modules = Array(50_000).fill({})))],
  ['“pattern.blocks” is 0.', edited(({ bars }) => (bars[0].pattern.blocks[1] = 0))],
])('a wrong file changes nothing, and says: %s', async (words, text) => {
  const app = await backupApp();
  const step = await app.pick(text);
  expect(step.name === 'refused' && `${step.title}. ${step.text}`).toContain(words);
  expect([await app.add(), app.storage.writes]).toEqual([false, 0]);
});

test('a file over 5 MB is refused unread, and also if its size was not reported', async () => {
  const app = await backupApp();
  const tooLarge = { title: 'The file is too large' };
  expect(await app.pick(fixture, { size: 5 * 2 ** 20 + 1 })).toMatchObject(tooLarge);
  expect(app.files.reads).toBe(0);
  expect(await app.pick(fixture + ' '.repeat(5 * 2 ** 20), { size: 0 })).toMatchObject(tooLarge);
});

test('a backup that is cut anywhere after its first field is called cut off', () => {
  for (let length = fixture.indexOf(','); length < fixture.trimEnd().length; length += 3) {
    expect(() => openBackup(fixture.slice(0, length))).toThrow(/^It ends /);
  }
});

test('any value in any field is either read or refused by its bar and field', () => {
  const bar = JSON.parse(fixture).bars[0];
  const pathsIn = (value): string[][] =>
    Object.entries(value instanceof Object ? value : {}).flatMap(([key, inner]) => [
      [key],
      ...pathsIn(inner).map((path) => [key, ...path]),
    ]);
  fc.assert(
    fc.property(fc.constantFrom(...pathsIn(bar)), fc.jsonValue({ maxDepth: 1 }), (path, value) => {
      const entry = JSON.parse(JSON.stringify(bar));
      path.slice(0, -1).reduce((inner, key) => inner[key], entry)[path.at(-1)!] = value;
      try {
        readBackupBar(entry, 0);
      } catch (error) {
        expect(error).toBeInstanceOf(BackupRefusal);
        expect((error as Error).message).toMatch(
          /^In bar 1, .*(“[\w.]+”|module \d, the entry) is /,
        );
        expect((error as Error).message).not.toMatch(/undefined|Invalid|\[object/);
      }
    }),
    { seed: 2027, numRuns: 600 },
  );
});
