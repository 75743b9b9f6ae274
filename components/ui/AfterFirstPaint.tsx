import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { View, type ViewStyle } from 'react-native';

/** Each report from the bar restarts a background render, so on a slow phone it might never end. */
const AT_THE_LATEST_MS = 250;

type Props = {
  /** The room to keep meanwhile, so that nothing moves. */
  room?: ViewStyle;
  children: ReactNode;
};

/** Lets a screen start sliding in sooner, by drawing these parts of it a moment later. */
export function AfterFirstPaint({ room, children }: Props) {
  const [overdue, setOverdue] = useState(false);
  const shown = useDeferredValue(true, false) || overdue;
  useEffect(() => {
    if (shown) return;
    const deadline = setTimeout(() => setOverdue(true), AT_THE_LATEST_MS);
    return () => clearTimeout(deadline);
  }, [shown]);
  return shown ? children : room && <View style={room} />;
}
