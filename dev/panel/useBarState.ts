import { useCallback, useSyncExternalStore } from 'react';

import type { SimulatedBar } from '../bar/simulatedBar';

export function useFaults(bar: SimulatedBar) {
  const subscribe = useCallback((onChange: () => void) => bar.faultChanges.add(onChange), [bar]);
  return useSyncExternalStore(subscribe, () => bar.faults);
}

export function useTraits(bar: SimulatedBar) {
  const subscribe = useCallback((onChange: () => void) => bar.traitChanges.add(onChange), [bar]);
  return useSyncExternalStore(subscribe, () => bar.traits);
}
