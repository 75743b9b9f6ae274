import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { IconKey } from './IconKey';
import { colors, GAP, PADDING, radii, readableColumn, shadows, targets } from './theme';

export type SheetProps = {
  title: string;
  /** Without it, the sheet is as tall as its content. */
  height?: `${number}%`;
  /** Without it, the sheet cannot be closed. */
  onClose?(): void;
  children: ReactNode;
};

const MOST_OF_WINDOW = 0.68;

const Grip = () => <View style={styles.grip} />;
const Ground = () => <View style={styles.ground} />;

/** Slides up from the bottom of the view that it is placed in. */
export function Sheet({ title, height, onClose, children }: SheetProps) {
  const window = useWindowDimensions();
  return (
    <View style={styles.layer}>
      <View style={styles.column}>
        <BottomSheet
          // By default it presents itself as one slider, which hides its content from screen readers.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          snapPoints={height && [height]}
          enableDynamicSizing={!height}
          maxDynamicContentSize={window.height * MOST_OF_WINDOW}
          enablePanDownToClose={onClose !== undefined}
          // A shaky finger on a key would drag the sheet instead of pressing the key.
          enableContentPanningGesture={false}
          handleComponent={Grip}
          backgroundComponent={Ground}
          onClose={onClose}
        >
          <BottomSheetScrollView contentContainerStyle={styles.content}>
            <View style={styles.titleRow}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              {onClose && <IconKey icon="close" label="Close" onPress={onClose} />}
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}

/** For rows, which bring their own side padding. */
export const sheetRow = { marginHorizontal: -PADDING };

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  column: { ...readableColumn, flex: 1, pointerEvents: 'box-none' },
  ground: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  grip: {
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 2,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.idle,
  },
  content: { paddingHorizontal: PADDING, paddingBottom: PADDING, gap: GAP },
  titleRow: { minHeight: targets.least - GAP, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
