import type { BleError, BleErrorCode } from 'react-native-ble-plx';

import { LinkError, type LinkFailure } from '@/link/barLink';

// OperationCancelled (2) is left out on purpose: it is also how Android reports a connect timeout.
const FAILURES: Partial<Record<BleErrorCode, LinkFailure>> = {
  5: 'forgotten', // InvalidIdentifiers
  100: 'unsupported', // BluetoothUnsupported
  101: 'denied', // BluetoothUnauthorized
  102: 'bluetoothOff', // BluetoothPoweredOff
  204: 'forgotten', // DeviceNotFound
  302: 'incompatible', // ServiceNotFound
  404: 'incompatible', // CharacteristicNotFound
  600: 'scanThrottled', // ScanStartFailed
  601: 'locationOff', // LocationServicesDisabled
};

const DISCONNECTED: BleErrorCode.DeviceDisconnected = 201;

const isBleError = (error: unknown): error is BleError =>
  error instanceof Error && 'errorCode' in error;

export const isDisconnection = (error: unknown): boolean =>
  isBleError(error) && error.errorCode === DISCONNECTED;

export function toLinkError(error: unknown): LinkError {
  if (error instanceof LinkError) return error;
  return new LinkError((isBleError(error) && FAILURES[error.errorCode]) || 'unreachable');
}

/** For native calls whose failure leaves nothing to do, such as ending what has already ended. */
export const ignore = (): void => {};
