import { Buffer } from 'node:buffer';

import { BRIDGES } from '@/ble/bridges';
import type { SimulatedBar } from '@/dev/bar/simulatedBar';
import { type Clock, Timer } from '@/link/clock';

import type { FakePairing } from './fakePairing';

const PAYLOAD_BYTES = 20;
const DISCOVER_MS = 100;
const ANDROID_DISCOVERY_TIMEOUT_MS = 20_000;
const WRITE_MS = 5;
const NOTIFY_MS = 15;
const UNSUBSCRIBE_MS = 20;

export const bleError = (errorCode: number, systemCodes = {}) =>
  Object.assign(new Error(`BLE error ${errorCode}`), {
    errorCode,
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    ...systemCodes,
  });

export const [NORDIC] = BRIDGES;
export const WRITABLE = { isWritableWithResponse: true, isWritableWithoutResponse: true };

type Characteristic = {
  uuid: string;
  isWritableWithResponse?: boolean;
  isWritableWithoutResponse?: boolean;
  isNotifiable?: boolean;
  isIndicatable?: boolean;
};
export type ServiceTable = Record<string, Characteristic[]>;
type Monitor = (error: Error | null, characteristic: { value: string } | null) => void;

/** The bar's Bluetooth bridge as the library shows it: base64 in and out, cut anywhere. */
export class FakePeripheral {
  services: ServiceTable = {
    [NORDIC.service]: [
      { uuid: NORDIC.write, ...WRITABLE },
      { uuid: NORDIC.notify, isNotifiable: true },
    ],
  };
  /** What Android remembers of an earlier firmware, and shows until it is told to refresh. */
  cachedServices: ServiceTable | null = null;
  advertised: string[] = [NORDIC.service];
  /** The characteristic of each subscription. */
  readonly subscriptions: string[] = [];
  /** Every native write. `text` is `value` decoded, with its newline. */
  readonly writes: { uuid: string; value: string; text: string; withResponse: boolean }[] = [];
  /** Error codes for the next writes, one each. */
  writeErrors: number[] = [];
  /** Discovery and writes never finish. */
  stalled = false;
  /** iOS never becomes ready for a write without response. */
  stallsWithoutResponse = false;
  connected = false;

  private readonly monitors = new Set<Monitor>();
  private readonly notifier: Timer;
  /** One timer, as there is no queue: an operation that overlaps another loses the first. */
  private readonly operation: Timer;
  private unsent = Buffer.alloc(0);
  private discovered = false;
  private notifying = false;

  constructor(
    private readonly clock: Clock,
    private readonly bar: SimulatedBar,
    private readonly pairing: FakePairing,
    private seed: number,
  ) {
    this.notifier = new Timer(clock);
    this.operation = new Timer(clock);
    bar.bytesOut.add((bytes) => this.inject(bytes));
  }

  get monitorCount() {
    return this.monitors.size;
  }

  connect() {
    this.connected = true;
    this.bar.phoneConnected();
    this.pairing.radioConnected();
  }

  disconnect() {
    this.connected = this.discovered = this.notifying = false;
    this.unsent = Buffer.alloc(0);
    this.pairing.radioDisconnected();
    this.notifier.stop();
    this.operation.stop();
    this.bar.phoneLeft();
    this.failMonitors(201);
  }

  /** Adds bytes to what the bar sends. They arrive shortly, merged and cut at seeded places. */
  inject(bytes: Uint8Array | string) {
    if (!this.notifying || this.pairing.isWanted) return;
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
    if (this.pairing.android && this.pairing.dialogOpen) {
      await new Promise((resolve, reject) => {
        this.clock.after(ANDROID_DISCOVERY_TIMEOUT_MS - DISCOVER_MS, () => reject(bleError(3)));
        this.pairing.admit('discover').then(resolve, reject);
      });
    }
    this.discovered = true;
  }

  get table() {
    if (!this.connected) throw bleError(205);
    if (!this.discovered) throw bleError(303);
    return this.cachedServices ?? this.services;
  }

  characteristicsOf(service: string) {
    if (!this.table[service]) throw bleError(302);
    return this.table[service].map((each) => ({
      isWritableWithResponse: false,
      isWritableWithoutResponse: false,
      isNotifying: this.notifying && each.uuid === this.subscriptions.at(-1),
      ...each,
    }));
  }

  monitor(service: string, uuid: string, monitor: Monitor) {
    const { isNotifiable, isIndicatable } = this.find(service, uuid);
    this.monitors.add(monitor);
    this.subscriptions.push(uuid);
    const endSoon = (code) =>
      this.clock.after(UNSUBSCRIBE_MS, () => this.endMonitor(monitor, bleError(code)));
    if (!isNotifiable && !isIndicatable) endSoon(403);
    void this.pairing.admit('subscribe').then((admitted) => {
      this.notifying = admitted && this.connected;
      // Android's converter drops the status of a failed subscription.
      const codes = this.pairing.android ? {} : { attErrorCode: 15 };
      if (!admitted) this.endMonitor(monitor, bleError(403, codes));
    });
    return { remove: () => void endSoon(2) };
  }

  failMonitors(code: number) {
    for (const monitor of [...this.monitors]) this.endMonitor(monitor, bleError(code));
  }

  async write(service: string, uuid: string, value: string, withResponse: boolean) {
    const target = this.find(service, uuid);
    const text = Buffer.from(value, 'base64').toString();
    this.writes.push({ uuid, value, text, withResponse });
    const code = this.writeErrors.shift();
    if (code !== undefined) throw bleError(code);
    // Android has one queue for everything. iOS sends a write without response past its requests.
    const queued = withResponse || this.pairing.android;
    if (queued && !(await this.pairing.admit(withResponse ? 'write' : 'writeWithoutResponse')))
      throw bleError(401, this.pairing.android ? { androidErrorCode: 137 } : { attErrorCode: 15 });
    const allowed = withResponse
      ? target.isWritableWithResponse
      : target.isWritableWithoutResponse && !this.stallsWithoutResponse;
    await (allowed ? this.take(WRITE_MS) : new Promise(() => {}));
    if (!this.pairing.isWanted) this.bar.receiveBytes(text.slice(0, PAYLOAD_BYTES));
  }

  private find(service: string, uuid: string) {
    const found = this.characteristicsOf(service).find((candidate) => candidate.uuid === uuid);
    if (!found) throw bleError(404);
    return found;
  }

  private take(ms: number) {
    return new Promise<void>((done) => this.stalled || this.operation.start(ms, done));
  }

  private endMonitor(monitor: Monitor, error: Error) {
    if (this.monitors.delete(monitor)) monitor(error, null);
  }

  private nextPieceSize() {
    this.seed = (Math.imul(this.seed, 1664525) + 1013904223) >>> 0;
    return 1 + ((this.seed >>> 16) % PAYLOAD_BYTES);
  }
}
