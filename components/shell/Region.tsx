import { type ComponentType, memo, type ReactNode, useState } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '@/hooks/store';

/**
 * Draws its own taps at once, and those made elsewhere a frame later, so that a tapped control never
 * waits for all that it changes. `useDeferredValue` could lag by seconds here, since each report
 * from the bar restarts its render.
 */
export function Region({ children }: { children: ReactNode }) {
  const [store] = useState(useAppStore().newRegion);
  return <Provider store={store}>{children}</Provider>;
}

export const asRegion = <Props extends object>(Content: ComponentType<Props>) =>
  memo(function InRegion(props: Props) {
    return (
      <Region>
        <Content {...props} />
      </Region>
    );
  });
