import type { Evidence } from '@/linkCheck/evidence';
import { type AppAndPhone, reportOf } from '@/linkCheck/report';

import { selectNotices } from './notices';
import { selectConfig, selectRadioProblem } from './selectors';
import type { AppThunk } from './types';

/** Only reads: it changes no state and sends the bar nothing. */
export const gatherEvidence =
  (): AppThunk<Evidence> =>
  (_dispatch, getState, { link }) => {
    const state = getState();
    const { barId, device, settings, heard } = state.live;
    const { status, failure } = state.live.link;
    const { scan } = state.radio;
    // A scan's result is kept only while it shows, so it is newer than the last connect.
    const scanFailed = status === 'idle' && scan.phase === 'ended' && scan.devices.length === 0;
    const recording = link.read(device?.id ?? null);
    const heardLast = recording.latestStats.flatMap(({ address, present }) =>
      present ? address : [],
    );
    return {
      config: scanFailed ? undefined : selectConfig(state, barId),
      device: scanFailed ? null : device,
      status,
      failure: selectRadioProblem(state) ?? (scanFailed ? scan.failure : failure),
      nothingFound: scanFailed,
      settings,
      heard: status === 'connected' ? heard : heardLast,
      notices: selectNotices(state),
      recording,
    };
  };

export const measureSignal =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { link }) =>
    link.measureSignal();

export const shareReport =
  (appAndPhone: AppAndPhone): AppThunk<Promise<void>> =>
  (dispatch, getState, { files, clock, feedback }) => {
    const alerts = getState().alerts.events.map((event) => ({
      ...event,
      barName: selectConfig(getState(), event.barId)?.bar.name,
    }));
    const occasion = { ...appAndPhone, at: clock.wallTime(), alerts };
    const { name, text } = reportOf(dispatch(gatherEvidence()), occasion);
    return files.share(name, text, 'text/plain').catch(() => {
      feedback.toast('alarm', 'Could not share the report. The phone’s storage may be full.');
    });
  };
