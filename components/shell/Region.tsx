import { type ReactNode, useState } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '@/hooks/store';
import { createStoreRegions } from '@/redux/storeRegions';
import { afterPaint } from '@/utils/afterPaint';

const regionOf = createStoreRegions(afterPaint);

/**
 * Draws its own taps at once, and those made elsewhere a frame later, so that a tapped control never
 * waits for all that it changes. `useDeferredValue` could lag by seconds here, since each report
 * from the bar restarts its render.
 */
export function Region({ children }: { children: ReactNode }) {
  const outer = useAppStore();
  const [store] = useState(() => regionOf(outer));
  return <Provider store={store}>{children}</Provider>;
}
