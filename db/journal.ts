import { z } from 'zod';

import { type DeadlineWriter, WriteRefused } from './deadlineWriter';
import { decodeRecord, encodeRecord, KEY_PREFIX } from './records';

/** Null stands for a key that does not exist. */
export type Entry = [key: string, value: string | null];

const entriesSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

const JOURNAL_KEY = new RegExp(`^${KEY_PREFIX}journal(?:-(\\d+))?$`);
const keyOfCopy = (copy: number) => `${KEY_PREFIX}journal${copy === 0 ? '' : `-${copy}`}`;

export const isJournalKey = (key: string) => JOURNAL_KEY.test(key);

/**
 * One stored list of entries, replaced as a whole. While a write to it hangs, the next one goes
 * to a copy with a higher number. Only the highest copy counts, so the late write does no harm.
 */
export class Journal {
  /** Storage may hold the latest write or an earlier one. */
  isInDoubt = false;
  /** The numbers of the copies that may be in storage, lowest first. */
  private copies: number[] = [];
  private isRemoving = false;
  private latestWrite = 0;

  constructor(private readonly writer: DeadlineWriter) {}

  /** Finds the journal among all that is stored, and returns the entries that are in force. */
  open(stored: ReadonlyMap<string, string | null>): Entry[] {
    this.copies = [...stored.keys()]
      .filter(isJournalKey)
      .map((key) => Number(JOURNAL_KEY.exec(key)?.[1] ?? 0))
      .sort((a, b) => a - b);
    const record = decodeRecord(stored.get(keyOfCopy(this.copies.at(-1) ?? 0)));
    const entries = entriesSchema.safeParse(record?.data).data ?? [];
    // From format 2 on, removing a key also voids its entry, since a full phone can only remove.
    return record?.format === 1 ? entries : entries.filter(([key]) => stored.has(key));
  }

  /** An empty journal is removed, unless an earlier write could still bring it back. */
  async write(entries: Entry[]): Promise<void> {
    const thisWrite = ++this.latestWrite;
    const wasInDoubt = this.isInDoubt;
    this.isInDoubt = true;
    try {
      const canRemove = entries.length === 0 && !this.copies.some((copy) => this.isBusy(copy));
      if (canRemove) await this.remove();
      else await this.writer.write(keyOfCopy(this.claimCopy()), encodeRecord(entries));
      if (thisWrite === this.latestWrite) this.isInDoubt = false;
    } catch (error) {
      const changedNothing = error instanceof WriteRefused;
      if (changedNothing && thisWrite === this.latestWrite) this.isInDoubt = wasInDoubt;
      throw error;
    }
  }

  private isBusy(copy: number): boolean {
    return this.isRemoving || this.writer.isBusy(keyOfCopy(copy));
  }

  private claimCopy(): number {
    const highest = this.copies.at(-1);
    if (highest !== undefined && !this.isBusy(highest)) return highest;
    const next = (highest ?? -1) + 1;
    this.copies.push(next);
    return next;
  }

  /** The copy that counts goes last. */
  private async remove(): Promise<void> {
    this.isRemoving = true;
    try {
      for (const copy of [...this.copies]) {
        await this.writer.write(keyOfCopy(copy), null);
        this.copies.shift();
      }
    } finally {
      this.isRemoving = false;
    }
  }
}
