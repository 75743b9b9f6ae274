import type { FoundDevice, LinkError } from './barLink';

/** A scan's results. Unlike an async generator, it can be ended while its reader waits. */
export class ScanStream implements AsyncIterableIterator<FoundDevice> {
  private readonly unread: FoundDevice[] = [];
  private ended = false;
  private error: LinkError | undefined;
  private wakeReader: (() => void) | undefined;

  /** `onEnd` runs once, however the scan ends. */
  constructor(private readonly onEnd: () => void) {}

  push(device: FoundDevice): void {
    if (this.ended) return;
    this.unread.push(device);
    this.wakeReader?.();
  }

  end(error?: LinkError): void {
    if (this.ended) return;
    this.ended = true;
    this.error = error;
    this.onEnd();
    this.wakeReader?.();
  }

  async next(): Promise<IteratorResult<FoundDevice>> {
    if (!this.ended && this.unread.length === 0) {
      await new Promise<void>((resolve) => (this.wakeReader = resolve));
    }
    const device = this.unread.shift();
    if (device) return { done: false, value: device };
    if (this.error) throw this.error;
    return { done: true, value: undefined };
  }

  async return(): Promise<IteratorResult<FoundDevice>> {
    this.unread.length = 0;
    this.end();
    return { done: true, value: undefined };
  }

  [Symbol.asyncIterator](): this {
    return this;
  }
}
