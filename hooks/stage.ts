import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import type { NativeTouchEvent, View } from 'react-native';

export type FingerListener = (finger: NativeTouchEvent) => void;

/** Each call returns what undoes it. */
export type StageServices = {
  cover(): () => void;
  onExtraFingerLifted(listener: FingerListener): () => void;
};

export const StageContext = createContext<StageServices | null>(null);

/** Keeps screen readers and the keyboard out of the screens behind a sheet or dialog. */
export function useCoversScreens(): void {
  const stage = use(StageContext);
  useEffect(() => stage?.cover(), [stage]);
}

/**
 * React Native gives all touches to the first finger, so a thumb that steadies the phone would
 * block Power off. The view that gets the returned ref hears such a tap all the same.
 */
export function useExtraFingerTap(onTap: () => void) {
  const stage = use(StageContext);
  const view = useRef<View>(null);
  const tap = useEffectEvent(onTap);
  useEffect(
    () =>
      stage?.onExtraFingerLifted(({ pageX, pageY }) =>
        view.current?.measure((_x, _y, width, height, left, top) => {
          if (pageX > left && pageX < left + width && pageY > top && pageY < top + height) tap();
        }),
      ),
    [stage],
  );
  return view;
}
