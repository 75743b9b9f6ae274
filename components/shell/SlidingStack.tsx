import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { colors } from '@/components/ui/theme';

import { Region } from './Region';

const OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
  // Only a swipe from the edge goes back: one across the screen is a slider, or a bump in the field.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: colors.background },
} as const;

const inOwnRegion = ({ children }: PropsWithChildren) => <Region>{children}</Region>;

export function SlidingStack() {
  return <Stack screenOptions={OPTIONS} screenLayout={inOwnRegion} />;
}
