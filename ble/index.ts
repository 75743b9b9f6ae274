import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import type { BarLink } from '@/link/barLink';
import type { Clock } from '@/link/clock';
import type { Radio } from '@/link/radio';

import { BleLink } from './bleLink';
import { BleRadio } from './bleRadio';

/** Touches nothing native until the first call, so that launching the app raises no prompt. */
export function createBluetooth(clock: Clock): { link: BarLink; radio: Radio } {
  const radio = new BleRadio(clock, {
    platform: Platform,
    permissions: PermissionsAndroid,
    linking: Linking,
    appState: AppState,
    createManager: () => new BleManager(),
  });
  return { link: new BleLink(clock, radio), radio };
}
