import { alertsChanged, faultsAnswered } from './alertsSlice';
import { liveChanged } from './liveSlice';
import { selectOpenAlerts } from './notices';
import type { AppThunk } from './types';

/** Ends the sound of every open alert. The banners stay, and a new fault sounds again. */
export const silence = (): AppThunk => (dispatch, getState) => {
  const faults = selectOpenAlerts(getState()).flatMap((alert) => alert.faults);
  if (faults.length > 0) dispatch(faultsAnswered(faults.map(({ id }) => id)));
};

/** Ends what only tells of the past. An alert on a fault that lasts stays. */
export const dismissNotices =
  (): AppThunk =>
  (dispatch, _getState, { session }) => {
    dispatch(alertsChanged({ failedCommands: [], foldTimedOut: false }));
    dispatch(liveChanged({ unlisted: [] }));
    session.bar?.power.dismissWasOn();
  };
