// Adds, changes and deletes bars and their modules. None of these rewires or drops a running bar.
import { v4 as uuid } from 'uuid';

import { type BarDetails, newBarConfig } from '@/domain/defaults';
import { changeBar, changeModule, inTurn } from '@/domain/edits';
import { adoptFoundModules } from '@/domain/foundModules';
import { nextModule, placeModule, resizeBar } from '@/domain/modules';
import type { BarModule } from '@/domain/schemas';

import { barRemoved, barsLoaded, barsUnreadable } from './barsSlice';
import { switchOff } from './controlThunks';
import { editBar, storeConfig } from './editThunks';
import { refuseWhileRunning, saveEdit, type SaveResult } from './saveThunks';
import { selectConfig, selectMayBeRunning, selectOtherOwner } from './selectors';
import { barChosen } from './setupSlice';
import type { AppThunk } from './types';

export const newId = (): string => uuid();

export const loadBars =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    dispatch(await database.loadAll().then(barsLoaded, () => barsUnreadable()));
  };

/** A device belongs to one bar. Dispatch this right before the new owner's save, to store both or neither. */
export const unpairOtherOwner =
  (deviceId: string | null, newOwnerId: string): AppThunk =>
  (dispatch, getState) => {
    const owner = selectOtherOwner(getState(), deviceId, newOwnerId);
    if (owner) void dispatch(editBar(owner.id, changeBar({ deviceId: null, deviceName: null })));
  };

/** Resolves with whether the link has ended. It stays up while the bar may be running. */
const endLinkOnceOff =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { session }) => {
    if (selectMayBeRunning(getState()) && !(await dispatch(switchOff()))) return false;
    session.close();
    return true;
  };

export const addBar =
  (details: BarDetails, id = newId()): AppThunk<Promise<SaveResult>> =>
  async (dispatch, _getState, { clock, feedback }) => {
    const createdAt = new Date(clock.wallTime()).toISOString();
    const config = changeBar({ id })(newBarConfig(details, newId, createdAt));
    dispatch(unpairOtherOwner(details.deviceId, id));
    const result = await dispatch(storeConfig(config));
    if (!result.saved) return result;
    dispatch(barChosen(id));
    feedback.toast('info', 'Saved.');
    return { saved: true, setbacks: [] };
  };

export const saveBarDetails =
  (barId: string, details: BarDetails): AppThunk<Promise<SaveResult>> =>
  async (dispatch, getState) => {
    const pairedAnew = details.deviceId !== selectConfig(getState(), barId)?.bar.deviceId;
    if (pairedAnew && getState().live.barId === barId && !(await dispatch(endLinkOnceOff())))
      return dispatch(refuseWhileRunning());
    dispatch(unpairOtherOwner(details.deviceId, barId));
    return dispatch(
      saveEdit(barId, inTurn(changeBar(details), resizeBar(details.moduleCount, newId))),
    );
  };

/**
 * Changes a module, or adds one if the bar has none with this id. The module `swapWithId` takes the
 * address that this one gives up.
 */
export const saveModule = (
  barId: string,
  moduleId: string | null,
  fields: Partial<BarModule>,
  swapWithId?: string,
) =>
  saveEdit(barId, (config) => {
    const module =
      config.modules.find(({ id }) => id === moduleId) ??
      nextModule(config.modules, moduleId ?? newId());
    const placed = placeModule({ ...module, ...fields })(config);
    return swapWithId ? changeModule(swapWithId, { address: module.address })(placed) : placed;
  });

export const saveFoundModules = (barId: string, addresses: readonly number[]) =>
  saveEdit(barId, adoptFoundModules(addresses, newId));

/** Resolves with whether the bar is gone. */
export const deleteBar =
  (barId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { writer, feedback }) => {
    if (getState().live.barId === barId && !(await dispatch(endLinkOnceOff())))
      return dispatch(refuseWhileRunning()).saved;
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
