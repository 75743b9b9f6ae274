// uuid needs it before the first id is made.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import { HtmlViewerContext, type HtmlViewerProps } from '@/hooks/htmlViewer';
import type { BarLink } from '@/link/barLink';
import { type Clock, systemClock } from '@/link/clock';
import type { Radio } from '@/link/radio';
import { loadBars } from '@/redux/barThunks';
import { createAppStore } from '@/redux/store';
import { vibrateAlarm } from '@/utils/haptics';
import { toast } from '@/utils/toasts';

type AppServices = {
  createBluetooth(clock: Clock): { link: BarLink; radio: Radio };
  HtmlViewer: ComponentType<HtmlViewerProps>;
  /** Stands around the screens, with access to the store. */
  Surround?: ComponentType<PropsWithChildren>;
};

export function createApp({ createBluetooth, HtmlViewer, Surround = Fragment }: AppServices) {
  void preventAutoHideAsync();
  const store = createAppStore({
    ...createBluetooth(systemClock),
    clock: systemClock,
    storage: AsyncStorage,
    feedback: { toast, vibrateAlarm },
  });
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
