import { MAX_LINE_BYTES } from './protocol';

const LF = 0x0a;
const CR = 0x0d;

/** Cuts a byte stream into lines. Only whole lines are decoded, so a character may arrive in parts. */
export class LineSplitter {
  private readonly decoder = new TextDecoder();
  /** The longest line, and the CR that may follow it. */
  private readonly held = new Uint8Array(MAX_LINE_BYTES + 1);
  /** Bytes since the last newline, with those that `held` had no room for. */
  private length = 0;

  /** Returns the lines that these bytes complete, less the blank and the overlong. */
  push(bytes: Uint8Array): string[] {
    const lines: string[] = [];
    for (const byte of bytes) {
      if (byte === LF) {
        const line = this.takeLine();
        if (line.trim()) lines.push(line);
      } else {
        if (this.length < this.held.length) this.held[this.length] = byte;
        this.length++;
      }
    }
    return lines;
  }

  private takeLine(): string {
    const end = this.held[this.length - 1] === CR ? this.length - 1 : this.length;
    this.length = 0;
    return end > MAX_LINE_BYTES ? '' : this.decoder.decode(this.held.subarray(0, end));
  }
}
