// The one way up. What the link reports becomes live state, and the failures that it reports are
// remembered until they are made good.
import { commandFaultId } from '@/alerts/entries/commands';
import {
  afterFolding,
  afterPower,
  afterSettings,
  type FailedCommand,
  withFailure,
} from '@/alerts/failedCommands';
import type { SessionEvent } from '@/link/events';

import { alertsChanged, faultsAnswered, faultUnmuted } from './alertsSlice';
import { silence } from './alertThunks';
import { applyLinkEvent } from './linkEvents';
import { selectOpenAlerts } from './notices';
import { selectConfig } from './selectors';
import type { AppThunk } from './types';

/** A new run sounds again for the rows that are still at fault, but not for the start before it. */
const rearmAlarms = (): AppThunk => (dispatch, getState) => {
  const answered = selectOpenAlerts(getState())
    .filter(({ moduleIds }) => moduleIds.length === 0)
    .flatMap(({ faults }) => faults.map(({ id }) => [id, 'answered'] as const));
  dispatch(alertsChanged({ muted: Object.fromEntries(answered) }));
};

export const handleSessionEvent =
  (event: SessionEvent): AppThunk =>
  (dispatch, getState, { clock }) => {
    const before = getState().live;
    dispatch(applyLinkEvent(event));
    const { failedCommands, foldTimedOut } = getState().alerts;
    const remember = (commands: FailedCommand[]) => {
      if (commands !== failedCommands) dispatch(alertsChanged({ failedCommands: commands }));
    };

    switch (event.type) {
      case 'link':
        if (event.report.status === 'idle')
          dispatch(alertsChanged({ failedCommands: [], foldTimedOut: false }));
        return;
      case 'settings':
        return remember(
          afterSettings(failedCommands, before.settings.confirmed, event.report.confirmed),
        );
      case 'power': {
        remember(afterPower(failedCommands, before.power, event.report));
        const tapped = event.report.requested !== before.power.requested && event.report.requested;
        // A driver who switches off has answered whatever was sounding.
        if (tapped) dispatch(tapped === 'off' ? silence() : rearmAlarms());
        return;
      }
      case 'fold': {
        const { state, requested } = event.report;
        remember(afterFolding(failedCommands, before.fold.state, state));
        if (!foldTimedOut) return;
        if (requested) dispatch(faultsAnswered(['foldTimeout']));
        if (state !== 'unknown' && state !== before.fold.state)
          dispatch(alertsChanged({ foldTimedOut: false }));
        return;
      }
      case 'commandFailed': {
        const { command, failure } = event;
        const config = selectConfig(getState(), before.barId);
        if (!config) return;
        remember(withFailure(failedCommands, { command, failure, config, at: clock.now() }));
        const subject = command.kind === 'setting' ? command.setting.key : command.kind;
        return void dispatch(faultUnmuted(commandFaultId(subject)));
      }
      case 'foldTimedOut':
        return void dispatch(alertsChanged({ foldTimedOut: true }));
    }
  };
