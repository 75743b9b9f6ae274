import { z } from 'zod';

import type { KeyValueStore } from './keyValueStore';
import { decodeRecord, encodeRecord, KEY_PREFIX } from './records';

const JOURNAL_KEY = `${KEY_PREFIX}journal`;

/** Null removes the key. */
type Entry = [key: string, value: string | null];
const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

/**
 * Makes a change to several keys all or nothing. The journal holds the old values while they are
 * overwritten: its removal commits the change, and while it exists they are the truth.
 */
export class JournaledStore {
  /** The committed values. */
  readonly values = new Map<string, string>();
  private unfinished: Entry[] | null = null;

  constructor(private readonly store: KeyValueStore) {}

  /** Writes nothing, so that a phone with no room left still opens its bars. */
  async load(): Promise<void> {
    const keys = (await this.store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const stored = new Map(await this.store.multiGet(keys));
    const journal = decodeRecord(stored.get(JOURNAL_KEY));
    stored.delete(JOURNAL_KEY);
    this.unfinished = journalSchema.safeParse(journal?.data).data ?? null;
    this.values.clear();
    this.remember([...stored, ...(this.unfinished ?? [])]);
  }

  /** One call at a time. If it rejects, every key keeps its committed value. */
  async change(entries: Entry[]): Promise<void> {
    const changed = entries.filter(([key, value]) => value !== (this.values.get(key) ?? null));
    if (this.unfinished) await this.commit(this.unfinished, true);
    await this.commit(changed, changed.length > 1);
  }

  /** A write that reports a failure may still have landed, so whatever fails is undone later. */
  private async commit(entries: Entry[], journaled: boolean): Promise<void> {
    this.unfinished = entries.map(([key]) => [key, this.values.get(key) ?? null]);
    await this.write(
      journaled
        ? [[JOURNAL_KEY, encodeRecord(this.unfinished)], ...entries, [JOURNAL_KEY, null]]
        : entries,
    );
    this.unfinished = null;
    this.remember(entries);
  }

  private async write(entries: Entry[]): Promise<void> {
    for (const [key, value] of entries) {
      await (value === null ? this.store.removeItem(key) : this.store.setItem(key, value));
    }
  }

  private remember(entries: Entry[]): void {
    for (const [key, value] of entries) {
      if (value === null) this.values.delete(key);
      else this.values.set(key, value);
    }
  }
}
