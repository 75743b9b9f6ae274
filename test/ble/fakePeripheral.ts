import { Buffer } from 'node:buffer';

import type { SimulatedBar } from '@/dev/bar/simulatedBar';
import { type Clock, Timer } from '@/link/clock';
import { BAR_UUIDS } from '@/link/protocol';

const PAYLOAD_BYTES = 20;
const DISCOVER_MS = 100;
const WRITE_MS = 5;
const NOTIFY_MS = 15;
const UNSUBSCRIBE_MS = 20;

export const bleError = (errorCode: number) =>
  Object.assign(new Error(`BLE error ${errorCode}`), { errorCode });

type Characteristic = {
  uuid: string;
  isWritableWithResponse?: boolean;
  isWritableWithoutResponse?: boolean;
  isNotifiable?: boolean;
  isIndicatable?: boolean;
};
type Monitor = (error: Error | null, characteristic: { value: string } | null) => void;

/** The bar's Bluetooth bridge as the library shows it: base64 in and out, cut anywhere. */
export class FakePeripheral {
  services: Record<string, Characteristic[]> = {
    [BAR_UUIDS.service]: [
      { uuid: BAR_UUIDS.write, isWritableWithResponse: true, isWritableWithoutResponse: true },
      { uuid: BAR_UUIDS.notify, isNotifiable: true },
    ],
  };
  /** Every native write. `text` is `value` decoded, with its newline. */
  readonly writes: { value: string; text: string; withResponse: boolean }[] = [];
  /** Error codes for the next writes, one each. */
  writeErrors: number[] = [];
  /** Discovery and writes never finish. */
  stalled = false;
  connected = false;

  private readonly monitors = new Set<Monitor>();
  private readonly notifier: Timer;
  /** One timer, as there is no queue: an operation that overlaps another loses the first. */
  private readonly operation: Timer;
  private unsent = Buffer.alloc(0);
  private unread = '';
  private discovered = false;

  constructor(
    private readonly clock: Clock,
    private readonly bar: SimulatedBar,
    private seed: number,
  ) {
    this.notifier = new Timer(clock);
    this.operation = new Timer(clock);
    bar.output.add((frame) => this.inject(`${frame}\n`));
  }

  get monitorCount() {
    return this.monitors.size;
  }

  connect() {
    this.connected = true;
    this.bar.phoneConnected();
  }

  disconnect() {
    this.connected = this.discovered = false;
    this.unsent = Buffer.alloc(0);
    this.unread = '';
    this.notifier.stop();
    this.operation.stop();
    this.bar.phoneLeft();
    this.failMonitors(201);
  }

  /** Adds bytes to what the bar sends. They arrive shortly, merged and cut at seeded places. */
  inject(bytes: Uint8Array | string) {
    if (!this.connected) return;
    this.unsent = Buffer.concat([this.unsent, Buffer.from(bytes)]);
    if (this.notifier.running) return;
    this.notifier.start(NOTIFY_MS, () => {
      while (this.unsent.length > 0) {
        const piece = this.unsent.subarray(0, this.nextPieceSize());
        this.unsent = this.unsent.subarray(piece.length);
        this.notify(piece);
      }
    });
  }

  /** One notification of exactly these bytes, now. */
  notify(bytes: Uint8Array | string) {
    const value = Buffer.from(bytes).toString('base64');
    for (const monitor of [...this.monitors]) monitor(null, { value });
  }

  async discover() {
    if (!this.connected) throw bleError(205);
    await this.take(DISCOVER_MS);
    this.discovered = true;
  }

  characteristicsOf(service: string) {
    if (!this.connected) throw bleError(205);
    if (!this.discovered || !this.services[service]) throw bleError(302);
    return this.services[service];
  }

  monitor(service: string, uuid: string, monitor: Monitor) {
    const { isNotifiable, isIndicatable } = this.find(service, uuid);
    this.monitors.add(monitor);
    const endSoon = (code) =>
      this.clock.after(UNSUBSCRIBE_MS, () => this.endMonitor(monitor, code));
    if (!isNotifiable && !isIndicatable) endSoon(403);
    return { remove: () => void endSoon(2) };
  }

  failMonitors(code: number) {
    for (const monitor of [...this.monitors]) this.endMonitor(monitor, code);
  }

  async write(service: string, uuid: string, value: string, withResponse: boolean) {
    const target = this.find(service, uuid);
    const text = Buffer.from(value, 'base64').toString();
    this.writes.push({ value, text, withResponse });
    const code = this.writeErrors.shift();
    if (code !== undefined) throw bleError(code);
    const allowed = withResponse ? target.isWritableWithResponse : target.isWritableWithoutResponse;
    await (allowed ? this.take(WRITE_MS) : new Promise(() => {}));

    const lines = (this.unread + text.slice(0, PAYLOAD_BYTES)).split('\n');
    this.unread = lines.pop()!;
    for (const line of lines) this.bar.receive(line);
  }

  private find(service: string, uuid: string) {
    const found = this.characteristicsOf(service).find((candidate) => candidate.uuid === uuid);
    if (!found) throw bleError(404);
    return found;
  }

  private take(ms: number) {
    return new Promise<void>((done) => this.stalled || this.operation.start(ms, done));
  }

  private endMonitor(monitor: Monitor, code: number) {
    if (this.monitors.delete(monitor)) monitor(bleError(code), null);
  }

  private nextPieceSize() {
    this.seed = (Math.imul(this.seed, 1664525) + 1013904223) >>> 0;
    return 1 + ((this.seed >>> 16) % PAYLOAD_BYTES);
  }
}
