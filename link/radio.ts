import type { LinkFailure, Unsubscribe } from './barLink';

export type RadioStatus = 'ready' | Extract<LinkFailure, 'unsupported' | 'denied' | 'bluetoothOff'>;

export type SystemSetting = 'permissions' | 'bluetooth' | 'location';

/** The phone's Bluetooth permission and radio. Location being off shows only as a failed scan. */
export interface Radio {
  /** Asks for the permission if it is missing, and waits until the radio's state is known. */
  request(): Promise<RadioStatus>;
  /** As `request`, but asks nothing: for the return from the system's settings. */
  check(): Promise<RadioStatus>;
  /** Subscribing raises no prompt; changes arrive from the first `request` on. */
  onChange(callback: (status: RadioStatus) => void): Unsubscribe;
  openSettings(setting: SystemSetting): Promise<void>;
}
