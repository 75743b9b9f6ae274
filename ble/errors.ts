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

const TIMED_OUT: BleErrorCode.OperationTimedOut = 3;
const DISCONNECTED: BleErrorCode.DeviceDisconnected = 201;
const SUBSCRIBE_FAILED: BleErrorCode.CharacteristicNotifyChangeFailed = 403;

/** The systems' own codes for a link that is not paired as the device demands. */
const NOT_PAIRED: Record<'att' | 'android' | 'ios', (number | null)[]> = {
  att: [5, 12, 15], // Insufficient authentication, key size or encryption
  android: [137], // AuthFail
  ios: [14, 15], // The device has forgotten the pairing; encryption timed out
};

const isBleError = (error: unknown): error is BleError =>
  error instanceof Error && 'errorCode' in error;

const hasCode = (code: BleErrorCode) => (error: unknown) =>
  isBleError(error) && error.errorCode === code;

export const isTimeout = hasCode(TIMED_OUT);
export const isDisconnection = hasCode(DISCONNECTED);
export const isSubscribeFailure = hasCode(SUBSCRIBE_FAILED);

const isNotPaired = (error: BleError) =>
  NOT_PAIRED.att.includes(error.attErrorCode) ||
  NOT_PAIRED.android.includes(error.androidErrorCode) ||
  NOT_PAIRED.ios.includes(error.iosErrorCode);

export function toLinkError(error: unknown): LinkError {
  if (error instanceof LinkError) return error;
  if (!isBleError(error)) return new LinkError('unreachable');
  if (isNotPaired(error)) return new LinkError('pinRefused');
  return new LinkError(FAILURES[error.errorCode] ?? 'unreachable');
}

/** For native calls whose failure leaves nothing to do, such as ending what has already ended. */
export const ignore = (): void => {};
