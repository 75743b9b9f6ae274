import { WATCH_MS } from '@/domain/watchTimings';

import { phoneChanged } from './phoneSlice';
import type { AppThunk } from './types';

/** Sounds the alarm for a few seconds, so that the driver can set the volume. */
export const testAlarm =
  (): AppThunk =>
  (dispatch, getState, { clock }) => {
    if (getState().phone.testingAlarm) return;
    dispatch(phoneChanged({ testingAlarm: true }));
    clock.after(WATCH_MS.testAlarmFor, () => dispatch(phoneChanged({ testingAlarm: false })));
  };

/** Returns what to call when the app's window closes. */
export const windowOpened =
  (): AppThunk<() => void> =>
  (_dispatch, _getState, { watch }) =>
    watch.openWindow();
