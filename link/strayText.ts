import { type Clock, Timer } from './clock';
import { isEcho } from './protocol';

const REMEMBERED_MS = 5000;
const LINES_KEPT = 64;
/** This many lines in that time are a habit of the firmware, and not a one-off such as a boot banner. */
const HABIT = 3;

type Options = { clock: Clock; onUnusual(): void; onKeepsComingChanged(): void };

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
    this.recent = [
      ...this.recent.filter(({ at }) => now - at < REMEMBERED_MS),
      { word, at: now },
    ].slice(-LINES_KEPT);
    if (this.recent.filter((each) => each.word === word).length < HABIT) this.options.onUnusual();
    if (this.recent.length < HABIT) return;
    this.calm.start(REMEMBERED_MS, () => this.setKeepsComing(false));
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
