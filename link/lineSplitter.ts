import { MAX_LINE_BYTES } from './protocol';

const LF = 0x0a;
const CR = 0x0d;

/** Cuts a byte stream into lines. Only whole lines are decoded, so a character may arrive in parts. */
export class LineSplitter {
  private readonly decoder = new TextDecoder();
  private readonly held = new Uint8Array(MAX_LINE_BYTES);
  /** Bytes since the last line ending, with those that `held` had no room for. */
  private length = 0;

  /** Returns the lines that these bytes complete, less the blank ones. LF, CR or both end a line. */
  push(bytes: Uint8Array): string[] {
    const lines: string[] = [];
    for (const byte of bytes) {
      if (byte === LF || byte === CR) {
        const line = this.takeLine();
        if (line.trim()) lines.push(line);
      } else {
        if (this.length < this.held.length) this.held[this.length] = byte;
        this.length++;
      }
    }
    return lines;
  }

  /** An overlong line is cut and marked, so that it is counted but never read as a frame. */
  private takeLine(): string {
    const { length } = this;
    this.length = 0;
    const text = this.decoder.decode(this.held.subarray(0, length));
    return length > MAX_LINE_BYTES ? `(too long) ${text}` : text;
  }
}
