import type { ConnectionOptions, ConnectionPriority } from 'react-native-ble-plx';

import {
  type BarLinkState,
  type DeviceServices,
  LinkError,
  type LinkFailure,
} from '@/link/barLink';
import type { Clock } from '@/link/clock';

import type { BleRadio } from './bleRadio';
import { chooseSerialService, type SerialService } from './bridges';
import { ignore, isDisconnection, isTimeout, toLinkError } from './errors';
import { Lifetime } from './lifetime';
import { NativeConnect } from './nativeConnect';
import { isAndroid, type Manager } from './phone';
import { PAIRING_DEADLINE_MS, PinPairing } from './pinPairing';
import { signalOf } from './scan';
import { discoverServices, SerialPort } from './serialPort';

const WRITE_DEADLINE_MS = 3000;
const HIGH_PRIORITY: ConnectionPriority.High = 1;

type Options = {
  clock: Clock;
  radio: BleRadio;
  deviceId: string;
  /** Settles when the phone has let go of every earlier connection. */
  earlierReleased: Promise<void>;
  /** The devices on which iOS has stalled a write without response. This connection may add its own. */
  stallingDevices: Set<string>;
  onFrame(frame: string): void;
  onState(state: BarLinkState, cause?: LinkFailure): void;
};

/** One attempt to reach a bar, and the connection that comes of it. Once closed, it stays silent. */
export class BleConnection {
  private readonly lifetime: Lifetime;
  private readonly pairing: PinPairing;
  private readonly android: boolean;
  private released: Promise<void>;
  private native: NativeConnect | undefined;
  private offered: string[] | undefined;
  private port: SerialPort | undefined;
  private lastWrite: Promise<void> | undefined;

  constructor(private readonly options: Options) {
    const { clock, radio, earlierReleased } = options;
    this.lifetime = new Lifetime(clock);
    this.pairing = new PinPairing(clock, radio.phone, this.lifetime);
    this.android = isAndroid(radio.phone);
    this.released = earlierReleased;
  }

  async open(): Promise<void> {
    const { radio, deviceId, earlierReleased } = this.options;
    try {
      // Native connects that overlap both fail.
      await this.lifetime.step(() => earlierReleased);
      const manager = await this.lifetime.step(() => radio.readyManager());
      let service = await this.connectToService(manager, {});
      // Android keeps a device's service table, even after the device has got new firmware.
      if (this.android)
        service ??= await this.connectToService(manager, { refreshGatt: 'OnConnected' });
      if (!service) throw new LinkError('incompatible');
      this.lifetime.throwIfEnded();
      if (this.android)
        manager.requestConnectionPriorityForDevice(deviceId, HIGH_PRIORITY).catch(ignore);
      this.port = new SerialPort(manager, deviceId, service);
      this.subscribe(this.port);
    } catch (error) {
      this.fail(error);
      throw this.lifetime.endedBy;
    }
    this.options.onState('connected');
  }

  /** iOS has no write queue, so each write waits for the one before. */
  async send(frame: string): Promise<void> {
    const { port, lastWrite } = this;
    if (!port || this.lifetime.endedBy) throw new LinkError('unreachable');
    const written = Promise.resolve(lastWrite).then(() => this.write(port, frame));
    this.lastWrite = written.catch(ignore);
    await written;
    if (lastWrite) return;
    // The caller starts its wait for an answer when the first write resolves.
    await this.lifetime
      .step(() => this.pairing.finished(port), PAIRING_DEADLINE_MS)
      .catch(this.fail);
  }

  close(reason: LinkError): Promise<void> {
    if (this.lifetime.endedBy) return this.released;
    this.lifetime.end(reason);
    this.released = this.released.then(() => this.native?.release());
    const cause = reason.failure === 'pinRefused' ? reason.failure : undefined;
    if (this.port) this.options.onState('disconnected', cause);
    return this.released;
  }

  services(): DeviceServices | null {
    const { offered, port } = this;
    if (!offered) return null;
    if (!port) return { offered, used: null };
    const { uuid, bridge } = port.service;
    const writesWithResponse = port.writesWithResponse(this.hasStalledBefore);
    return { offered, used: { uuid, bridge, writesWithResponse } };
  }

  readSignal(): Promise<number | null> {
    const { radio, deviceId } = this.options;
    const read = async () => (await radio.readyManager()).readRSSIForDevice(deviceId);
    return this.lifetime.step(read).then(signalOf, () => null);
  }

  private get hasStalledBefore(): boolean {
    return this.options.stallingDevices.has(this.options.deviceId);
  }

  private readonly fail = (error: unknown): void => void this.close(this.pairing.explain(error));

  /** Hangs up again if the device has no serial service. */
  private async connectToService(
    manager: Manager,
    connectOptions: ConnectionOptions,
  ): Promise<SerialService | undefined> {
    const { clock, deviceId } = this.options;
    // Android's GATT error 133 arrives as a disconnection, and often passes on a second try.
    await this.retriedOnAndroid(isDisconnection, () => {
      this.native = new NativeConnect(clock, manager, deviceId, connectOptions);
      return this.native.outcome;
    });
    const stopWatching = this.lifetime.listen(() =>
      manager.onDeviceDisconnected(deviceId, this.fail),
    );
    this.pairing.watchForDialog();
    // Android can hold the discovery while it pairs, and the library gives that only 20 s.
    const discover = () => discoverServices(manager, deviceId);
    const services = await this.retriedOnAndroid(isTimeout, discover, PAIRING_DEADLINE_MS);
    this.offered = services.map(({ uuid }) => uuid);
    const service = chooseSerialService(services);
    if (!service) {
      stopWatching();
      await this.native?.release();
    }
    return service;
  }

  private retriedOnAndroid<Result>(
    isWorthRetrying: (error: unknown) => boolean,
    start: () => Promise<Result>,
    deadlineMs?: number,
  ): Promise<Result> {
    return this.lifetime.step(start, deadlineMs).catch((error: unknown) => {
      if (this.android && isWorthRetrying(error)) return this.lifetime.step(start, deadlineMs);
      throw error;
    });
  }

  private subscribe(port: SerialPort): void {
    const listenUntilError = () =>
      new Promise((_resolve, reject) =>
        this.lifetime.listen(() => port.subscribe((line) => this.deliver(line), reject)),
      );
    this.pairing.repeatWhileRefused(listenUntilError).catch(this.fail);
  }

  private deliver(line: string): void {
    // A monitor can still be called after its removal.
    if (this.lifetime.endedBy) return;
    this.pairing.lineArrived();
    this.options.onFrame(line);
  }

  private async write(port: SerialPort, frame: string): Promise<void> {
    // Without response is faster, but a device that wants a PIN drops such a write unseen.
    const mayPair = !this.pairing.deviceHasSpoken;
    const withResponse = port.writesWithResponse(mayPair || this.hasStalledBefore);
    // Android holds every write while it pairs. iOS holds only those with response.
    const mayBeHeld = mayPair && (this.android || withResponse);
    try {
      await this.lifetime.step(
        () => this.pairing.repeatWhileRefused(() => port.write(frame, withResponse)),
        mayBeHeld ? PAIRING_DEADLINE_MS : WRITE_DEADLINE_MS,
      );
    } catch (error) {
      const stalled = error instanceof LinkError && !this.lifetime.endedBy;
      if (stalled && !withResponse && !this.android)
        this.options.stallingDevices.add(this.options.deviceId);
      // A stalled write is still outstanding, and the frames behind it are stale.
      if (stalled || toLinkError(error).failure === 'pinRefused') this.fail(error);
      throw toLinkError(error);
    }
  }
}
