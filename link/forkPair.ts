import { FORK_FIELDS } from '@/domain/choices';
import { FORK_GAP_MM } from '@/domain/limits';
import type { Setting } from '@/domain/settings';

import type { SettingBook } from './settingBook';
import { isOpen } from './settingRecord';

export const isForkHeight = (key: string) => FORK_FIELDS.some((field) => field === key);

/** Cutting and tearing height are sent and put back as one. */
export const withPartners = (keys: string[]): string[] => [
  ...new Set(keys.flatMap((key) => (isForkHeight(key) ? FORK_FIELDS : key))),
];

const clash = (cut: Setting, tear: Setting) =>
  cut.name === 'cutHeightMm' &&
  tear.name === 'tearHeightMm' &&
  Number(cut.value) + FORK_GAP_MM > Number(tear.value);

/**
 * Orders the writes of cutting and tearing height so that the bar always holds a valid pair,
 * whichever of the unanswered ones it has carried out.
 */
export class ForkPair {
  /** The highest cutting height that the bar may hold; null until it has confirmed one. */
  private highestCut: number | null = null;
  private confirmedTear = Infinity;
  /** The rest of the pair that is being sent. Both halves go out, however fast taps come. */
  private secondHalf: Setting | undefined;
  private written: Setting[] = [];

  constructor(
    private readonly book: SettingBook,
    private readonly mayYetLand: (half: Setting) => boolean,
  ) {}

  /** The bar's own pair is unknown, so no order is safer than another. */
  get isUnknown(): boolean {
    return this.highestCut === null;
  }

  /** The half to write next, if any. With `replacing`, the last one has gone unanswered. */
  next(replacing: boolean): { half: Setting; onWrite(): void } | undefined {
    const { secondHalf } = this;
    const [half, rest] =
      !replacing && secondHalf && this.isOwed(secondHalf)
        ? [secondHalf]
        : this.inSafeOrder().filter((each) => this.isOwed(each));
    // A bar that works out of order may still carry out a half that was replaced.
    this.written = this.written.filter(this.mayYetLand);
    if (!half || this.written.some((old) => clash(old, half) || clash(half, old))) return;
    const onWrite = () => {
      this.written.push(half);
      this.secondHalf = rest;
      if (half.name === 'cutHeightMm' && this.highestCut !== null)
        this.highestCut = Math.max(this.highestCut, Number(half.value));
    };
    return { half, onWrite };
  }

  /** Only a whole pair is something to go back to. */
  acknowledged({ name, value }: Setting): void {
    if (name === 'cutHeightMm') this.highestCut = Number(value);
    else this.confirmedTear = Number(value);
    if (this.secondHalf && this.isOwed(this.secondHalf)) return;
    this.secondHalf = undefined;
    const pair = FORK_FIELDS.flatMap((key) => {
      const record = this.book.get(key);
      return record && record.held !== null ? { ...record.wanted, value: record.held } : [];
    });
    if (pair.length === 2) pair.forEach((on) => this.book.apply(on.key, { type: 'settled', on }));
  }

  abandonPair(): void {
    this.secondHalf = undefined;
  }

  /** The bar has carried out an old half after newer ones. */
  overwritten({ name, value }: Setting): void {
    this.abandonPair();
    if (name === 'cutHeightMm') this.highestCut = Math.max(this.highestCut ?? 0, Number(value));
    else this.confirmedTear = Math.min(this.confirmedTear, Number(value));
  }

  private isOwed({ key }: Setting): boolean {
    const record = this.book.get(key);
    return record !== undefined && isOpen(record);
  }

  private inSafeOrder(): Setting[] {
    const [cut, tear] = FORK_FIELDS.map((key) => this.book.get(key)?.wanted);
    if (!cut || !tear) return [];
    const cutMm = Number(cut.value);
    const goingUp = this.highestCut !== null && cutMm > this.highestCut;
    return goingUp || cutMm + FORK_GAP_MM > this.confirmedTear ? [tear, cut] : [cut, tear];
  }
}
