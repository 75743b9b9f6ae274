// Reads a backup file in two steps, so that a long one can show its progress. Each step throws a
// `BackupRefusal` if the file cannot be imported.
import { z } from 'zod';

import { LIMITS } from '../limits';
import { fromPortableBar, type PortableBar, portableBarSchema } from '../portableBar';
import { barConfigSchema } from '../schemas';
import { BACKUP_APP, BACKUP_FORMAT, BACKUP_MAX_BARS } from './format';
import * as refusals from './refusals';

const lookalikeSchema = z.union([
  z.object({ app: z.literal(BACKUP_APP) }),
  z.object({ savedAt: z.string(), bars: z.array(z.unknown()) }),
]);

const fileSchema = z.object({
  app: z.literal(BACKUP_APP),
  format: z.int().positive(),
  // The date is only shown, so a wrong one does not cost the user their bars.
  savedAt: z.iso.datetime({ offset: true }).nullable().catch(null),
  bars: z.array(z.unknown()).catch([]),
});

type Refuse = (issue: z.core.$ZodIssue) => refusals.BackupRefusal;

function check<Valid>(schema: z.ZodType<Valid>, data: unknown, refuse: Refuse): Valid {
  const result = schema.safeParse(data, { error: refusals.plainRule });
  if (result.success) return result.data;
  const [firstIssue] = result.error.issues;
  throw firstIssue ? refuse(firstIssue) : result.error;
}

/** A name or label is one line of plain text, as it would be if it were typed. */
const asTyped = (_field: string, value: unknown) =>
  typeof value === 'string' ? value.replace(/[\p{Cc}\u00a0]+/gu, ' ') : value;

function parseJson(text: string): unknown {
  // Trimming also drops a byte-order mark, and the no-break spaces that mail indents with.
  const lines = text.split(/[\r\n]+/).map((line) => line.trim());
  try {
    return JSON.parse(lines.join('\n'), asTyped);
  } catch {
    throw refusals.unparsable(text);
  }
}

/** The file's date, and its bars, which `readBackupBar` has yet to check. */
export function openBackup(text: string): { savedAt: string | null; bars: unknown[] } {
  const json = parseJson(text);
  if (!lookalikeSchema.safeParse(json).success) throw refusals.notABackup();
  const file = check(fileSchema, json, (issue) => refusals.wrongHeading(json, issue));
  if (file.format > BACKUP_FORMAT) throw refusals.newerFormat(file.format);
  if (file.bars.length === 0) throw refusals.noBars();
  if (file.bars.length > BACKUP_MAX_BARS) throw refusals.tooManyBars(file.bars.length);
  return file;
}

const MOST_MODULES = LIMITS.moduleCount.max;

/** Counts the modules first, so that a huge list is refused before each entry is checked. */
const entrySchema = z
  .looseObject({
    modules: z.array(z.unknown()).max(MOST_MODULES, `A bar has ${MOST_MODULES} modules at most`),
  })
  .transform((entry): unknown => entry)
  .pipe(portableBarSchema);

export function readBackupBar(entry: unknown, index: number): PortableBar {
  const refuse: Refuse = (issue) => refusals.wrongBar(entry, index, issue);
  const bar = check(entrySchema, entry, refuse);
  // The rules between fields belong to a stored bar, so they are checked on a trial one.
  let lastId = 0;
  const trial = fromPortableBar(bar, () => `${++lastId}`, new Date(0).toISOString());
  check(barConfigSchema, trial, refuse);
  return bar;
}
