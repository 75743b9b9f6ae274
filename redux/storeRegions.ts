import type { AppStore } from './store';
import type { AppDispatch } from './types';

/**
 * Makes views of the store, one for each region of the screen. A tap is drawn at once in the region
 * that dispatched it, and in the regions around that one. The others hear of it after the paint.
 * Only the news waits: every view reads the latest state.
 */
export function createStoreRegions(afterPaint: (run: () => void) => void) {
  const tapped = new Set<AppStore>();
  const waiting = new Set<() => void>();

  function tellTheOthers() {
    tapped.clear();
    const listeners = [...waiting];
    waiting.clear();
    listeners.forEach((listener) => listener());
  }

  return function regionOf(outer: AppStore): AppStore {
    const dispatch: AppDispatch = (action: Parameters<AppDispatch>[0]) => {
      if (tapped.size === 0) afterPaint(tellTheOthers);
      tapped.add(region);
      return outer.dispatch(action);
    };
    const region: AppStore = {
      ...outer,
      dispatch,
      subscribe(listener) {
        const unsubscribe = outer.subscribe(() =>
          tapped.size === 0 || tapped.has(region) ? listener() : waiting.add(listener),
        );
        return () => {
          unsubscribe();
          waiting.delete(listener);
        };
      },
    };
    return region;
  };
}
