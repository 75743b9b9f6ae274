import type { Setting } from '@/domain/settings';

import type { SettingBook } from './settingBook';
import { isOpen } from './settingRecord';

export const MODE = 'mode';

const switchesRow = (setting: Setting, to: 0 | 1) =>
  setting.name === 'enabled' && setting.value === to;

/** Decides which of the open settings goes first. */
export class SendingOrder {
  /** The keys of each edit. Newest first, so that a tap never waits behind a mode switch's heights. */
  private edits: string[][] = [];

  constructor(private readonly book: SettingBook) {}

  putFirst(keys: string[]): void {
    this.edits = [keys, ...this.edits.map((edit) => edit.filter((key) => !keys.includes(key)))];
  }

  /** What is still open of the key's edit or, if it belongs to none, of the sync. */
  matesOf(key: string): string[] {
    const open = this.book.keysWhere(isOpen);
    const editOf = (each: string) => this.edits.find((edit) => edit.includes(each));
    return open.filter((other) => editOf(other) === editOf(key));
  }

  /** The settings that may be written now: the edits, and then the rest in the order of a sync. */
  sendable(): Setting[] {
    const open = new Set(this.book.keysWhere(isOpen));
    this.edits = this.edits
      .map((edit) => edit.filter((key) => open.has(key)))
      .filter((edit) => edit.length > 0);
    // The mode goes alone: the heights that follow belong to it.
    if (open.has(MODE)) return this.wanted([MODE]);

    const edited = this.edits.flatMap((edit) => {
      edit.forEach((key) => open.delete(key));
      const settings = this.wanted(edit);
      // Rows go off before others go on, since a male row that is cut cannot be put right.
      const rowsGoOff = settings.some((setting) => switchesRow(setting, 0));
      return settings.filter((setting) => !(rowsGoOff && switchesRow(setting, 1)));
    });
    return [...edited, ...this.wanted([...open])];
  }

  private wanted(keys: string[]): Setting[] {
    return keys.flatMap((key) => this.book.get(key)?.wanted ?? []);
  }
}
