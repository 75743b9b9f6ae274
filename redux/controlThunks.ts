// The operator's gestures on the connected bar. Each checks its guards as it happens.
import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { FoldDirection, ForkField, Level, Mode } from '@/domain/choices';
import { changeBar, changeModule } from '@/domain/edits';
import { forkLimit, moveForks } from '@/domain/forkHeights';
import { HEIGHT_STEP_MM } from '@/domain/limits';
import { type Edit, firstProblem } from '@/domain/schemas';
import { typedNumber } from '@/domain/typedNumber';
import type { StartResult } from '@/link/startUp';

import { editOrResend } from './editThunks';
import { selectControlsReady, selectLinkedConfig } from './selectors';
import type { AppThunk } from './types';

export const operate =
  (edit: Edit): AppThunk =>
  (dispatch, getState) => {
    if (selectControlsReady(getState())) void dispatch(editOrResend(getState().live.barId, edit));
  };

/** A run of steps keeps the same limit, so its schema is built once. */
const forkHeightSchema = lruMemoize(typedNumber, shallowEqual);

/** Returns why the height is refused, or null if it is on its way. */
export const enterForkHeight =
  (field: ForkField, typed: string, together: boolean): AppThunk<string | null> =>
  (dispatch, getState) => {
    const bar = selectLinkedConfig(getState())?.bar;
    if (!bar || !selectControlsReady(getState())) return 'Not sent: the link is not ready';
    const { data, error } = forkHeightSchema(forkLimit(bar, field, together)).safeParse(typed);
    if (error) return firstProblem(error);
    dispatch(operate(changeBar(moveForks(bar, field, data, together))));
    return null;
  };

/** Adds to the latest requested height, not the confirmed one, so that no tap is lost. */
export const nudgeForkHeight =
  (field: ForkField, direction: 1 | -1, together: boolean): AppThunk<string | null> =>
  (dispatch, getState) => {
    const bar = selectLinkedConfig(getState())?.bar;
    return bar
      ? dispatch(enterForkHeight(field, `${bar[field] + direction * HEIGHT_STEP_MM}`, together))
      : null;
  };

export const chooseMode =
  (mode: Mode): AppThunk =>
  (dispatch, getState, { session }) => {
    if (selectLinkedConfig(getState())?.bar.mode === mode) session.bar?.repeatMode(mode);
    else dispatch(operate(changeBar({ mode })));
  };

export const chooseResponsiveness = (responsiveness: Level) =>
  operate(changeBar({ responsiveness }));

export const enableModule = (moduleId: string, enabled: boolean) =>
  operate(changeModule(moduleId, { enabled, offByHand: !enabled }));

/** Follows the edits made before it. A bar that lacks settings is switched on only `anyway`. */
export const switchOn =
  (anyway = false): AppThunk<Promise<StartResult>> =>
  async (_dispatch, _getState, { session, writer }) =>
    session.bar?.switchOn(anyway, writer.settled) ?? 'notOn';

/** Resolves with whether the bar confirmed it. */
export const switchOff =
  (): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, { session }) =>
    (await session.bar?.power.switchOff())?.type === 'acknowledged';

export const moveWings =
  (direction: FoldDirection): AppThunk =>
  (_dispatch, _getState, { session }) =>
    session.bar?.moveWings(direction);

export const resend =
  (): AppThunk =>
  (_dispatch, _getState, { session }) =>
    session.bar?.resend();
