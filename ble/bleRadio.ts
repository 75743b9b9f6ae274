import type { State, Subscription } from 'react-native-ble-plx';

import { LinkError, type Unsubscribe } from '@/link/barLink';
import type { Clock } from '@/link/clock';
import { Listeners } from '@/link/listeners';
import type { Radio, RadioStatus, SystemSetting } from '@/link/radio';

import { withDeadline } from './deadline';
import { askForPermissions, hasPermissions } from './permissions';
import { isAndroid, type Manager, type Phone } from './phone';

/** Long, because the state on iOS can stay Unknown while the user reads the permission prompt. */
const STATE_DEADLINE_MS = 30_000;

/** Null for a state that passes by itself. */
const STATUSES: Record<State, RadioStatus | null> = {
  Unknown: null,
  Resetting: null,
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'bluetoothOff',
  PoweredOn: 'ready',
};

const ANDROID_SETTINGS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export class BleRadio implements Radio {
  private readonly changes = new Listeners<RadioStatus>();
  private builtManager: Manager | undefined;

  constructor(
    private readonly clock: Clock,
    readonly phone: Phone,
  ) {}

  async request(): Promise<RadioStatus> {
    await askForPermissions(this.phone);
    return this.status();
  }

  async check(): Promise<RadioStatus> {
    // On iOS the first look is itself the prompt, so until then nothing is known to be wrong.
    if (!isAndroid(this.phone) && !this.builtManager) return 'ready';
    return this.status();
  }

  onChange(callback: (status: RadioStatus) => void): Unsubscribe {
    return this.changes.add(callback);
  }

  openSettings(setting: SystemSetting): Promise<void> {
    // iOS lets an app open only its own page.
    return isAndroid(this.phone) && setting !== 'permissions'
      ? this.phone.linking.sendIntent(ANDROID_SETTINGS[setting])
      : this.phone.linking.openSettings();
  }

  /** The manager, once it can scan and connect. Otherwise throws a `LinkError` that says why not. */
  async readyManager(): Promise<Manager> {
    const status = await this.status();
    if (status !== 'ready') throw new LinkError(status);
    return this.manager();
  }

  /** Built once and never destroyed: the library would hand out the dying one again. */
  private manager(): Manager {
    if (!this.builtManager) {
      this.builtManager = this.phone.createManager();
      this.builtManager.onStateChange(async (state) => {
        const status = STATUSES[state];
        if (status) this.changes.emit(await this.unlessDenied(status));
      });
    }
    return this.builtManager;
  }

  private async status(): Promise<RadioStatus> {
    const manager = this.manager();
    let subscription: Subscription;
    const known = new Promise<RadioStatus>((resolve) => {
      subscription = manager.onStateChange((state) => {
        const status = STATUSES[state];
        if (status) resolve(status);
      }, true);
    });
    const status = await withDeadline(this.clock, STATE_DEADLINE_MS, known)
      .catch((): RadioStatus => 'bluetoothOff')
      .finally(() => subscription.remove());
    return this.unlessDenied(status);
  }

  /** Android's radio state says nothing of permissions. */
  private async unlessDenied(status: RadioStatus): Promise<RadioStatus> {
    return status === 'unsupported' || (await hasPermissions(this.phone)) ? status : 'denied';
  }
}
