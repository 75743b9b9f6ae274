import type { ConnectionOptions } from 'react-native-ble-plx';

import type { Clock } from '@/link/clock';

import { withDeadline } from './deadline';
import { ignore } from './errors';
import type { Manager } from './phone';

/** Without a timeout, iOS tries for ever. */
const CONNECT_TIMEOUT_MS = 8000;
const CANCEL_DEADLINE_MS = 2000;

/** One call of the library's connect, and the way to undo it whether it has finished or not. */
export class NativeConnect {
  readonly outcome: Promise<unknown>;
  private pending = true;

  constructor(
    private readonly clock: Clock,
    private readonly manager: Manager,
    private readonly deviceId: string,
    options: ConnectionOptions,
  ) {
    this.outcome = manager
      .connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS, ...options })
      .finally(() => (this.pending = false));
  }

  /** Never rejects. */
  async release(): Promise<void> {
    const { clock, outcome, pending } = this;
    const cancel = () => {
      const cancelled = this.manager.cancelDeviceConnection(this.deviceId);
      return withDeadline(clock, CANCEL_DEADLINE_MS, cancelled).catch(ignore);
    };
    await cancel();
    // A cancel can overtake the connect that it is meant for, which then succeeds after all.
    const waitMs = CONNECT_TIMEOUT_MS + CANCEL_DEADLINE_MS;
    if (pending) await withDeadline(clock, waitMs, outcome).then(cancel, ignore);
  }
}
