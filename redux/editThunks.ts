// The one way down for every edit: check, show as pending, store, send.
import { type BarConfig, barConfigSchema, type Edit, firstProblem } from '@/domain/schemas';
import { changedSettings, flagPending, settingsOf } from '@/domain/settings';
import type { SettingVerdict } from '@/link/events';

import { reviewMissingModules } from './alertThunks';
import { barChanged, barRemoved, writeEnded } from './barsSlice';
import type { WriteResult } from './barWriter';
import { isConfirmed, selectConfig, selectRemedy } from './selectors';
import type { AppThunk } from './types';

export type { SettingVerdict };

export type EditResult =
  | { saved: false; cause: 'invalid' | 'storage' | 'running' }
  /** One verdict for each setting that the edit changed. `resending`: it started a Resend instead. */
  | { saved: true; settings: SettingVerdict[]; resending?: true };

export const storeConfig =
  (config: BarConfig, isRevert = false): AppThunk<Promise<WriteResult>> =>
  async (dispatch, getState, { writer, feedback }) => {
    const { error } = barConfigSchema.safeParse(config);
    if (error) {
      feedback.toast('alarm', firstProblem(error));
      return 'unsaved';
    }
    dispatch(barChanged(config));
    dispatch(reviewMissingModules());
    const result = await writer.save(config, isRevert);
    if (result !== 'unsaved' && getState().bars.storageFailing) dispatch(writeEnded(true));
    return result;
  };

export const editBar =
  (barId: string | null, edit: Edit, isRevert = false): AppThunk<Promise<EditResult>> =>
  async (dispatch, getState) => {
    const state = getState();
    const before = selectConfig(state, barId);
    if (!before) return { saved: false, cause: 'invalid' };
    const edited = edit(before);
    const after = flagPending(before, edited, (key) => isConfirmed(state, edited, key));
    const result = await dispatch(storeConfig(after, isRevert));

    const latest = selectConfig(getState(), barId);
    if (result === 'unsaved' || !latest) return { saved: false, cause: 'storage' };
    const settings = changedSettings(settingsOf(before), settingsOf(after)).map(
      ({ key, value }): SettingVerdict => {
        if (settingsOf(latest).get(key)?.value !== value)
          return { key, verdict: 'reverted', failure: null };
        if (isConfirmed(getState(), latest, key))
          return { key, verdict: 'confirmed', failure: null };
        return { key, verdict: result === 'pending' ? result : 'failed', failure: null };
      },
    );
    return { saved: true, settings };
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

/** After a failed write, the screen and the link go back to what is stored. */
export const restoreStored =
  (barIds: string[]): AppThunk =>
  (dispatch, _getState, { database, session, feedback }) => {
    for (const barId of barIds) {
      const stored = database.read(barId);
      dispatch('bar' in stored ? barChanged(stored) : barRemoved(barId));
      if ('bar' in stored) void session.update(stored, true);
    }
    dispatch(writeEnded(false));
    dispatch(reviewMissingModules());
    feedback.toast('alarm', 'Could not save. The phone’s storage may be full.');
  };

function saveMessage(result: EditResult): string | null {
  if (!result.saved) return null;
  if (result.resending) return 'Saved. Resending what the bar has not confirmed.';
  const verdicts = result.settings.map(({ verdict }) => verdict);
  if (verdicts.length === 0) return 'Saved.';
  if (verdicts.includes('pending')) return 'Saved. It will be sent on the next connection.';
  return verdicts.every((each) => each === 'confirmed') ? 'Saved. The bar has confirmed it.' : null;
}

/** Says how far a save got, unless an alert already does. Resolves with whether it was kept. */
export const announceSave =
  (saving: Promise<EditResult>): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, { feedback }) => {
    const result = await saving;
    const message = saveMessage(result);
    if (message) feedback.toast('info', message);
    return result.saved && result.settings.every(({ verdict }) => verdict !== 'reverted');
  };

/** An editor's Save. */
export const saveEdit =
  (barId: string, edit: Edit): AppThunk<Promise<boolean>> =>
  (dispatch) =>
    dispatch(announceSave(dispatch(editOrResend(barId, edit))));
