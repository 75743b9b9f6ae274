import { shallowEqual } from 'react-redux';

import type { AppStore } from './store';
import type { AppDispatch, RootState } from './types';

export type RegionStore = AppStore & { newRegion(): RegionStore };

/** A change of these waits for no frame, since a phone can stop sending frames to an app in view. */
const urgentParts = ({ alerts, phone, live }: RootState) => [alerts, phone, live.link, live.power];

/**
 * Gives each region of the screen a view of the store. A tap is drawn at once in the region that
 * dispatched it, and the others hear of it after the paint. Only the news waits: every view reads
 * the latest state.
 */
export function inRegions(store: AppStore, afterPaint: (run: () => void) => void): RegionStore {
  const tapped = new Set<RegionStore>();
  const waiting = new Set<() => void>();
  let beforeTap: RootState | null = null;

  const mayWait = (region: RegionStore) =>
    beforeTap !== null &&
    !tapped.has(region) &&
    shallowEqual(urgentParts(beforeTap), urgentParts(store.getState()));

  function tellTheOthers() {
    beforeTap = null;
    tapped.clear();
    const listeners = [...waiting];
    waiting.clear();
    listeners.forEach((listener) => listener());
  }

  function newRegion(): RegionStore {
    const dispatch: AppDispatch = (action: Parameters<AppDispatch>[0]) => {
      if (!beforeTap) afterPaint(tellTheOthers);
      beforeTap ??= store.getState();
      tapped.add(region);
      return store.dispatch(action);
    };
    function subscribe(listener: () => void) {
      const unsubscribe = store.subscribe(() =>
        mayWait(region) ? waiting.add(listener) : listener(),
      );
      return () => {
        unsubscribe();
        waiting.delete(listener);
      };
    }
    const region = { ...store, dispatch, subscribe, newRegion };
    return region;
  }

  return newRegion();
}
