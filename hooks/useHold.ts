import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useStableCallback } from './useStableCallback';

type Options = {
  afterMs: number;
  thenEveryMs?: number;
  disabled?: boolean;
  onHeld(): void;
  onEnd?(): void;
};

/** Times a held key. The hold ends for good if the key is disabled or the app leaves the screen. */
export function useHold({ afterMs, thenEveryMs, disabled, onHeld, onEnd }: Options) {
  const first = useRef<ReturnType<typeof setTimeout>>(undefined);
  const repeating = useRef<ReturnType<typeof setInterval>>(undefined);
  const act = useStableCallback(onHeld);
  const release = useStableCallback(() => {
    clearTimeout(first.current);
    clearInterval(repeating.current);
    onEnd?.();
  });

  useEffect(() => {
    if (disabled) return;
    const watching = AppState.addEventListener('change', release);
    return () => {
      watching.remove();
      release();
    };
  }, [disabled, release]);

  function press() {
    release();
    first.current = setTimeout(() => {
      if (thenEveryMs) repeating.current = setInterval(act, thenEveryMs);
      act();
    }, afterMs);
  }

  return { press, release };
}
