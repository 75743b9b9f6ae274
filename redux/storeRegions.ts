import type { AppStore } from './store';
import type { AppDispatch } from './types';

export type RegionStore = AppStore & { newRegion(): RegionStore };

/**
 * Gives each region of the screen a view of the store. A tap is drawn at once in the region that
 * dispatched it, and the others hear of it after the paint. Only the news waits: every view reads
 * the latest state.
 */
export function inRegions(store: AppStore, afterPaint: (run: () => void) => void): RegionStore {
  const tapped = new Set<RegionStore>();
  const waiting = new Set<() => void>();

  function tellTheOthers() {
    tapped.clear();
    const listeners = [...waiting];
    waiting.clear();
    listeners.forEach((listener) => listener());
  }

  function newRegion(): RegionStore {
    const dispatch: AppDispatch = (action: Parameters<AppDispatch>[0]) => {
      if (tapped.size === 0) afterPaint(tellTheOthers);
      tapped.add(region);
      return store.dispatch(action);
    };
    function subscribe(listener: () => void) {
      const unsubscribe = store.subscribe(() =>
        tapped.size === 0 || tapped.has(region) ? listener() : waiting.add(listener),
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
