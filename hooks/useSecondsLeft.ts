import { useSyncExternalStore } from 'react';

import { secondsUntil } from '@/redux/scanThunks';

import { useAppDispatch } from './store';

function subscribeToTicks(onTick: () => void) {
  const ticking = setInterval(onTick, 250);
  return () => clearInterval(ticking);
}

export function useSecondsLeft(deadline: number | null): number | null {
  const dispatch = useAppDispatch();
  return useSyncExternalStore(subscribeToTicks, () =>
    deadline === null ? null : dispatch(secondsUntil(deadline)),
  );
}
