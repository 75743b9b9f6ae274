// An editor's Save: the edit, then a plain account of how far it got.
import type { BarConfig, Edit } from '@/domain/schemas';
import { settingLabel, settingsOf } from '@/domain/settings';

import { editOrResend, type EditResult, type SettingVerdict } from './editThunks';
import { selectConfig } from './selectors';
import type { AppThunk } from './types';

/** A setting that the bar did not take. */
export type Setback = Pick<SettingVerdict, 'key' | 'failure'> & {
  label: string;
  /** The phone has stored the new value all the same. Otherwise it went back to the old one. */
  kept: boolean;
};

export type SaveResult =
  Extract<EditResult, { saved: false }> | { saved: true; setbacks: Setback[] };

function setbackOf(config: BarConfig, { key, verdict, failure }: SettingVerdict): Setback[] {
  const setting = settingsOf(config).get(key);
  if (!setting || (verdict !== 'reverted' && verdict !== 'failed')) return [];
  return [{ key, failure, label: settingLabel(config, setting), kept: verdict === 'failed' }];
}

function successMessage({ settings, resending }: Extract<EditResult, { saved: true }>): string {
  const verdicts = settings.map(({ verdict }) => verdict);
  if (resending) return 'Saved. Resending what the bar has not confirmed.';
  if (verdicts.includes('pending')) return 'Saved. It will be sent on the next connection.';
  const confirmed = verdicts.length > 0 && verdicts.every((verdict) => verdict === 'confirmed');
  return confirmed ? 'Saved. The bar has confirmed it.' : 'Saved.';
}

/** Announces a save that went through whole. The editor and the alerts tell of any other. */
export const saveEdit =
  (barId: string, edit: Edit): AppThunk<Promise<SaveResult>> =>
  async (dispatch, getState, { feedback }) => {
    const result = await dispatch(editOrResend(barId, edit));
    if (!result.saved) return result.cause === 'running' ? dispatch(refuseWhileRunning()) : result;
    const config = selectConfig(getState(), barId);
    const setbacks = config ? result.settings.flatMap((verdict) => setbackOf(config, verdict)) : [];
    if (setbacks.length === 0) feedback.toast('info', successMessage(result));
    return { saved: true, setbacks };
  };

export const refuseWhileRunning =
  (): AppThunk<SaveResult> =>
  (_dispatch, _getState, { feedback }) => {
    feedback.toast('alarm', 'Nothing was changed. The bar may still be running.');
    return { saved: false, cause: 'running' };
  };
