import {
  type BarLink,
  type BarLinkState,
  type FoundDevice,
  LinkError,
  type LinkFailure,
} from '@/link/barLink';
import { type Cancel, type Clock, Timer } from '@/link/clock';
import { Listeners } from '@/link/listeners';
import { ScanStream } from '@/link/scanStream';

import type { SimulatedBar } from './simulatedBar';
import { radioStatus } from './simulatedRadio';

export const SIMULATED_DEVICE = { id: 'C4:7F:21:0B:A2:01', name: 'BAR-7F21', rssi: -52 };

const FOUND_AFTER_MS = 600;
const CONNECT_MS = 300;
const ONE_WAY_MS = 15;
const TRAFFIC_KEPT = 1000;

export type TrafficLine = { id: number; at: number; from: 'app' | 'bar'; frame: string };

/** An in-memory `BarLink` to one simulated bar. */
export class SimulatedLink implements BarLink {
  /** The latest frames in both directions, oldest first. */
  readonly traffic: TrafficLine[] = [];
  readonly frames = new Listeners<string>();
  readonly states = new Listeners<BarLinkState>();
  connected = false;

  private readonly inTheAir = new Set<Cancel>();
  private scanning: ScanStream | undefined;
  private cancelConnect: Cancel | undefined;
  private linesLogged = 0;

  constructor(
    private readonly clock: Clock,
    readonly bar: SimulatedBar,
  ) {
    bar.output.add((frame) => this.carry('bar', frame, () => this.frames.emit(frame)));
    bar.faultChanges.add((faults) => {
      const failure = this.radioFailure();
      if (failure) this.scanning?.end(new LinkError(failure));
      if (failure || faults.outOfRange) this.drop();
    });
  }

  scan(timeoutMs: number): AsyncIterableIterator<FoundDevice> {
    this.scanning?.end();
    const timers = [
      this.clock.after(timeoutMs, () => stream.end()),
      this.clock.after(FOUND_AFTER_MS, () => {
        if (!this.bar.faults.outOfRange) stream.push(SIMULATED_DEVICE);
      }),
    ];
    const stream: ScanStream = new ScanStream(() => timers.forEach((cancel) => cancel()));
    const failure = this.radioFailure() ?? (this.bar.faults.locationOff ? 'locationOff' : null);
    if (failure) stream.end(new LinkError(failure));
    this.scanning = stream;
    return stream;
  }

  connect(deviceId: string): Promise<void> {
    this.endEverything();
    return new Promise((resolve, reject) => {
      const timer = new Timer(this.clock);
      this.cancelConnect = () => {
        timer.stop();
        reject(new LinkError('cancelled'));
      };
      timer.start(CONNECT_MS, () => {
        const { refuseToConnect, outOfRange } = this.bar.faults;
        const reachable = deviceId === SIMULATED_DEVICE.id && !refuseToConnect && !outOfRange;
        const failure = this.radioFailure() ?? (reachable ? null : 'unreachable');
        if (failure) return reject(new LinkError(failure));
        this.connected = true;
        this.bar.phoneConnected();
        this.states.emit('connected');
        resolve();
      });
    });
  }

  async send(frame: string): Promise<void> {
    if (!this.connected) throw new LinkError('unreachable');
    this.carry('app', frame, () => this.bar.receive(frame));
  }

  onFrame(callback: (frame: string) => void) {
    return this.frames.add(callback);
  }

  onState(callback: (state: BarLinkState) => void) {
    return this.states.add(callback);
  }

  async disconnect(): Promise<void> {
    this.endEverything();
  }

  /** The radio link breaks, and what was on its way is lost. */
  drop(): void {
    if (!this.connected) return;
    this.connected = false;
    this.inTheAir.forEach((cancel) => cancel());
    this.inTheAir.clear();
    this.bar.phoneLeft();
    this.states.emit('disconnected');
  }

  private endEverything(): void {
    this.scanning?.end();
    this.cancelConnect?.();
    this.drop();
  }

  private radioFailure(): LinkFailure | null {
    const status = radioStatus(this.bar.faults);
    return status === 'ready' ? null : status;
  }

  private carry(from: TrafficLine['from'], frame: string, arrive: () => void): void {
    if (!this.connected) return;
    this.traffic.push({ id: this.linesLogged++, at: this.clock.now(), from, frame });
    if (this.traffic.length > TRAFFIC_KEPT) this.traffic.shift();
    const cancel = this.clock.after(ONE_WAY_MS, () => {
      this.inTheAir.delete(cancel);
      arrive();
    });
    this.inTheAir.add(cancel);
  }
}
