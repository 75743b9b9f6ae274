import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, GAP, readableColumn, shadows } from './theme';

/** The keys that stay at the foot of a screen. */
export function Dock({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.dock, { paddingBottom: bottom }]}>
      <View style={styles.keys}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { backgroundColor: colors.surface, boxShadow: shadows.card },
  keys: { ...readableColumn, flexDirection: 'row', gap: GAP, padding: GAP },
});
