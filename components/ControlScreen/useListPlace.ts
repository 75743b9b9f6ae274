import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

import type { ControlLayout } from './controlLayout';
import { type ListPlace, offsetOfModule, offsetOfPlace } from './listPlace';

/** Keeps the same modules in view when the layout changes, as it does on rotation. */
export function useListPlace(layout: ControlLayout) {
  const list = useRef<FlashListRef<number[]>>(null);
  const place = useRef<ListPlace>({ offset: 0, layout });
  const restoredIn = useRef(layout);

  return {
    list,
    /** Called once the list has been laid out. */
    restore() {
      if (restoredIn.current === layout) return;
      restoredIn.current = layout;
      list.current?.scrollToOffset({
        offset: offsetOfPlace(layout, place.current),
        animated: false,
      });
    },
    /** Only the driver's own scrolling moves the place. */
    noteOffset(offset: number, listHeight: number) {
      // A new window scrolls the list too: first by stretching it, and then through its layout.
      const settled =
        listHeight <= layout.list.height + layout.gap && restoredIn.current === layout;
      const moved = Math.abs(offset - offsetOfPlace(layout, place.current)) > layout.gap;
      if (settled && moved) place.current = { offset, layout };
    },
    showModule(position: number) {
      list.current?.scrollToOffset({ offset: offsetOfModule(layout, position), animated: false });
    },
  };
}
