import type { SimulatedBar } from '@/dev/bar/simulatedBar';
import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import { type Clock, Timer } from '@/link/clock';
import { Listeners } from '@/link/listeners';

import { FakePairing } from './fakePairing';
import { bleError, FakePeripheral } from './fakePeripheral';

const ADVERTISING_MS = 200;
const CONNECT_MS = 200;
const REFRESH_MS = 1000;
const IOS_CANCEL_MS = 50;

/**
 * react-native-ble-plx 3.5.1 as its source reads, for one platform and one bar. The bar's faults
 * `bluetoothOff`, `locationOff`, `permissionDenied`, `outOfRange` and `refuseToConnect` apply.
 */
export class FakeManager {
  readonly peripheral: FakePeripheral;
  readonly pairing: FakePairing;
  readonly scans: { at: number; uuids: string[] | null; options: object }[] = [];
  readonly connects: { options: object; whileScanning: boolean }[] = [];
  readonly priorities: number[] = [];
  /** Error codes for the next connects, one each. */
  connectErrors: number[] = [];
  rssi = SIMULATED_DEVICE.rssi;
  priorityFails = false;
  /** As when the cancel reaches the native side before the connect does. */
  cancelMissesConnect = false;

  private readonly stateEvents = new Listeners<string>();
  private readonly scanEvents = new Listeners<[Error | null, object | null]>();
  private readonly disconnections = new Listeners<void>();
  private readonly advertiser: Timer;
  private forcedState: string | null = null;
  private removeScanListener: (() => void) | undefined;
  private failConnect: ((code: number) => void) | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly bar: SimulatedBar,
    private readonly platform: { OS: string; Version: number | string },
    seed: number,
  ) {
    this.pairing = new FakePairing(clock, this.android, () => this.drop());
    this.peripheral = new FakePeripheral(clock, bar, this.pairing, seed);
    this.advertiser = new Timer(clock);
    let reported = this.state;
    bar.faultChanges.add(({ outOfRange }) => {
      if (this.state !== reported) this.stateEvents.emit((reported = this.state));
      if (this.stateError) this.scanEvents.emit([bleError(this.stateError), null]);
      if (this.stateError || outOfRange) this.drop();
    });
  }

  get scanning() {
    return this.advertiser.running;
  }

  get listenerCount() {
    const { stateEvents, scanEvents, disconnections, peripheral } = this;
    const sources = [stateEvents, scanEvents, disconnections, this.pairing.appStates];
    return sources.reduce((sum, { size }) => sum + size, peripheral.monitorCount);
  }

  /** Holds the radio in a state. Null gives it back to the bar's faults. */
  forceState(state: string | null) {
    this.forcedState = state;
    this.stateEvents.emit(this.state);
  }

  advertise(device: object) {
    this.scanEvents.emit([null, { name: null, localName: null, rssi: null, ...device }]);
  }

  drop() {
    if (!this.peripheral.connected) return;
    this.peripheral.disconnect();
    this.disconnections.emit();
  }

  onStateChange(listener, emitCurrentState = false) {
    if (emitCurrentState) void Promise.resolve(this.state).then(listener);
    return { remove: this.stateEvents.add(listener) };
  }

  async startDeviceScan(uuids, options, listener) {
    // A second start loses the way to remove the first listener.
    this.removeScanListener = this.scanEvents.add((event) => listener(...event));
    const code = this.stateError ?? this.androidScanError;
    if (code) return void Promise.resolve().then(() => listener(bleError(code), null));
    this.scans.push({ at: this.clock.now(), uuids, options });
    const { id, name, rssi } = SIMULATED_DEVICE;
    const repeat = () =>
      this.advertiser.start(ADVERTISING_MS, () => {
        repeat();
        const wanted = uuids?.some((uuid) => this.peripheral.advertised.includes(uuid)) ?? true;
        if (wanted && !this.bar.faults.outOfRange) this.advertise({ id, localName: name, rssi });
      });
    repeat();
  }

  async stopDeviceScan() {
    this.removeScanListener?.();
    this.advertiser.stop();
  }

  async connectToDevice(id, options) {
    this.connects.push({ options, whileScanning: this.scanning });
    if (this.failConnect) {
      this.failConnect(2);
      throw bleError(203);
    }
    const known = id === SIMULATED_DEVICE.id;
    if (!this.android && (this.stateError || !known)) throw bleError(this.stateError ?? 204);

    const timer = new Timer(this.clock);
    await new Promise<void>((resolve, reject) => {
      const fail = (code: number) => {
        timer.stop();
        this.failConnect = undefined;
        reject(bleError(code));
        if (this.android) this.disconnections.emit();
      };
      this.failConnect = fail;
      if (!known || this.bar.faults.outOfRange) {
        if (options?.timeout) timer.start(options.timeout, () => fail(this.android ? 2 : 3));
        return;
      }
      const refreshes = this.android && options?.refreshGatt === 'OnConnected';
      timer.start(CONNECT_MS + (refreshes ? REFRESH_MS : 0), () => {
        const code = this.connectErrors.shift();
        if (code !== undefined) return fail(code);
        const refused = this.stateError || this.bar.faults.refuseToConnect;
        if (refused) return fail(this.android ? 201 : 200);
        this.failConnect = undefined;
        if (refreshes) this.peripheral.cachedServices = null;
        this.peripheral.connect();
        resolve();
      });
    });
  }

  async cancelDeviceConnection() {
    if (this.peripheral.connected) {
      if (!this.android) await new Promise<void>((done) => this.clock.after(IOS_CANCEL_MS, done));
      return this.drop();
    }
    const failConnect = this.cancelMissesConnect ? undefined : this.failConnect;
    failConnect?.(2);
    if (!this.android) throw bleError(2);
    if (!failConnect) throw bleError(205);
  }

  onDeviceDisconnected(id, listener) {
    return { remove: this.disconnections.add(() => listener(null, { id })) };
  }

  async requestConnectionPriorityForDevice(_id, priority) {
    if (this.priorityFails) throw bleError(4);
    this.priorities.push(priority);
  }

  discoverAllServicesAndCharacteristicsForDevice() {
    return this.peripheral.discover();
  }

  async servicesForDevice() {
    return Object.keys(this.peripheral.table).map((uuid) => ({ uuid }));
  }

  async readRSSIForDevice(id) {
    if (!this.peripheral.connected) throw bleError(205);
    return { id, rssi: this.rssi };
  }

  async characteristicsForDevice(_id, service) {
    return this.peripheral.characteristicsOf(service);
  }

  monitorCharacteristicForDevice(_id, service, uuid, listener) {
    return this.peripheral.monitor(service, uuid, listener);
  }

  writeCharacteristicWithResponseForDevice(_id, service, uuid, value) {
    return this.peripheral.write(service, uuid, value, true);
  }

  writeCharacteristicWithoutResponseForDevice(_id, service, uuid, value) {
    return this.peripheral.write(service, uuid, value, false);
  }

  private get android() {
    return this.platform.OS === 'android';
  }

  private get state() {
    if (this.forcedState) return this.forcedState;
    if (!this.android && this.bar.faults.permissionDenied) return 'Unauthorized';
    return this.bar.faults.bluetoothOff ? 'PoweredOff' : 'PoweredOn';
  }

  private get stateError(): number | undefined {
    const codes = { Unsupported: 100, Unauthorized: 101, PoweredOff: 102, Unknown: 103 };
    return this.state === 'Resetting' ? 104 : codes[this.state];
  }

  private get androidScanError() {
    if (!this.android) return undefined;
    if (Number(this.platform.Version) <= 30 && this.bar.faults.locationOff) return 601;
    const recent = this.scans.filter(({ at }) => this.clock.now() - at < 30_000);
    return recent.length >= 5 ? 600 : undefined;
  }
}
