import type { AppThunk } from './types';

/** Sounds the alarm for a few seconds, so that the driver can set the volume. */
export const testAlarm =
  (): AppThunk =>
  (_dispatch, _getState, { sounds }) =>
    sounds.testAlarm();

/** Returns what to call when the app's window closes. */
export const windowOpened =
  (): AppThunk<() => void> =>
  (_dispatch, _getState, { watch }) =>
    watch.openWindow();
