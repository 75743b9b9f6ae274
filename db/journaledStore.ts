import { DeadlineWriter, type Timers } from './deadlineWriter';
import { type Entry, isJournalKey, Journal } from './journal';
import type { KeyValueStore } from './keyValueStore';
import { KEY_PREFIX } from './records';

/** Tidying waits for a pause, so that a run of taps has storage to itself. */
export const TIDY_AFTER_MS = 750;

/** It is awaited, so that it can give the screen time to draw. */
export type OnProgress = (fractionDone: number) => Promise<void>;

/**
 * Changes several keys, all or nothing, in one write. That write puts the new values into the
 * journal, which is read in place of the keys that it lists. Tidying later copies each value to
 * its own key and removes the journal. See docs/storage.md.
 */
export class JournaledStore {
  /** The committed values. */
  readonly values = new Map<string, string>();
  /** Keys that may not hold their committed value yet. The journal lists every one of them. */
  private readonly untidyKeys = new Set<string>();
  /** Untidy keys that may not exist in storage, where a journal entry would not count. */
  private readonly missingKeys = new Set<string>();
  private readonly writer: DeadlineWriter;
  private readonly journal: Journal;
  private changesUnderWay = 0;
  private hasLastChangeSucceeded = true;
  private lastCommit = Promise.resolve();
  private lastTidying = Promise.resolve();
  private cancelPause: (() => void) | null = null;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly timers: Timers,
  ) {
    this.writer = new DeadlineWriter(storage, timers, () => void this.tidy());
    this.journal = new Journal(this.writer);
  }

  /** Writes nothing, so that a phone with no room left still opens its bars. */
  async load(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const stored = new Map(await this.storage.multiGet(keys));
    this.values.clear();
    this.untidyKeys.clear();
    for (const [key, value] of stored) {
      if (value !== null && !isJournalKey(key)) this.values.set(key, value);
    }
    const journaled = this.journal.open(stored);
    this.accept(journaled);
    for (const [key, value] of journaled) {
      if (value !== null && !stored.has(key)) this.missingKeys.add(key);
    }
  }

  /** If it rejects, every key keeps its committed value. */
  async change(entries: Entry[], onProgress?: OnProgress): Promise<void> {
    const changed = entries.filter(([key, value]) => value !== this.committed(key));
    // Success tells the user that storage works again, so after a failure it takes a real write.
    const toWrite = changed.length > 0 || this.hasLastChangeSucceeded ? changed : entries;
    if (toWrite.length === 0) return;

    const added = toWrite.filter(([key]) => !this.values.has(key));
    const existing = toWrite.filter(([key]) => this.values.has(key));
    this.hasLastChangeSucceeded = false;
    await this.withTidyingPaused(async () => {
      for (const key of this.missingKeys) await this.tidyKey(key);
      if (added.length > 0) await this.writeHidden(added, onProgress);
      await this.commit(existing, added);
    });
    this.hasLastChangeSucceeded = true;
  }

  /** Removes one key without the journal, which works when there is no room to write. */
  erase(key: string): Promise<void> {
    return this.withTidyingPaused(async () => {
      this.untidyKeys.add(key);
      this.missingKeys.add(key);
      await this.writer.write(key, null);
      this.values.delete(key);
    });
  }

  /** Drops keys that no longer mean anything. The next tidying removes them from storage. */
  discard(keys: string[]): void {
    this.accept(keys.map((key) => [key, null]));
  }

  /** Never rejects: what cannot be tidied stays in the journal until after the next change. */
  tidy(): Promise<void> {
    this.endPause();
    this.lastTidying = this.lastTidying.then(() => this.moveValuesToTheirKeys()).catch(() => {});
    return this.lastTidying;
  }

  /** New keys can be too many for one write. The journal calls them absent until all are there. */
  private async writeHidden(added: Entry[], onProgress?: OnProgress): Promise<void> {
    await this.commit(added.map(([key]) => [key, null]));
    for (const [index, [key, value]] of added.entries()) {
      await this.writer.write(key, value);
      await onProgress?.((index + 1) / added.length);
    }
  }

  /** One write to the journal, in turn. `inPlace` are entries that their own keys already hold. */
  private commit(entries: Entry[], inPlace: Entry[] = []): Promise<void> {
    const write = async () => {
      const listed = new Map([...this.untidyEntries(), ...entries]);
      for (const [key] of inPlace) listed.delete(key);
      await this.journal.write([...listed]);
      this.accept([...entries, ...inPlace]);
      for (const [key] of inPlace) this.untidyKeys.delete(key);
    };
    this.lastCommit = this.lastCommit.then(write, write);
    return this.lastCommit;
  }

  private async withTidyingPaused(change: () => Promise<void>): Promise<void> {
    this.changesUnderWay += 1;
    try {
      await change();
      this.endPause();
      this.cancelPause = this.timers.after(TIDY_AFTER_MS, () => void this.tidy());
    } catch (error) {
      // The failed write may have landed, or may land yet. Tidying takes it back.
      void this.tidy();
      throw error;
    } finally {
      this.changesUnderWay -= 1;
    }
  }

  private endPause(): void {
    this.cancelPause?.();
    this.cancelPause = null;
  }

  /** Gives way as soon as a change begins. That change starts it again. */
  private async moveValuesToTheirKeys(): Promise<void> {
    const isPaused = () => this.changesUnderWay > 0 || this.cancelPause !== null;
    if (this.journal.isInDoubt && !isPaused()) await this.journal.write(this.untidyEntries());

    // Removals go first, since they make room.
    const keys = [...this.untidyKeys].sort(
      (a, b) => Number(this.values.has(a)) - Number(this.values.has(b)),
    );
    for (const key of keys) {
      if (isPaused()) return;
      if (!this.writer.isBusy(key)) await this.tidyKey(key);
    }
    if (this.untidyKeys.size === 0 && !isPaused()) await this.journal.write([]);
  }

  private async tidyKey(key: string): Promise<void> {
    const value = this.committed(key);
    await this.writer.write(key, value);
    this.missingKeys.delete(key);
    if (value === this.committed(key)) this.untidyKeys.delete(key);
  }

  private accept(entries: Entry[]): void {
    for (const [key, value] of entries) {
      if (value === null) this.values.delete(key);
      else this.values.set(key, value);
      this.untidyKeys.add(key);
    }
  }

  private untidyEntries(): Entry[] {
    return [...this.untidyKeys].map((key) => [key, this.committed(key)]);
  }

  private committed(key: string): string | null {
    return this.values.get(key) ?? null;
  }
}
