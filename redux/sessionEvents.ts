// The one way up: what the link reports becomes state, and then alerts.
import { type LinkReport, mayBeRunning, type SessionEvent } from '@/link/events';

import { alertCleared } from './alertsSlice';
import { clearAlert, raiseAlert, raiseFailure, reviewMissingModules } from './alertThunks';
import { applyLinkEvent } from './linkEvents';
import { selectOpenAlerts } from './notices';
import { selectConfig } from './selectors';
import type { AppThunk } from './types';

const followLink =
  (link: LinkReport, before: LinkReport): AppThunk =>
  (dispatch, getState, { feedback }) => {
    const { barId, device, power } = getState().live;
    if (link.status === before.status || !barId || !device) return;

    if (link.status === 'connected') {
      dispatch(clearAlert('link'));
    } else if (link.status === 'lost') {
      const advice = mayBeRunning(power)
        ? 'The bar may still be running. Check it.'
        : 'Check that the bar is near and has power.';
      dispatch(raiseAlert({ kind: 'linkLost', subject: 'link', title: 'Link lost', advice }));
      feedback.vibrateAlarm();
    } else if (link.status === 'idle') {
      selectOpenAlerts(getState()).forEach(({ id }) => dispatch(alertCleared(id)));
    }
  };

export const handleSessionEvent =
  (event: SessionEvent): AppThunk =>
  (dispatch, getState) => {
    const { link, power, fold, modules, settings } = getState().live;
    dispatch(applyLinkEvent(event));
    const config = selectConfig(getState(), getState().live.barId);
    switch (event.type) {
      case 'link':
        return dispatch(followLink(event.report, link));
      case 'settings':
        if (event.report.syncing || event.report.failed.length > 0) return;
        if (settings.syncing) dispatch(clearAlert('command'));
        return dispatch(clearAlert('sync'));
      case 'power':
        if (event.report.confirmed !== power.confirmed || (power.inDoubt && !event.report.inDoubt))
          dispatch(clearAlert('command'));
        return;
      case 'fold':
        if (event.report.state === 'unknown' || event.report.state === fold.state) return;
        if (fold.requested) dispatch(clearAlert('command'));
        return dispatch(clearAlert('fold'));
      case 'presence':
        if (event.report.presence !== modules[event.address]?.presence)
          dispatch(reviewMissingModules());
        return;
      case 'commandFailed':
        return config && dispatch(raiseFailure('command', config, event.command, event.failure));
      case 'syncFailed':
        return config && dispatch(raiseFailure('sync', config, event.command, event.failure));
      case 'foldTimedOut':
        return dispatch(
          raiseAlert({
            kind: 'foldTimeout',
            subject: 'fold',
            title: 'Folding not confirmed',
            advice: 'Look at the wings before you drive on.',
          }),
        );
    }
  };
