// uuid needs it before the first id is made.
import 'react-native-get-random-values';

import { ExpoRoot, router } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren, useEffect } from 'react';
import { Provider } from 'react-redux';

import { HtmlViewerContext, type HtmlViewerProps } from '@/hooks/htmlViewer';
import { loadBars } from '@/redux/barThunks';
import { windowOpened } from '@/redux/phoneThunks';
import { selectLinkedBarId } from '@/redux/selectors';
import { createAppStore } from '@/redux/store';
import { inRegions } from '@/redux/storeRegions';
import type { Services } from '@/redux/types';
import { afterPaint } from '@/utils/afterPaint';
import { toast } from '@/utils/toasts';

type AppServices = Omit<Services, 'feedback'> & {
  HtmlViewer: ComponentType<HtmlViewerProps>;
  /** Wraps the router, and can use the store. */
  Surround?: ComponentType<PropsWithChildren>;
};

function showControl(barId: string): void {
  const control = { pathname: '/control', params: { barId } };
  if (router.canDismiss()) router.dismissTo(control);
  else router.navigate(control);
}

export function createApp({ HtmlViewer, Surround = Fragment, ...services }: AppServices) {
  void preventAutoHideAsync();
  const store = createAppStore({ ...services, feedback: { toast } });
  void store.dispatch(loadBars());
  services.background.onEvent((event) => {
    const barId = selectLinkedBarId(store.getState());
    if (event === 'open' && barId !== null) showControl(barId);
  });
  const outermostRegion = inRegions(store, afterPaint);
  const routes = require.context('../app');
  const viewer = { Viewer: HtmlViewer };

  return function App() {
    // The store outlives the React tree, which Android takes down with its window.
    useEffect(() => store.dispatch(windowOpened()), []);
    return (
      <Provider store={outermostRegion}>
        <HtmlViewerContext value={viewer}>
          <Surround>
            <ExpoRoot context={routes} />
          </Surround>
        </HtmlViewerContext>
      </Provider>
    );
  };
}
