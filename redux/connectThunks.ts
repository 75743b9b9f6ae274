import type { RadioStatus, SystemSetting } from '@/link/radio';

import { silence } from './alertThunks';
import { type Device, liveChanged } from './liveSlice';
import { radioChanged } from './radioSlice';
import { selectLinkedBarId } from './selectors';
import type { AppThunk } from './types';

/** Resolves with whether the radio can be used. */
export const requestRadio =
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

/** Aborting cancels the attempt, but keeps a working link, and a failure for Link check. */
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
      if (getState().live.link.status === 'connecting') session.close();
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
