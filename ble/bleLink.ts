import {
  type BarLink,
  type BarLinkState,
  type FoundDevice,
  LinkError,
  type Unsubscribe,
} from '@/link/barLink';
import type { Clock } from '@/link/clock';
import { Listeners } from '@/link/listeners';
import type { ScanStream } from '@/link/scanStream';

import type { BleRadio } from './bleRadio';
import { Connection } from './connection';
import { startScan } from './scan';

/** Holds at most one scan and one connection: a new one replaces the one before. */
export class BleLink implements BarLink {
  private readonly outlets = {
    frames: new Listeners<string>(),
    states: new Listeners<BarLinkState>(),
  };
  private scanning: ScanStream | undefined;
  private connection: Connection | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly radio: BleRadio,
  ) {}

  scan(timeoutMs: number): AsyncIterableIterator<FoundDevice> {
    this.scanning?.end();
    this.scanning = startScan(this.clock, this.radio, timeoutMs);
    return this.scanning;
  }

  connect(deviceId: string): Promise<void> {
    const earlier = this.connection;
    const released = this.disconnect();
    // A state listener may have answered that end with a connect of its own. Replace that one too.
    if (this.connection !== earlier) return this.connect(deviceId);
    this.connection = new Connection(this.clock, this.radio, this.outlets, deviceId, released);
    return this.connection.open();
  }

  async send(frame: string): Promise<void> {
    if (!this.connection) throw new LinkError('unreachable');
    return this.connection.send(frame);
  }

  onFrame(callback: (frame: string) => void): Unsubscribe {
    return this.outlets.frames.add(callback);
  }

  onState(callback: (state: BarLinkState) => void): Unsubscribe {
    return this.outlets.states.add(callback);
  }

  async disconnect(): Promise<void> {
    this.scanning?.end();
    await this.connection?.close(new LinkError('cancelled'));
  }
}
