import { useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { useStableCallback } from './useStableCallback';

type Options = {
  afterMs: number;
  thenEveryMs?: number;
  disabled?: boolean;
  /** A finger has landed on the button. */
  onBegin?(): void;
  /** Returning false ends the hold, although the finger is still down. */
  onHeld(repeating: boolean): boolean | void;
  /** The finger has slid off, or a scrolling list has taken it. */
  onCancel?(): void;
  onEnd?(): void;
};

/** The finger may move anywhere within the button. */
const ANY_DISTANCE = 10_000;

/**
 * Returns the gesture of a held button. It follows its own finger, whereas Android's `onPressOut`
 * waits for every finger on the screen. The hold ends for good when that finger lifts or slides
 * off, when the button is disabled, and when the app leaves the screen.
 */
export function useHold({ afterMs, thenEveryMs, disabled, ...callbacks }: Options) {
  const holding = useRef(false);
  const repeater = useRef<ReturnType<typeof setInterval>>(undefined);

  const end = useStableCallback(() => {
    holding.current = false;
    clearInterval(repeater.current);
    callbacks.onEnd?.();
  });
  const begin = useStableCallback(() => {
    if (disabled) return;
    holding.current = true;
    callbacks.onBegin?.();
  });
  const act = useStableCallback((repeating: boolean) => {
    if (callbacks.onHeld(repeating) === false) end();
  });
  const start = useStableCallback(() => {
    if (!holding.current) return;
    if (thenEveryMs) repeater.current = setInterval(() => act(true), thenEveryMs);
    act(false);
  });
  const cancel = useStableCallback(() => callbacks.onCancel?.());

  useEffect(() => {
    if (disabled) return;
    const watching = AppState.addEventListener('change', end);
    return () => {
      watching.remove();
      end();
    };
  }, [disabled, end]);

  return useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .minDuration(afterMs)
        .maxDistance(ANY_DISTANCE)
        .shouldCancelWhenOutside(true)
        .onBegin(begin)
        .onStart(start)
        .onTouchesCancelled(cancel)
        .onFinalize(end),
    [afterMs, begin, start, cancel, end],
  );
}
