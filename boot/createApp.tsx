// uuid needs it before the first id is made.
import 'react-native-get-random-values';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import { HtmlViewerContext, type HtmlViewerProps } from '@/hooks/htmlViewer';
import { loadBars } from '@/redux/barThunks';
import { createAppStore } from '@/redux/store';
import type { Services } from '@/redux/types';
import { vibrateAlarm } from '@/utils/haptics';
import { toast } from '@/utils/toasts';

type AppServices = Omit<Services, 'feedback'> & {
  HtmlViewer: ComponentType<HtmlViewerProps>;
  /** Wraps the router, and can use the store. */
  Surround?: ComponentType<PropsWithChildren>;
};

export function createApp({ HtmlViewer, Surround = Fragment, ...services }: AppServices) {
  void preventAutoHideAsync();
  const store = createAppStore({ ...services, feedback: { toast, vibrateAlarm } });
  void store.dispatch(loadBars());
  const routes = require.context('../app');
  const viewer = { Viewer: HtmlViewer };

  return function App() {
    return (
      <Provider store={store}>
        <HtmlViewerContext value={viewer}>
          <Surround>
            <ExpoRoot context={routes} />
          </Surround>
        </HtmlViewerContext>
      </Provider>
    );
  };
}
