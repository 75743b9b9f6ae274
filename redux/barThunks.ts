import { v4 as uuid } from 'uuid';

import { type BarDetails, newBarConfig } from '@/domain/defaults';
import { changeBar, inTurn } from '@/domain/edits';
import { nextModule, placeModule, resizeBar } from '@/domain/modules';
import type { BarModule } from '@/domain/schemas';

import { barRemoved, barsLoaded, barsUnreadable } from './barsSlice';
import { announceSave, editBar, type EditResult, saveEdit, storeConfig } from './editThunks';
import { selectOtherOwner } from './selectors';
import type { AppThunk } from './types';

const newId = () => uuid();

export const loadBars =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    dispatch(await database.loadAll().then(barsLoaded, () => barsUnreadable()));
  };

/** A device belongs to one bar. Dispatched in one go with the new owner's save, it is stored with it. */
export const unpairOtherOwner =
  (deviceId: string | null, newOwnerId: string): AppThunk =>
  (dispatch, getState) => {
    const owner = selectOtherOwner(getState(), deviceId, newOwnerId);
    if (owner) void dispatch(editBar(owner.id, changeBar({ deviceId: null, deviceName: null })));
  };

export const addBar =
  (details: BarDetails): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, { clock }) => {
    const config = newBarConfig(details, newId, new Date(clock.wallTime()).toISOString());
    dispatch(unpairOtherOwner(details.deviceId, config.bar.id));
    const saving = dispatch(storeConfig(config)).then((result): EditResult =>
      result === 'unsaved' ? { saved: false, cause: 'storage' } : { saved: true, settings: [] },
    );
    return dispatch(announceSave(saving));
  };

export const saveBarDetails =
  (barId: string, details: BarDetails): AppThunk<Promise<boolean>> =>
  (dispatch, getState, { session }) => {
    const { live } = getState();
    if (live.barId === barId && live.device?.id !== details.deviceId) session.close();
    dispatch(unpairOtherOwner(details.deviceId, barId));
    return dispatch(
      saveEdit(barId, inTurn(changeBar(details), resizeBar(details.moduleCount, newId))),
    );
  };

/** Changes a module, or adds one if `moduleId` is null. */
export const saveModule = (barId: string, moduleId: string | null, fields: Partial<BarModule>) =>
  saveEdit(barId, (config) => {
    const module =
      config.modules.find(({ id }) => id === moduleId) ?? nextModule(config.modules, newId());
    return placeModule({ ...module, ...fields })(config);
  });

export const deleteBar =
  (barId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { session, writer, feedback }) => {
    if (getState().live.barId === barId) session.close();
    try {
      await writer.remove(barId);
    } catch {
      feedback.toast('alarm', 'Could not delete. The phone’s storage may be full.');
      return false;
    }
    dispatch(barRemoved(barId));
    feedback.toast('info', 'Bar deleted.');
    return true;
  };
