import { failureOf } from '@/link/barLink';
import type { RadioStatus, SystemSetting } from '@/link/radio';

import { silence } from './alertThunks';
import { type Device, liveChanged } from './liveSlice';
import { deviceFound, radioChanged, scanCleared, scanEnded, scanStarted } from './radioSlice';
import { selectLinkedBarId } from './selectors';
import type { AppThunk } from './types';

export const SCAN_SECONDS = 10;

const requestRadio =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { radio }) =>
    dispatch(radioChanged(await radio.request())).payload === 'ready';

export const followRadio =
  (status: RadioStatus): AppThunk =>
  (dispatch, getState, { session }) => {
    if (status === getState().radio.status) return;
    dispatch(radioChanged(status));
    if (status === 'ready') void session.tryNow();
  };

/** Aborting ends the scan and forgets its results. */
export const scanForBars =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { link, clock }) => {
    if (!(await dispatch(requestRadio())) || signal.aborted) return;
    const scan = link.scan(SCAN_SECONDS * 1000);
    dispatch(scanStarted(clock.now() + SCAN_SECONDS * 1000));
    signal.addEventListener('abort', () => {
      void scan.return?.();
      dispatch(scanCleared());
    });
    let failure = null;
    try {
      for await (const device of scan) if (!signal.aborted) dispatch(deviceFound(device));
    } catch (error) {
      failure = failureOf(error);
    }
    if (!signal.aborted) dispatch(scanEnded(failure));
  };

/** Aborting cancels the attempt, but keeps a link on which the bar has answered. */
export const connectBar =
  (barId: string, device: Device, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { session, database, background }) => {
    if (selectLinkedBarId(getState()) === barId) return;
    session.close();
    dispatch(liveChanged({ barId, device, unlisted: [] }));
    if (!(await dispatch(requestRadio())) || signal.aborted) return;
    // Its prompt covers the app, so it must be over before Power can be tapped.
    await background.askPermission();
    if (signal.aborted) return;
    const stored = database.read(barId);
    if (!('bar' in stored)) return;
    session.open(stored, device.id);
    signal.addEventListener('abort', () => {
      const { status } = getState().live.link;
      if (status === 'connecting' || status === 'idle') session.close();
    });
  };

export const reconnect =
  (): AppThunk =>
  (dispatch, _getState, { session }) => {
    dispatch(silence());
    void session.tryNow();
  };

export const disconnect =
  (): AppThunk =>
  (_dispatch, _getState, { session }) =>
    session.close();

export const appLeftScreen =
  (): AppThunk =>
  (_dispatch, _getState, { watch }) =>
    watch.leaveScreen();

export const appReturned =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { watch, radio }) => {
    watch.returnToScreen();
    // The permission may have been changed in the system's settings, which reports nothing.
    if (getState().radio.status !== null) dispatch(followRadio(await radio.check()));
  };

export const openSystemSetting =
  (setting: SystemSetting): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { radio, feedback }) =>
    radio
      .openSettings(setting)
      .catch(() => feedback.toast('alarm', 'Could not open it. Use the phone’s Settings app.'));

export const secondsUntil =
  (deadline: number): AppThunk<number> =>
  (_dispatch, _getState, { clock }) =>
    Math.max(0, Math.ceil((deadline - clock.now()) / 1000));
