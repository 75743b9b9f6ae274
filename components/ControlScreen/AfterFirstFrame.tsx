import { type ReactNode, useDeferredValue } from 'react';

/**
 * Mounts its children once the screen around them has been drawn, while that is still sliding in.
 * It is for controls that are slow to mount and seldom the first to be used. Their room must be kept.
 */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
