import { withFailure } from '@/alerts/failedCommands';
import type { BarConfig } from '@/domain/schemas';
import { changedSettings, settingsOf } from '@/domain/settings';

import { alertsChanged } from './alertsSlice';
import { selectMayBeRunning } from './selectors';
import type { AppThunk } from './types';

/** On a running bar, a row switch that could not be stored has failed like one that was refused. */
export const rememberUnsavedRows =
  (config: BarConfig, unsaved: BarConfig): AppThunk =>
  (dispatch, getState, { clock }) => {
    if (getState().live.barId !== config.bar.id || !selectMayBeRunning(getState())) return;
    const report = { failure: { type: 'unsaved' }, config, at: clock.now() } as const;
    const failedCommands = changedSettings(settingsOf(config), settingsOf(unsaved))
      .filter(({ name }) => name === 'enabled')
      .reduce(
        (commands, setting) =>
          withFailure(commands, { ...report, command: { kind: 'setting', setting } }),
        getState().alerts.failedCommands,
      );
    dispatch(alertsChanged({ failedCommands }));
  };
