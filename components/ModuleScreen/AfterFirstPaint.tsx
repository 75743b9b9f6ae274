import { type PropsWithChildren, useDeferredValue } from 'react';

/** Draws its children in the background, once the rest of the screen shows. */
export function AfterFirstPaint({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) && children;
}
