import type { ConnectionPriority, Subscription } from 'react-native-ble-plx';

import { type BarLinkState, LinkError } from '@/link/barLink';
import type { Clock } from '@/link/clock';
import { Listeners } from '@/link/listeners';

import { type BarService, discoverBarService } from './barService';
import type { BleRadio } from './bleRadio';
import { withDeadline } from './deadline';
import { ignore, isDisconnection, toLinkError } from './errors';
import { isAndroid, type Manager } from './phone';

/** Without a timeout, iOS tries for ever. */
const CONNECT_TIMEOUT_MS = 8000;
const STEP_DEADLINE_MS = 10_000;
const WRITE_DEADLINE_MS = 3000;
const CANCEL_DEADLINE_MS = 2000;
const HIGH_PRIORITY: ConnectionPriority.High = 1;

type Outlets = { frames: Listeners<string>; states: Listeners<BarLinkState> };

/** One attempt to reach a bar, and the connection that comes of it. Once closed, it stays silent. */
export class Connection {
  private readonly closing = new Listeners<LinkError>();
  private closedBy: LinkError | undefined;
  private attempt: { manager: Manager; outcome: Promise<unknown>; pending: boolean } | undefined;
  private service: BarService | undefined;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly clock: Clock,
    private readonly radio: BleRadio,
    private readonly outlets: Outlets,
    private readonly deviceId: string,
    /** Settles when the phone has let go of earlier connections and, after `close`, of this one. */
    private released: Promise<void>,
  ) {}

  async open(): Promise<void> {
    try {
      // Native connects that overlap both fail.
      await this.step(() => this.released);
      const manager = await this.step(() => this.radio.readyManager());
      const android = isAndroid(this.radio.phone);
      await this.connect(manager).catch((error: unknown) => {
        // Android's GATT error 133 arrives as a disconnection, and often passes on a second try.
        if (android && isDisconnection(error)) return this.connect(manager);
        throw error;
      });
      const lose = () => void this.close(new LinkError('unreachable'));
      this.listen(() => manager.onDeviceDisconnected(this.deviceId, lose));
      const service = await this.step(() => discoverBarService(manager, this.deviceId));
      if (android) {
        manager.requestConnectionPriorityForDevice(this.deviceId, HIGH_PRIORITY).catch(ignore);
      }
      this.listen(() => service.monitor((frame) => this.deliver(frame), lose));
      this.service = service;
    } catch (error) {
      void this.close(toLinkError(error));
      throw this.closedBy;
    }
    this.outlets.states.emit('connected');
  }

  /** iOS has no write queue, so each write waits for the one before. */
  async send(frame: string): Promise<void> {
    const { service } = this;
    if (!service || this.closedBy) throw new LinkError('unreachable');
    const written = this.lastWrite.then(() => this.write(service, frame));
    this.lastWrite = written.catch(ignore);
    return written;
  }

  close(reason: LinkError): Promise<void> {
    if (this.closedBy) return this.released;
    this.closedBy = reason;
    this.closing.emit(reason);
    this.released = this.released.then(() => this.release());
    if (this.service) this.outlets.states.emit('disconnected');
    return this.released;
  }

  private connect(manager: Manager): Promise<unknown> {
    return this.step(() => {
      const outcome = manager.connectToDevice(this.deviceId, { timeout: CONNECT_TIMEOUT_MS });
      const attempt = { manager, outcome, pending: true };
      this.attempt = attempt;
      return outcome.finally(() => (attempt.pending = false));
    });
  }

  private async write(service: BarService, frame: string): Promise<void> {
    try {
      await this.step(() => service.write(frame), WRITE_DEADLINE_MS);
    } catch (error) {
      // Past its deadline the write is still outstanding, and the frames behind it are stale.
      if (error instanceof LinkError) void this.close(error);
      throw toLinkError(error);
    }
  }

  private deliver(frame: string): void {
    // A monitor can still be called after its removal.
    if (!this.closedBy) this.outlets.frames.emit(frame);
  }

  private async release(): Promise<void> {
    if (!this.attempt) return;
    const { manager, outcome, pending } = this.attempt;
    const cancel = () => {
      const cancelled = manager.cancelDeviceConnection(this.deviceId);
      return withDeadline(this.clock, CANCEL_DEADLINE_MS, cancelled).catch(ignore);
    };
    await cancel();
    // A cancel can overtake the connect that it is meant for, which then succeeds after all.
    if (pending) await withDeadline(this.clock, STEP_DEADLINE_MS, outcome).then(cancel, ignore);
  }

  private async step<Result>(start: () => Promise<Result>, ms = STEP_DEADLINE_MS): Promise<Result> {
    if (this.closedBy) throw this.closedBy;
    return withDeadline(this.clock, ms, start(), this.closing);
  }

  private listen(subscribe: () => Subscription): void {
    if (this.closedBy) throw this.closedBy;
    const subscription = subscribe();
    this.closing.add(() => subscription.remove());
  }
}
