import { moduleAtLimit, stepCylinders } from '@/domain/cylinders';
import { moduleName } from '@/domain/modules';

import { operate } from './controlThunks';
import { selectLinkedConfig } from './selectors';
import type { AppThunk } from './types';

/** Returns why the step is refused, or null if it is on its way. */
export const nudgeAllCylinders =
  (direction: 1 | -1): AppThunk<string | null> =>
  (dispatch, getState) => {
    const config = selectLinkedConfig(getState());
    const stuck = config && moduleAtLimit(config, direction);
    if (stuck) return `${moduleName(stuck)} is at its limit`;
    dispatch(operate(stepCylinders(direction)));
    return null;
  };
