// Why a file cannot be imported, in the user's words.
import type { z } from 'zod';

import { formatNumber } from '../limits';
import { BACKUP_APP, BACKUP_FORMAT, BACKUP_MAX_BARS, BACKUP_MAX_MB } from './format';

export class BackupRefusal extends Error {
  constructor(
    readonly title: string,
    text: string,
  ) {
    super(text);
  }
}

const CHOOSE_A_BACKUP = 'Choose a file that was made with Save backup.';
const SAVE_AGAIN = 'Save the backup again, and send it as an attachment.';
const LONGEST_QUOTE = 40;

function shorten(text: string): string {
  const letters = [...text.slice(0, 4 * LONGEST_QUOTE)];
  return letters.length > LONGEST_QUOTE ? `${letters.slice(0, LONGEST_QUOTE).join('')}…` : text;
}

const barLabel = (index: number, name: unknown) =>
  `bar ${index + 1}${typeof name === 'string' && name.trim() ? `, “${shorten(name)}”` : ''}`;

export const cannotOpen = () =>
  new BackupRefusal(
    'Could not open the file',
    'If it is in a mail or a cloud drive, download it to this phone first.',
  );

export const tooLarge = () =>
  new BackupRefusal(
    'The file is too large',
    `A backup is ${BACKUP_MAX_MB} MB at most. ${CHOOSE_A_BACKUP}`,
  );

export const notABackup = () =>
  new BackupRefusal('This is not a Tasselhand backup', CHOOSE_A_BACKUP);

export const newerFormat = (format: number) =>
  new BackupRefusal(
    'A newer version made this backup',
    `It is in format ${format}, and this version reads format ${BACKUP_FORMAT}. Update Tasselhand, then import it again.`,
  );

export const noBars = () => new BackupRefusal('The backup holds no bars', CHOOSE_A_BACKUP);

export const tooManyBars = (count: number) =>
  new BackupRefusal(
    'The backup holds too many bars',
    `It has ${formatNumber(count)} bars, and a backup can have ${BACKUP_MAX_BARS} at most.`,
  );

/** The closing mark is optional, since the text may end inside a string. */
const JSON_STRING = /"[^"\\\n]*(?:\\.[^"\\\n]*){0,200}"?/g;
const JSON_NAME = /"name"\s*:\s*"((?:[^"\\\n]|\\.){0,200})"/g;
const JSON_FIELD = /"(\w{1,40})"\s*:/g;

/** For text that is not JSON. */
export function unparsable(text: string): BackupRefusal {
  if (text.trim() === '') return new BackupRefusal('The file is empty', SAVE_AGAIN);
  if (text.includes([...BACKUP_APP].join('\0'))) {
    return new BackupRefusal(
      'The backup is in another encoding',
      'An editor has saved it as UTF-16. Save it as UTF-8, then import it again.',
    );
  }
  if (!text.includes(`"${BACKUP_APP}"`)) return notABackup();

  const structure = text.replace(JSON_STRING, '');
  if (structure.split('{').length <= structure.split('}').length) {
    return new BackupRefusal(
      'The backup is damaged',
      `It has stray text, or a comma, bracket or quotation mark is out of place. ${SAVE_AGAIN}`,
    );
  }
  const names = [...text.matchAll(JSON_NAME)];
  const lastField = [...text.slice(-1000).matchAll(JSON_FIELD)].at(-1)?.[1] ?? 'name';
  const place =
    names.length > 0
      ? `in ${barLabel(names.length - 1, names.at(-1)?.[1])}, at “${lastField}”`
      : 'before the first bar';
  return new BackupRefusal('The backup is cut off', `It ends ${place}. ${SAVE_AGAIN}`);
}

const KINDS: Record<string, string> = {
  string: 'text in quotation marks',
  number: 'a whole number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list in square brackets',
};

/** Words for the rules that have none of their own, since no editor can break them. */
export const plainRule: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'invalid_value') return `It must be ${issue.values.join(' or ')}`;
  if (issue.code === 'unrecognized_keys') return `“${shorten(issue.keys.join())}” is not known`;
  if (issue.code !== 'invalid_type') return 'That is out of range';
  return `It must be ${KINDS[issue.expected] ?? 'a group of fields in braces'}`;
};

const valueAt = (data: unknown, path: PropertyKey[]): unknown =>
  path.reduce((value, step) => (value as Record<PropertyKey, unknown> | null)?.[step], data);

function describe(value: unknown): string {
  if (typeof value === 'string') return `the text “${shorten(value)}”`;
  return typeof value === 'object' && value !== null ? 'wrong' : String(value);
}

function wrongValue(place: string, path: PropertyKey[], value: unknown, rule: string) {
  const names = path.filter((step) => typeof step === 'string');
  const field = names.length > 0 ? `“${names.join('.')}”` : 'the entry';
  const finding = value === undefined ? 'missing' : `${describe(value)}. ${rule}`;
  return new BackupRefusal('The backup has a wrong value', `${place}, ${field} is ${finding}.`);
}

export const wrongHeading = (file: unknown, { path, message }: z.core.$ZodIssue) =>
  wrongValue('At the top of the file', path, valueAt(file, path), message);

/** For the bar at `index` of the file. */
export function wrongBar(bar: unknown, index: number, issue: z.core.$ZodIssue) {
  // The fields of the stored `bar` record stand at the top of a file's entry.
  const path = issue.path[0] === 'bar' ? issue.path.slice(1) : issue.path;
  const place = `In ${barLabel(index, valueAt(bar, ['name']))}`;
  const value = valueAt(bar, path);
  const [group, moduleIndex, ...inModule] = path;
  return group === 'modules' && typeof moduleIndex === 'number'
    ? wrongValue(`${place}, module ${moduleIndex + 1}`, inModule, value, issue.message)
    : wrongValue(place, path, value, issue.message);
}
