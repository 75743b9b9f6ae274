import { failureOf, type LinkFailure, type ScanOptions } from '@/link/barLink';

import { requestRadio } from './connectThunks';
import { deviceFound, scanCleared, scanEnded, scanStarted } from './radioSlice';
import type { AppThunk } from './types';

export const SCAN_SECONDS = 10;
const TRY_LOCATION_EVERY_MS = 750;
/** The phone refuses a scan at once, so one that lasts this long was allowed. */
const TRIAL_SCAN_MS = 250;

/** Resolves with the reason if the scan failed. */
const scanOnce =
  (signal: AbortSignal, { all = false }: ScanOptions): AppThunk<Promise<LinkFailure | null>> =>
  async (dispatch, _getState, { link, clock }) => {
    const scan = link.scan(SCAN_SECONDS * 1000, { all });
    dispatch(scanStarted({ endsAt: clock.now() + SCAN_SECONDS * 1000, all }));
    signal.addEventListener('abort', () => {
      void scan.return?.();
      dispatch(scanCleared());
    });
    let failure = null;
    try {
      for await (const device of scan) {
        link.noteSignal(device);
        if (!signal.aborted) dispatch(deviceFound(device));
      }
    } catch (error) {
      failure = failureOf(error);
    }
    if (!signal.aborted) dispatch(scanEnded(failure));
    return failure;
  };

/** Android sends no event when Location is switched on, so this tries scans until one starts. */
const waitForLocation =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { link, clock }) => {
    let failure: LinkFailure | null = 'locationOff';
    while (failure === 'locationOff') {
      await new Promise<void>((resolve) => clock.after(TRY_LOCATION_EVERY_MS, resolve));
      if (signal.aborted) return;
      const trial = link.scan(TRIAL_SCAN_MS);
      failure = await trial.next().then(() => null, failureOf);
      void trial.return?.();
    }
  };

/** Aborting ends the scan and forgets its results. */
export const scanForBars =
  (signal: AbortSignal, options: ScanOptions = {}): AppThunk<Promise<void>> =>
  async (dispatch) => {
    if (!(await dispatch(requestRadio()))) return;
    while (!signal.aborted && (await dispatch(scanOnce(signal, options))) === 'locationOff')
      await dispatch(waitForLocation(signal));
  };

export const secondsUntil =
  (deadline: number): AppThunk<number> =>
  (_dispatch, _getState, { clock }) =>
    Math.max(0, Math.ceil((deadline - clock.now()) / 1000));
