import { useEffect, useState } from 'react';

import { selectRadioProblem } from '@/redux/selectors';
import type { AppThunk } from '@/redux/types';

import { useAppDispatch, useAppSelector } from './store';

/**
 * Runs a scan or a connect while the component shows, and again once the radio can be used.
 * Returns a function that starts it afresh.
 */
export function useRadioTask(task: (signal: AbortSignal) => AppThunk<Promise<void>>) {
  const dispatch = useAppDispatch();
  const blocked = useAppSelector(selectRadioProblem) !== null;
  const [run, setRun] = useState({ count: 0, blocked });
  // Becoming blocked starts nothing, or a refused permission would be asked for again at once.
  if (run.blocked !== blocked) setRun({ count: run.count + Number(!blocked), blocked });

  useEffect(() => {
    const running = new AbortController();
    void dispatch(task(running.signal));
    return () => running.abort();
  }, [dispatch, task, run.count]);

  return () => setRun({ count: run.count + 1, blocked });
}
