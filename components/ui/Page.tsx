import { createContext, type ReactNode, type RefObject, use, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GAP, readableColumn } from './theme';

type Props = { centered?: boolean; children: ReactNode };

const KeepInView = createContext<(field: RefObject<View | null>) => void>(() => {});

/** Gives a field its ref, and a function to call when it takes the focus. */
export function useKeptInView() {
  const field = useRef<View>(null);
  const keepInView = use(KeepInView);
  return [field, () => keepInView(field)] as const;
}

/** A scrolling column of cards that keeps the field being typed in above the keyboard. */
export function Page({ centered, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const column = useRef<View>(null);
  const focused = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const reveal = useCallback(() => {
    if (!column.current) return;
    focused.current?.measureLayout(column.current, (_left, top, _width, height) => {
      const needed = top + height + GAP - viewport.current.height;
      if (needed > viewport.current.top) scroller.current?.scrollTo({ y: needed });
      else if (top < viewport.current.top) scroller.current?.scrollTo({ y: top - GAP });
    });
  }, []);
  const keepInView = useCallback(
    (field: RefObject<View | null>) => {
      focused.current = field.current;
      reveal();
    },
    [reveal],
  );

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      contentContainerStyle={styles.content}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      onContentSizeChange={reveal}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        reveal();
      }}
    >
      <View ref={column} collapsable={false} style={[styles.column, centered && styles.centered]}>
        <KeepInView value={keepInView}>{children}</KeepInView>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: { ...readableColumn, flexGrow: 1, padding: GAP, gap: GAP },
  centered: { justifyContent: 'center', paddingHorizontal: 20 },
});
