import { useMemo, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { useStableCallback } from './useStableCallback';

const LONGEST_PRESS_MS = 60_000;
/** Reports this close together are of one touch. */
const SAME_TOUCH_MS = 300;

/**
 * Lets a button switch the bar off while a thumb steadies the phone, which blocks `onPress`.
 * `onTouchEnd` hears a second finger on iOS and in a browser. Android gives every touch to the first
 * finger's target, and to no one once a list has scrolled, so there only the gesture hears it.
 */
export function usePowerOffTap(switchOff: () => void, enabled: boolean) {
  const tappedAt = useRef(-Infinity);
  const onPress = useStableCallback(() => {
    if (!enabled || performance.now() - tappedAt.current < SAME_TOUCH_MS) return;
    switchOff();
    tappedAt.current = performance.now();
  });
  const gesture = useMemo(
    () =>
      Gesture.Tap().runOnJS(true).enabled(enabled).maxDuration(LONGEST_PRESS_MS).onStart(onPress),
    [enabled, onPress],
  );
  function onTouchEnd({ nativeEvent }: GestureResponderEvent) {
    if (nativeEvent.touches.length > 0) onPress();
  }
  return { gesture, onPress, onTouchEnd };
}
