/** A serial port's buffer. The app writes ASCII, so each character is one byte. */
export class ReceiveBuffer {
  /** Whole lines, oldest first and without their newlines. */
  readonly lines: string[] = [];
  /** Writes that lost at least one byte. */
  overflows = 0;
  /** Lines that ended with bytes missing, and so ran into the next. */
  mangledLines = 0;
  /** The most that it has held. */
  peakBytes = 0;

  private unfinished = '';
  private unfinishedLostBytes = false;

  private get usedBytes(): number {
    return this.lines.reduce((sum, line) => sum + line.length + 1, this.unfinished.length);
  }

  write(bytes: string, capacity: number): void {
    // Full of one line that cannot end, it would stay deaf for good.
    if (this.unfinished.length >= capacity) this.unfinished = '';

    const kept = bytes.slice(0, Math.max(0, capacity - this.usedBytes));
    const ended = (this.unfinished + kept).split('\n');
    this.unfinished = ended.pop() ?? '';
    this.lines.push(...ended);
    this.peakBytes = Math.max(this.peakBytes, this.usedBytes);

    if (ended.length > 0 && this.unfinishedLostBytes) {
      this.mangledLines += 1;
      this.unfinishedLostBytes = false;
    }
    if (kept.length < bytes.length) {
      this.overflows += 1;
      this.unfinishedLostBytes = this.unfinished !== '';
    }
  }

  clear(): void {
    this.lines.length = 0;
    this.unfinished = '';
    this.unfinishedLostBytes = false;
  }
}
