import type { AppState, Linking, PermissionsAndroid } from 'react-native';
import type { BleManager } from 'react-native-ble-plx';

export type Manager = Pick<
  BleManager,
  | 'onStateChange'
  | 'startDeviceScan'
  | 'stopDeviceScan'
  | 'connectToDevice'
  | 'cancelDeviceConnection'
  | 'onDeviceDisconnected'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'servicesForDevice'
  | 'characteristicsForDevice'
  | 'readRSSIForDevice'
  | 'requestConnectionPriorityForDevice'
  | 'monitorCharacteristicForDevice'
  | 'writeCharacteristicWithResponseForDevice'
  | 'writeCharacteristicWithoutResponseForDevice'
>;

/** The native parts that this folder works with. */
export type Phone = {
  platform: { OS: string; Version: number | string };
  permissions: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>;
  linking: Pick<typeof Linking, 'openSettings' | 'sendIntent'>;
  appState: Pick<typeof AppState, 'addEventListener'>;
  createManager(): Manager;
};

export const isAndroid = (phone: Phone): boolean => phone.platform.OS === 'android';
