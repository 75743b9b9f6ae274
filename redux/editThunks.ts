// The one way down for every edit: check, show as pending, store, send.
import { type BarConfig, barConfigSchema, type Edit, firstProblem } from '@/domain/schemas';
import { changedSettings, flagPending, settingsOf } from '@/domain/settings';

import { clearAlert, reviewMissingModules } from './alertThunks';
import { barRemoved, barChanged } from './barsSlice';
import type { WriteResult } from './barWriter';
import { isConfirmed, selectConfig, selectRemedy } from './selectors';
import type { AppThunk } from './types';

/** `stored`: the edit holds nothing that the bar needs to know. */
export type EditResult = WriteResult | 'stored' | 'resending';

export const storeConfig =
  (config: BarConfig, isRevert = false): AppThunk<Promise<WriteResult>> =>
  async (dispatch, _getState, { writer, feedback }) => {
    const { error } = barConfigSchema.safeParse(config);
    if (error) {
      feedback.toast('alarm', firstProblem(error));
      return 'unsaved';
    }
    dispatch(barChanged(config));
    dispatch(reviewMissingModules());
    return writer.save(config, isRevert);
  };

export const editBar =
  (barId: string | null, edit: Edit, isRevert = false): AppThunk<Promise<EditResult>> =>
  async (dispatch, getState) => {
    const state = getState();
    const before = selectConfig(state, barId);
    if (!before) return 'unsaved';
    const edited = edit(before);
    const after = flagPending(before, edited, (key) => isConfirmed(state, edited, key));
    const result = await dispatch(storeConfig(after, isRevert));

    const [had, has] = [settingsOf(before), settingsOf(after)];
    const changed = changedSettings(had, has);
    const latest = selectConfig(getState(), barId);
    if (result === 'unsaved' || !latest) return 'unsaved';
    if (had.size === has.size && changed.length === 0) return 'stored';
    if (result !== 'confirmed') return result;

    // The link answers for the latest values, which a revert or a later edit may have changed.
    if (changed.some(({ key, value }) => settingsOf(latest).get(key)?.value !== value))
      return 'reverted';
    if (changed.some(({ key }) => !isConfirmed(getState(), latest, key))) return 'incomplete';
    if (!isRevert) dispatch(clearAlert('command', state.alerts.lastId));
    return result;
  };

/** Someone who enters the value that already shows is trying again, if the bar lacks anything. */
export const editOrResend =
  (barId: string | null, edit: Edit): AppThunk<Promise<EditResult>> =>
  async (dispatch, getState, { session }) => {
    const result = await dispatch(editBar(barId, edit));
    const lacking = getState().live.barId === barId && selectRemedy(getState()) === 'resend';
    if (result !== 'stored' || !lacking) return result;
    session.bar?.resend();
    return 'resending';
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
    dispatch(reviewMissingModules());
    feedback.toast('alarm', 'Could not save. The phone’s storage may be full.');
  };

const SAVE_MESSAGES: Partial<Record<EditResult, string>> = {
  stored: 'Saved.',
  resending: 'Saved. Resending what the bar has not confirmed.',
  confirmed: 'Saved. The bar has confirmed it.',
  pending: 'Saved. It will be sent on the next connection.',
};

/** Says how far a save got, unless an alert already does. Resolves with whether it was kept. */
export const announceSave =
  (saving: Promise<EditResult>): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, { feedback }) => {
    const result = await saving;
    const message = SAVE_MESSAGES[result];
    if (message) feedback.toast('info', message);
    return result !== 'unsaved' && result !== 'reverted';
  };

/** An editor's Save. */
export const saveEdit =
  (barId: string, edit: Edit): AppThunk<Promise<boolean>> =>
  (dispatch) =>
    dispatch(announceSave(dispatch(editOrResend(barId, edit))));
