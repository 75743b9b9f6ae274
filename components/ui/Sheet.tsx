import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { CrampedContext } from './Frame';
import { IconButton } from './IconButton';
import { KeepInView, useScrollToFocus } from './keepInView';
import { colors, GAP, PADDING, radii, readableColumn, targets } from './theme';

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

// The sheet always fills a box that we size. When a rotation or the keyboard moves the library's own
// snap points, it can leave the sheet half way: it ignores a jump to the very top, for one.
const FILL_THE_BOX = ['100%'];

type TitleBarProps = Pick<SheetProps, 'title' | 'onClose'> & { onHeight?(height: number): void };
const TitleBarContext = createContext<TitleBarProps>({ title: '' });

/** Slides up from the bottom of the view that it is placed in. */
export function Sheet({ title, height, onClose, children }: SheetProps) {
  const { scroller, scrollProps, contentProps, keepInView } =
    useScrollToFocus<BottomSheetScrollViewMethods>();
  const [titleHeight, setTitleHeight] = useState<number>(targets.least);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <View style={styles.layer}>
      <View style={[styles.box, { height: height ?? Math.ceil(titleHeight + contentHeight) }]}>
        <TitleBarContext value={{ title, onClose, onHeight: setTitleHeight }}>
          <BottomSheet
            // By default it presents itself as one slider, which hides its content from screen readers.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            snapPoints={FILL_THE_BOX}
            enableDynamicSizing={false}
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
              <View
                {...contentProps}
                style={styles.content}
                onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
              >
                <KeepInView value={keepInView}>{children}</KeepInView>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </TitleBarContext>
      </View>
    </View>
  );
}

/** The sheet's handle, so that the title and Close stay in view while the content scrolls. */
function TitleBar() {
  const { title, onClose, onHeight } = use(TitleBarContext);
  return (
    <View
      style={styles.handle}
      onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
    >
      <View style={styles.grip} />
      {!use(CrampedContext) && (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
        </View>
      )}
    </View>
  );
}

const Background = () => <View style={styles.background} />;

/** The style of a `Row` in a sheet. Rows bring their own side padding. */
export const sheetRow = { marginHorizontal: -PADDING };

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  box: { ...readableColumn, maxHeight: '100%', pointerEvents: 'box-none' },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outlineVariant,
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
