// Every edit takes the same way down: check it, show it as pending, store it, send it.
import { putBack } from '@/domain/putBack';
import { addressesDropped, rewires } from '@/domain/rewiring';
import { type BarConfig, type Edit, problemOfEdit } from '@/domain/schemas';
import { changedSettings, flagPending, type Setting, settingsOf } from '@/domain/settings';
import type { SettingVerdict } from '@/link/events';

import { barChanged, barRemoved, writeEnded } from './barsSlice';
import { addressesRetired } from './liveSlice';
import { isConfirmed, selectConfig, selectMayBeRunning, selectRemedy } from './selectors';
import type { AppThunk } from './types';
import { rememberUnsavedRows } from './unsavedRows';

export type { SettingVerdict };

export type EditResult =
  | { saved: false; cause: 'invalid' | 'storage' | 'running' }
  /** One verdict for each setting that the edit changed. `resending`: it started a Resend instead. */
  | { saved: true; settings: SettingVerdict[]; resending?: true };

export const storeConfig =
  (config: BarConfig): AppThunk<Promise<EditResult>> =>
  async (dispatch, getState, { feedback }) => {
    const problem = problemOfEdit(selectConfig(getState(), config.bar.id), config);
    if (problem) {
      feedback.toast('alarm', problem);
      return { saved: false, cause: 'invalid' };
    }
    dispatch(barChanged(config));
    return (await dispatch(writeConfig(config)))
      ? { saved: true, settings: [] }
      : { saved: false, cause: 'storage' };
  };

export const writeConfig =
  (config: BarConfig): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { writer }) => {
    const stored = await writer.save(config);
    if (stored && getState().bars.storageFailing) dispatch(writeEnded(true));
    return stored;
  };

/** A bar that may be running is switched off before it is rewired, or is left as it is. */
export const editBar =
  (barId: string | null, edit: Edit): AppThunk<Promise<EditResult>> =>
  async (dispatch, getState, { session }) => {
    const before = selectConfig(getState(), barId);
    if (!before) return { saved: false, cause: 'invalid' };
    const after = edit(before);
    const mayRun = () => getState().live.barId === barId && selectMayBeRunning(getState());
    if (!mayRun() || !rewires(before, after)) return dispatch(storeAndSend(before, after));
    await session.bar?.power.switchOff();
    return mayRun() ? { saved: false, cause: 'running' } : dispatch(editBar(barId, edit));
  };

/** Makes the screen and storage follow the link, which has gone back to these values. */
export const followRevert =
  (barId: string, settings: Setting[]): AppThunk =>
  (dispatch, getState, { writer }) => {
    const before = selectConfig(getState(), barId);
    writer.amendWriteUnderWay(barId, putBack(settings));
    if (before) void dispatch(storeAndSend(before, putBack(settings)(before)));
  };

const storeAndSend =
  (before: BarConfig, edited: BarConfig): AppThunk<Promise<EditResult>> =>
  async (dispatch, getState, { session }) => {
    const after = flagPending(before, edited, (key) => isConfirmed(getState(), edited, key));
    const addresses = addressesDropped(before, after);
    if (addresses.length > 0) dispatch(addressesRetired({ barId: after.bar.id, addresses }));
    const result = await dispatch(storeConfig(after));
    if (!result.saved) return result;
    const changed = changedSettings(settingsOf(before), settingsOf(after));
    return { saved: true, settings: await session.verdictsOn(after.bar.id, changed) };
  };

/** Someone who enters the value that already shows is trying again, if the bar lacks anything. */
export const editOrResend =
  (barId: string | null, edit: Edit): AppThunk<Promise<EditResult>> =>
  async (dispatch, getState, { session }) => {
    const result = await dispatch(editBar(barId, edit));
    const lacking = getState().live.barId === barId && selectRemedy(getState()) === 'resend';
    if (!result.saved || result.settings.length > 0 || !lacking) return result;
    session.bar?.resend();
    return { ...result, resending: true };
  };

/** After a failed write, the screen goes back to what the link was last given, or else to what is stored. */
export const restoreStored =
  (barIds: string[]): AppThunk =>
  (dispatch, getState, { database, session }) => {
    for (const barId of barIds) {
      const kept = session.configOf(barId) ?? database.read(barId);
      const unsaved = selectConfig(getState(), barId);
      dispatch('bar' in kept ? barChanged(kept) : barRemoved(barId));
      if (unsaved && 'bar' in kept) dispatch(rememberUnsavedRows(kept, unsaved));
    }
    dispatch(writeEnded(false));
  };
