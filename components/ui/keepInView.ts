import { createContext, type RefObject, use, useCallback, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { GAP } from './theme';

export const KeepInView = createContext<(field: RefObject<View | null>) => void>(() => {});

/** Gives a field its ref, and a function to call when it takes the focus. */
export function useKeptInView() {
  const field = useRef<View>(null);
  const keepInView = use(KeepInView);
  return [field, () => keepInView(field)] as const;
}

/** Scrolls the field being typed in back into view when the keyboard or a rotation takes its room. */
export function useScrollToFocus<Scroller extends Pick<ScrollView, 'scrollTo'>>() {
  const scroller = useRef<Scroller>(null);
  const content = useRef<View>(null);
  const focused = useRef<RefObject<View | null>>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const reveal = useCallback(() => {
    if (!content.current) return;
    focused.current?.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const showsBottom = top + height + GAP - viewport.current.height;
      // If the field does not fit whole, its top counts.
      const y = Math.max(0, Math.min(top - GAP, Math.max(showsBottom, viewport.current.top)));
      if (y === viewport.current.top) return;
      // The room can change twice in a row, so no scroll may still be under way.
      viewport.current.top = y;
      scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);
  const keepInView = useCallback(
    (field: RefObject<View | null>) => {
      focused.current = field;
      reveal();
    },
    [reveal],
  );
  const scrollProps = {
    // By default, a tap that closes the keyboard does not reach the button under it.
    keyboardShouldPersistTaps: 'handled',
    onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
    onContentSizeChange: reveal,
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
      reveal();
    },
  } satisfies ScrollViewProps;

  const contentProps = {
    ref: content,
    collapsable: false,
    onBlur: () => void (focused.current = null),
  };

  return { scroller, scrollProps, contentProps, keepInView };
}
