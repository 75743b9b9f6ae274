import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { CrampedContext } from './Frame';
import { IconKey } from './IconKey';
import { KeepInView, useScrollToFocus } from './keepInView';
import { colors, GAP, PADDING, radii, readableColumn, shadows, targets } from './theme';

export type SheetProps = {
  title: string;
  /** Without it, the sheet is as tall as its content, and scrolls if there is less room. */
  height?: `${number}%`;
  /** Without it, the sheet cannot be closed. */
  onClose?(): void;
  children: ReactNode;
};

/** A shaky finger on Close must not count as a drag. */
const DRAG_FROM: [number, number] = [-16, 16];

const TitleContext = createContext<Pick<SheetProps, 'title' | 'onClose'>>({ title: '' });

/** At once, and again when any slide has ended. */
const SNAP_AFTER_MS = [50, 700];

/**
 * When a rotation or the keyboard changes the sheet's room, the library can leave it half way: it
 * ignores a jump to the very top, and a move back to where a slide has only just started.
 */
function useSnapAfterResize() {
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState(0);
  useEffect(() => {
    const timers = SNAP_AFTER_MS.map((ms) => setTimeout(() => sheet.current?.snapToIndex(0), ms));
    return () => timers.forEach(clearTimeout);
  }, [room]);
  return { sheet, setRoom };
}

/** Slides up from the bottom of the view that it is placed in. */
export function Sheet({ title, height, onClose, children }: SheetProps) {
  const { scroller, scrollProps, contentProps, keepInView } =
    useScrollToFocus<BottomSheetScrollViewMethods>();
  const { sheet, setRoom } = useSnapAfterResize();
  return (
    <View style={styles.layer} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <View style={styles.column}>
        <TitleContext value={{ title, onClose }}>
          <BottomSheet
            ref={sheet}
            // By default it presents itself as one slider, which hides its content from screen readers.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enableDynamicSizing={!height}
            snapPoints={height && [height]}
            enablePanDownToClose={onClose !== undefined}
            // A shaky finger on a button would drag the sheet instead of pressing the button.
            enableContentPanningGesture={false}
            // The spare room for overdragging would let a browser scroll the title out of view.
            overDragResistanceFactor={0}
            activeOffsetY={DRAG_FROM}
            handleComponent={TitleBar}
            backgroundComponent={Background}
            onClose={onClose}
          >
            <BottomSheetScrollView ref={scroller} {...scrollProps}>
              <View {...contentProps} style={styles.content}>
                <KeepInView value={keepInView}>{children}</KeepInView>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </TitleContext>
      </View>
    </View>
  );
}

/** The sheet's handle, so that the title and Close stay in view while the content scrolls. */
function TitleBar() {
  const { title, onClose } = use(TitleContext);
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
      {!use(CrampedContext) && (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          {onClose && <IconKey icon="close" label="Close" onPress={onClose} />}
        </View>
      )}
    </View>
  );
}

const Background = () => <View style={styles.background} />;

/** The style of a `Row` in a sheet. Rows bring their own side padding. */
export const sheetRow = { marginHorizontal: -PADDING };

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  column: { ...readableColumn, flex: 1, pointerEvents: 'box-none' },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  handle: { paddingTop: GAP, paddingBottom: 2, paddingLeft: PADDING, paddingRight: 4 },
  grip: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.idle,
  },
  titleRow: { minHeight: targets.least - GAP, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  content: { paddingHorizontal: PADDING, paddingBottom: PADDING, gap: GAP },
});
