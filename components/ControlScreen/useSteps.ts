import { useRef } from 'react';

import type { BarConfig } from '@/domain/schemas';
import { useAppStore } from '@/hooks/store';
import { selectLinkedConfig } from '@/redux/selectors';

/**
 * Makes the `onStep` of a stepper that sends each step to the bar. A hold ends when a step changes
 * nothing, or when the value was put back because the bar refused it or did not answer.
 */
export function useSteps(
  valueOf: (config: BarConfig) => number | string,
  step: (direction: 1 | -1) => void,
) {
  const store = useAppStore();
  const requested = useRef<number | string>(undefined);

  function currentValue() {
    const config = selectLinkedConfig(store.getState());
    return config && valueOf(config);
  }

  return (direction: 1 | -1, repeating: boolean): boolean => {
    const before = currentValue();
    if (repeating && before !== requested.current) return false;
    step(direction);
    requested.current = currentValue();
    return requested.current !== before;
  };
}
