import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowShape } from '@/hooks/useWindowShape';

import { colors, GAP, radii, readableColumn, shadows } from './theme';

const SIDE_WIDTH = 180;

/** A phone on its side has width to spare, and no height. */
export function useDockAtSide() {
  const { short, wide } = useWindowShape();
  return short && wide;
}

/** Lays out some content and its `Dock`. Only styles change with the window, so no state is lost. */
export function DockLayout({ children }: { children: ReactNode }) {
  return <View style={[styles.layout, useDockAtSide() && styles.row]}>{children}</View>;
}

/** The buttons that stay in view: at the foot of a screen, or in its bottom right corner. */
export function Dock({ children }: { children: ReactNode }) {
  const { left, right, bottom } = useSafeAreaInsets();
  const atSide = useDockAtSide();
  const edgeToEdge = {
    marginLeft: -left,
    marginRight: -right,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: bottom,
  };
  return (
    <View
      style={[styles.dock, atSide ? [styles.side, { marginBottom: GAP + bottom }] : edgeToEdge]}
    >
      <View style={[styles.buttons, !atSide && styles.row]}>
        {Children.map(
          children,
          (button) =>
            button && <View style={[styles.slot, !atSide && styles.share]}>{button}</View>,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
  dock: { backgroundColor: colors.surface, boxShadow: shadows.card },
  side: { width: SIDE_WIDTH, alignSelf: 'flex-end', marginRight: GAP, borderRadius: radii.card },
  buttons: { ...readableColumn, gap: GAP, padding: GAP },
  slot: { flexDirection: 'row', gap: GAP },
  share: { flex: 1 },
});
