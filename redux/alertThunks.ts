import type { BarConfig, BarModule } from '@/domain/schemas';
import { settingLabel } from '@/domain/settings';
import type { Failure } from '@/link/commandQueue';
import type { Request } from '@/link/events';

import { alertCleared, type AlertEvent, alertRaised } from './alertsSlice';
import { liveChanged } from './liveSlice';
import { missingNotice, selectMissingModules, selectOpenAlerts } from './notices';
import type { AppThunk, RootState } from './types';

/** Modules report in turn over a second, so a cable that they share fails over that long. */
const GATHER_MISSING_MS = 1000;
/** A module that goes missing again within this time is flickering. */
const FLICKER_MS = 30_000;

type NewAlert = Pick<AlertEvent, 'kind' | 'subject' | 'title' | 'advice'> & { moduleId?: string };

const openAlertOn = (state: RootState, subject: string) =>
  selectOpenAlerts(state).find((alert) => alert.subject === subject);

const record =
  (alert: NewAlert, repeat: boolean): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { barId } = getState().live;
    if (barId)
      dispatch(alertRaised({ moduleId: null, ...alert, barId, repeat, at: clock.wallTime() }));
  };

export const raiseAlert =
  (alert: NewAlert): AppThunk =>
  (dispatch, getState, { feedback }) => {
    dispatch(record(alert, openAlertOn(getState(), alert.subject)?.title === alert.title));
    feedback.toast('alarm', alert.title);
  };

export const clearAlert =
  (subject: string, raisedUpToId = Infinity): AppThunk =>
  (dispatch, getState) => {
    const alert = openAlertOn(getState(), subject);
    if (alert && alert.id <= raisedUpToId) dispatch(alertCleared(alert.id));
  };

const LABELS = { powerOn: 'Power on', powerOff: 'Power off', fold: 'Fold', unfold: 'Unfold' };

export function raiseFailure(
  subject: 'command' | 'sync',
  config: BarConfig,
  command: Request,
  failure: Failure,
): AppThunk {
  const label =
    command.kind === 'setting' ? settingLabel(config, command.setting) : LABELS[command.kind];
  const refused = failure.type === 'refused';
  const cause = `${label}: ${refused ? failure.reason || 'no reason given' : 'no answer'}.`;
  const raise = (title: string, advice: string) =>
    raiseAlert({ kind: 'commandRejected', subject, title, advice });
  if (subject === 'sync') return raise('Sync incomplete', `${cause} Tap Resend.`);
  const stopFailed = command.kind === 'powerOff';
  const refusal = stopFailed ? 'Bar refused to switch off' : 'Bar refused a command';
  return raise(
    refused ? refusal : 'Bar did not respond',
    stopFailed ? `Use the machine’s own stop. ${cause}` : `${cause} Try again.`,
  );
}

/** Keeps one alert open for each enabled module that is missing, and for no other. */
export const reviewMissingModules =
  (): AppThunk =>
  (dispatch, getState, { clock, feedback, missingModules: { gathering, lastAlertAt } }) => {
    const markTold = ({ address }: BarModule) => lastAlertAt.set(address, clock.now());
    const tell = () => {
      const stillMissing = selectMissingModules(getState());
      stillMissing.forEach(markTold);
      if (stillMissing.length > 0) feedback.toast('alarm', missingNotice(stillMissing).title);
    };

    const missing = selectMissingModules(getState());
    for (const { id, moduleId } of selectOpenAlerts(getState())) {
      if (moduleId && !missing.some((module) => module.id === moduleId)) dispatch(alertCleared(id));
    }
    for (const module of missing) {
      if (openAlertOn(getState(), module.id)) continue;
      const repeat = getState().alerts.events.some(
        ({ subject, at }) => subject === module.id && clock.wallTime() - at < FLICKER_MS,
      );
      const { title, advice } = missingNotice([module]);
      dispatch(
        record(
          { kind: 'moduleMissing', subject: module.id, moduleId: module.id, title, advice },
          repeat,
        ),
      );
      if (clock.now() - (lastAlertAt.get(module.address) ?? -Infinity) < FLICKER_MS)
        markTold(module);
      else gathering.start(GATHER_MISSING_MS, tell);
    }
  };

/** Clears what only tells of the past. An alert on a fault that lasts stays. */
export const dismissNotices =
  (): AppThunk =>
  (dispatch, _getState, { session }) => {
    dispatch(clearAlert('command'));
    dispatch(clearAlert('fold'));
    dispatch(liveChanged({ unlisted: [] }));
    session.bar?.power.dismissWasOn();
  };
