import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { inOrder } from './inOrder';
import type { Screen } from './services';

const AWAKE_TAG = 'bar link';

export function createScreen(): Screen {
  const enqueue = inOrder();
  return {
    onChange(callback) {
      const subscription = AppState.addEventListener('change', (state) => {
        // An inactive iOS app, as under the Control Centre, still runs.
        if (state === 'active' || state === 'background') callback(state === 'active');
      });
      return () => subscription.remove();
    },

    // If the system refuses, the screen locks as usual, which counts as leaving it.
    keepAwake(awake) {
      // Android sets a window's flag only while no tag is held, and a tag outlives its window.
      void enqueue(() => deactivateKeepAwake(AWAKE_TAG));
      if (awake) void enqueue(() => activateKeepAwakeAsync(AWAKE_TAG));
    },
  };
}
