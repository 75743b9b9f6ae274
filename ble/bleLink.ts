import {
  type BarLink,
  type BarLinkState,
  type DeviceServices,
  type FoundDevice,
  LinkError,
  type LinkFailure,
  type ScanOptions,
  type Unsubscribe,
} from '@/link/barLink';
import type { Clock } from '@/link/clock';
import { Listeners } from '@/link/listeners';
import type { ScanStream } from '@/link/scanStream';

import { BleConnection } from './bleConnection';
import type { BleRadio } from './bleRadio';
import { startScan } from './scan';

/** Holds at most one scan and one connection: a new one replaces the one before. */
export class BleLink implements BarLink {
  private readonly frames = new Listeners<string>();
  private readonly states = new Listeners<[state: BarLinkState, cause?: LinkFailure]>();
  private readonly stallingDevices = new Set<string>();
  private scanning: ScanStream | undefined;
  private connection: BleConnection | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly radio: BleRadio,
  ) {}

  scan(timeoutMs: number, options: ScanOptions = {}): AsyncIterableIterator<FoundDevice> {
    this.scanning?.end();
    this.scanning = startScan(this.clock, this.radio, timeoutMs, options);
    return this.scanning;
  }

  connect(deviceId: string): Promise<void> {
    const earlier = this.connection;
    const earlierReleased = this.disconnect();
    // A state listener may have answered that end with a connect of its own. Replace that one too.
    if (this.connection !== earlier) return this.connect(deviceId);
    this.connection = new BleConnection({
      clock: this.clock,
      radio: this.radio,
      deviceId,
      earlierReleased,
      stallingDevices: this.stallingDevices,
      onFrame: (frame) => this.frames.emit(frame),
      onState: (...change) => this.states.emit(change),
    });
    return this.connection.open();
  }

  async send(frame: string): Promise<void> {
    if (!this.connection) throw new LinkError('unreachable');
    return this.connection.send(frame);
  }

  onFrame(callback: (frame: string) => void): Unsubscribe {
    return this.frames.add(callback);
  }

  onState(callback: (state: BarLinkState, cause?: LinkFailure) => void): Unsubscribe {
    return this.states.add((change) => callback(...change));
  }

  async disconnect(): Promise<void> {
    this.scanning?.end();
    await this.connection?.close(new LinkError('cancelled'));
  }

  services(): DeviceServices | null {
    return this.connection?.services() ?? null;
  }

  async readSignal(): Promise<number | null> {
    return this.connection?.readSignal() ?? null;
  }
}
