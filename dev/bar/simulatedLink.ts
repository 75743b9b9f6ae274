import {
  type BarLink,
  type BarLinkState,
  type FoundDevice,
  LinkError,
  type LinkFailure,
} from '@/link/barLink';
import { type Cancel, type Clock, Timer } from '@/link/clock';
import { LineSplitter } from '@/link/lineSplitter';
import { Listeners } from '@/link/listeners';
import { ScanStream } from '@/link/scanStream';

import type { SimulatedBar } from './simulatedBar';
import { radioStatus } from './simulatedRadio';

export const SIMULATED_DEVICE = { id: 'C4:7F:21:0B:A2:01', name: 'BAR-7F21', rssi: -52 };

/** Other devices that can be put in reach. Each leads to the same simulated bar. */
export const OTHER_DEVICES = {
  twin: { id: 'D8:3A:DD:41:9C:5E', name: SIMULATED_DEVICE.name, rssi: -71 },
  /** It advertises no service, so only a scan for all devices finds it. */
  unadvertised: { id: '00:15:83:F0:33:B7', name: 'BT05', rssi: -64 },
};
export type OtherDevice = keyof typeof OTHER_DEVICES;

const SERVICE_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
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
  otherDevices: OtherDevice[] = [];

  private readonly inTheAir = new Set<Cancel>();
  /** Of the latest attempt, if it succeeded. */
  private device: FoundDevice | undefined;
  private splitter = new LineSplitter();
  private scanning: ScanStream | undefined;
  private cancelConnect: Cancel | undefined;
  private linesLogged = 0;

  constructor(
    private readonly clock: Clock,
    readonly bar: SimulatedBar,
  ) {
    bar.output.add((line) => this.log('bar', line));
    bar.bytesOut.add((bytes) =>
      this.carry(() => this.splitter.push(bytes).forEach((frame) => this.frames.emit(frame))),
    );
    bar.faultChanges.add(() => {
      const failure = this.radioFailure();
      if (failure) this.scanning?.end(new LinkError(failure));
      if (failure || !this.findInReach(this.device?.id)) this.drop();
    });
  }

  scan(timeoutMs: number, { all = false } = {}): AsyncIterableIterator<FoundDevice> {
    this.scanning?.end();
    const timers = [
      this.clock.after(timeoutMs, () => stream.end()),
      this.clock.after(FOUND_AFTER_MS, () =>
        this.devicesInReach()
          .filter((device) => all || device !== OTHER_DEVICES.unadvertised)
          .forEach((device) => stream.push(device)),
      ),
    ];
    const stream: ScanStream = new ScanStream(() => timers.forEach((cancel) => cancel()));
    const failure = this.radioFailure() ?? this.scanFailure();
    if (failure) stream.end(new LinkError(failure));
    this.scanning = stream;
    return stream;
  }

  connect(deviceId: string): Promise<void> {
    this.endEverything();
    this.device = undefined;
    return new Promise((resolve, reject) => {
      const timer = new Timer(this.clock);
      this.cancelConnect = () => {
        timer.stop();
        reject(new LinkError('cancelled'));
      };
      timer.start(CONNECT_MS, () => {
        const { refuseToConnect, connectFailure } = this.bar.faults;
        const device = this.findInReach(deviceId);
        const reachable = device && !refuseToConnect;
        const failure = this.radioFailure() ?? (reachable ? connectFailure : 'unreachable');
        if (failure) return reject(new LinkError(failure));
        this.connected = true;
        this.device = device;
        this.splitter = new LineSplitter();
        this.bar.phoneConnected();
        this.states.emit('connected');
        resolve();
      });
    });
  }

  async send(frame: string): Promise<void> {
    if (!this.connected) throw new LinkError('unreachable');
    this.log('app', frame);
    this.carry(() => this.bar.receive(frame));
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

  services() {
    const used = { uuid: SERVICE_UUID, bridge: 'Nordic UART', writesWithResponse: false };
    return this.device ? { offered: [SERVICE_UUID], used } : null;
  }

  async readSignal(): Promise<number | null> {
    return this.connected && this.device ? this.device.rssi : null;
  }

  putInReach(devices: OtherDevice[]): void {
    this.otherDevices = devices;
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

  private scanFailure(): LinkFailure | null {
    if (this.bar.faults.locationOff) return 'locationOff';
    return this.bar.faults.scanThrottled ? 'scanThrottled' : null;
  }

  /** `outOfRange` takes only the bar's own device away, so that a scan can find just the others. */
  private devicesInReach(): FoundDevice[] {
    const others = this.otherDevices.map((name) => OTHER_DEVICES[name]);
    return this.bar.faults.outOfRange ? others : [SIMULATED_DEVICE, ...others];
  }

  private findInReach(deviceId: string | undefined): FoundDevice | undefined {
    return this.devicesInReach().find(({ id }) => id === deviceId);
  }

  private log(from: TrafficLine['from'], frame: string): void {
    if (!this.connected) return;
    this.traffic.push({ id: this.linesLogged++, at: this.clock.now(), from, frame });
    if (this.traffic.length > TRAFFIC_KEPT) this.traffic.shift();
  }

  private carry(arrive: () => void): void {
    if (!this.connected) return;
    const cancel = this.clock.after(ONE_WAY_MS, () => {
      this.inTheAir.delete(cancel);
      arrive();
    });
    this.inTheAir.add(cancel);
  }
}
