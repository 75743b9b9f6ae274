import { FORK_GAP_MM } from '@/domain/limits';
import type { Setting } from '@/domain/settings';

/**
 * Orders the writes of cutting and tearing height so that the bar always holds a valid pair,
 * whichever of the unanswered ones it has carried out.
 */
export class ForkPair {
  /** The highest cutting height that the bar may hold; null until it has confirmed one. */
  private highestCut: number | null = null;
  private confirmedTear = Infinity;
  /** A bar may refuse a cutting height that is too close to its own old tearing height. */
  private cutRefused = false;
  /** The pair that is being sent, in its order. Both halves go out, however fast taps come. */
  private snapshot: Setting[] = [];

  constructor(private readonly isConfirmed: (setting: Setting) => boolean) {}

  /** The half to write next, if any. With `replacing`, the last one is overdue. */
  next(
    cut: Setting,
    tear: Setting,
    replacing: boolean,
  ): { half: Setting; onWrite(): void } | undefined {
    const latest = (half: Setting) => (half.key === cut.key ? cut : tear);
    if (replacing && this.snapshot.every((half) => half.value === latest(half).value)) return;

    const owed = (half: Setting) => !this.isConfirmed(half) && !this.isConfirmed(latest(half));
    const snapshot =
      !replacing && this.snapshot.some(owed) ? this.snapshot : this.inSafeOrder(cut, tear);
    const half = snapshot.find(owed);
    if (!half) return;
    const onWrite = () => {
      this.snapshot = snapshot;
      if (half.key === cut.key && this.highestCut !== null) {
        this.highestCut = Math.max(this.highestCut, Number(half.value));
      }
    };
    return { half, onWrite };
  }

  acknowledged({ name, value }: Setting): void {
    if (name === 'cutHeightMm') this.highestCut = Number(value);
    if (name === 'tearHeightMm') this.confirmedTear = Number(value);
  }

  /** `culprit` is the setting whose failure ended the pair. */
  drop(culprit: string | undefined): void {
    this.snapshot = [];
    this.cutRefused = culprit === 'cutHeightMm';
  }

  private inSafeOrder(cut: Setting, tear: Setting): Setting[] {
    const cutMm = Number(cut.value);
    const goingUp = this.highestCut === null ? this.cutRefused : cutMm >= this.highestCut;
    return goingUp || cutMm + FORK_GAP_MM > this.confirmedTear ? [tear, cut] : [cut, tear];
  }
}
