import { useEffect, useState } from 'react';

/**
 * Follows a value one frame late, so that a tapped control is drawn before all that it changes.
 * `useDeferredValue` could lag by seconds here, since each report from the bar restarts its render.
 */
export function useValueAfterPaint<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  useEffect(() => {
    if (shown === value) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setShown(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [shown, value]);
  return shown;
}
