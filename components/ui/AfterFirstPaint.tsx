import { type ReactNode, useEffect, useState } from 'react';
import { View, type ViewStyle } from 'react-native';

import { afterPaint } from '@/utils/afterPaint';

type Props = {
  /** The room to keep meanwhile, so that nothing moves. */
  room?: ViewStyle;
  children: ReactNode;
};

/** Lets a screen start sliding in sooner, by drawing these parts of it a frame later. */
export function AfterFirstPaint({ room, children }: Props) {
  const [shown, setShown] = useState(false);
  useEffect(() => afterPaint(() => setShown(true)), []);
  return shown ? children : room && <View style={room} />;
}
