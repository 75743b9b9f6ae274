import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { useStableCallback } from './useStableCallback';

const LONGEST_PRESS_MS = 60_000;
/** A press this soon after the gesture comes from the same touch. */
const SAME_TOUCH_MS = 500;

/**
 * Lets a button that switches the bar off hear a tap by two routes. React Native gives every touch
 * to the first finger's target, and on Android to no one once a list has scrolled, so a thumb that
 * steadies the phone would block `onPress`. Gesture Handler sees each finger by itself.
 */
export function usePowerOffTap(switchOff: () => void, enabled: boolean) {
  const tappedAt = useRef(-Infinity);
  const onTap = useStableCallback(() => {
    switchOff();
    tappedAt.current = performance.now();
  });
  const onPress = useStableCallback(() => {
    if (performance.now() - tappedAt.current > SAME_TOUCH_MS) switchOff();
  });
  const gesture = useMemo(
    () => Gesture.Tap().runOnJS(true).enabled(enabled).maxDuration(LONGEST_PRESS_MS).onStart(onTap),
    [enabled, onTap],
  );
  return { gesture, onPress };
}
