import { LinkError } from '@/link/barLink';
import type { Clock } from '@/link/clock';

import { isSubscribeFailure, toLinkError } from './errors';
import type { Lifetime } from './lifetime';
import { isAndroid, type Phone } from './phone';
import type { SerialPort } from './serialPort';

/** Bluetooth itself gives up on a pairing after 30 s. */
export const PAIRING_DEADLINE_MS = 35_000;
const LOOK_AGAIN_MS = 1000;
/** A refusal that comes sooner than this is not the user's answer to the PIN dialog. */
const AT_ONCE_MS = 1000;

/**
 * Waits for the phone to pair with a device that wants a PIN. The library tells nothing of pairing,
 * so this goes by signs. The device's first line proves that there is nothing left to wait for.
 */
export class PinPairing {
  deviceHasSpoken = false;
  private onFirstLine = () => {};
  private readonly firstLine = new Promise<void>((resolve) => (this.onFirstLine = resolve));
  private dialog: 'notSeen' | 'open' | 'closed' = 'notSeen';
  private refusedAt = -Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly phone: Phone,
    private readonly lifetime: Lifetime,
  ) {}

  watchForDialog(): void {
    const underDialog = isAndroid(this.phone) ? 'background' : 'inactive';
    this.lifetime.listen(() =>
      this.phone.appState.addEventListener('change', (state) => {
        if (state === underDialog) this.dialog = 'open';
        // An iOS app is also inactive on its way to the background.
        else if (state === 'background') this.dialog = 'notSeen';
        else if (this.dialog === 'open') this.dialog = 'closed';
      }),
    );
  }

  lineArrived(): void {
    this.deviceHasSpoken = true;
    this.onFirstLine();
  }

  /** Most phones hold a request while they pair. Some refuse it at once, and need it again. */
  async repeatWhileRefused(request: () => Promise<unknown>): Promise<void> {
    const askedAt = this.clock.now();
    try {
      await request();
    } catch (error) {
      const atOnce = this.clock.now() - askedAt < AT_ONCE_MS;
      if (this.deviceHasSpoken || !atOnce || !this.mayWantPin(error)) throw error;
      this.refusedAt = this.clock.now();
      await this.lifetime.wait(LOOK_AGAIN_MS, this.firstLine);
      await this.repeatWhileRefused(request);
    }
  }

  /** Resolves on the device's first line, or once nothing suggests that the phone is pairing. */
  async finished(port: SerialPort): Promise<void> {
    do await this.lifetime.wait(LOOK_AGAIN_MS, this.firstLine);
    while (!this.deviceHasSpoken && (await this.isUnderWay(port)));
  }

  /** A phone often reports a wrong or cancelled PIN as a plain disconnection. */
  explain(error: unknown): LinkError {
    const plain = toLinkError(error);
    const wasPairing = !this.deviceHasSpoken && this.dialog !== 'notSeen';
    return wasPairing && plain.failure === 'unreachable' ? new LinkError('pinRefused') : plain;
  }

  /** Android does not say why a subscription failed. */
  private mayWantPin(error: unknown): boolean {
    const unexplained = isAndroid(this.phone) && isSubscribeFailure(error);
    return unexplained || toLinkError(error).failure === 'pinRefused';
  }

  private async isUnderWay(port: SerialPort): Promise<boolean> {
    if (this.clock.now() - this.refusedAt < LOOK_AGAIN_MS + AT_ONCE_MS) return true;
    // Android's dialog looks like any other app in front, and the session waits those out itself.
    if (isAndroid(this.phone)) return false;
    return this.dialog === 'open' || !(await port.isSubscribed());
  }
}
