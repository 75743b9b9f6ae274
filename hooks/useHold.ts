import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

type Options = { afterMs: number; thenEveryMs?: number; disabled?: boolean; onHeld(): void };

/** Times a held key. The hold ends for good if the key is disabled or the app leaves the screen. */
export function useHold({ afterMs, thenEveryMs, disabled, onHeld }: Options) {
  // Each press is its own object, so that a quick second one starts from zero.
  const [press, setPress] = useState<object | null>(null);
  if (press && disabled) setPress(null);
  const act = useEffectEvent(onHeld);

  useEffect(() => {
    if (!press) return;
    let repeating: ReturnType<typeof setInterval> | undefined;
    const first = setTimeout(() => {
      if (thenEveryMs) repeating = setInterval(() => act(), thenEveryMs);
      act();
    }, afterMs);
    const stop = () => {
      clearTimeout(first);
      clearInterval(repeating);
      watching.remove();
    };
    const watching = AppState.addEventListener('change', () => {
      stop();
      setPress(null);
    });
    return stop;
  }, [press, afterMs, thenEveryMs]);

  return { held: press !== null, press: () => setPress({}), release: () => setPress(null) };
}
