import { type Clock, Timer } from './clock';
import { isEcho } from './barFrames';

const LINES_KEPT = 64;
/** A word that comes this often is a habit of the firmware, and not a one-off. */
const HABIT = { lines: 3, withinMs: 60_000 };
const STREAM = { lines: 3, withinMs: 5000 };
/** What microcontrollers print as they start. */
const BOOT_BANNER = /boot|brownout|\brst\b/i;

type Options = {
  clock: Clock;
  onUnusual(): void;
  onBootBanner(): void;
  onKeepsComingChanged(): void;
};

/** Counts the lines that the app cannot read. */
export class StrayText {
  count = 0;
  keepsComing = false;

  private recent: { word: string; at: number }[] = [];
  private readonly calm: Timer;

  constructor(private readonly options: Options) {
    this.calm = new Timer(options.clock);
  }

  heard(line: string): void {
    if (isEcho(line)) return;
    const now = this.options.clock.now();
    const word = /[a-z]+/i.exec(line)?.[0] ?? '';
    this.count += 1;
    this.recent = [...this.recent.slice(1 - LINES_KEPT), { word, at: now }];

    const alike = this.recent.filter(
      (each) => each.word === word && now - each.at < HABIT.withinMs,
    );
    if (alike.length < HABIT.lines)
      this.options[BOOT_BANNER.test(line) ? 'onBootBanner' : 'onUnusual']();
    if (this.recent.filter(({ at }) => now - at < STREAM.withinMs).length < STREAM.lines) return;
    this.calm.start(STREAM.withinMs, () => this.setKeepsComing(false));
    this.setKeepsComing(true);
  }

  stop(): void {
    this.calm.stop();
  }

  private setKeepsComing(keepsComing: boolean): void {
    if (keepsComing === this.keepsComing) return;
    this.keepsComing = keepsComing;
    this.options.onKeepsComingChanged();
  }
}
