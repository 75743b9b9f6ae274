import { FlashList } from '@shopify/flash-list';
import {
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';

import { AppText } from '@/components/ui/AppText';
import { useBar } from '@/hooks/useBar';

import { type ControlLayout, listScrolls } from './controlLayout';
import { endOffset } from './listPlace';
import { ModuleTile } from './ModuleTile';
import { useListPlace } from './useListPlace';

export type TileList = { showModule(position: number): void };

type Props = {
  ref: Ref<TileList>;
  barId: string;
  layout: ControlLayout;
  header: ReactElement;
  footer: ReactElement;
};

// `useListPlace` keeps the place, also across a change in the number of columns.
const NO_ANCHORING = { disabled: true };

export function ModuleTiles({ ref, barId, layout, header, footer }: Props) {
  const count = useBar(barId, ({ bar }) => bar.moduleCount) ?? 0;
  // Each tile reads its own module, so that switching one does not render the list.
  const indexes = useMemo(() => Array.from({ length: count }, (_, index) => index), [count]);
  const [scrolled, setScrolled] = useState<'notYet' | 'partWay' | 'toEnd'>('notYet');
  const { list, restore, noteOffset, showModule } = useListPlace(layout);
  useImperativeHandle(ref, () => ({ showModule }));
  const renderTile = useCallback(
    ({ item }: { item: number }) => <ModuleTile barId={barId} index={item} layout={layout} />,
    [barId, layout],
  );
  return (
    <>
      <FlashList
        ref={list}
        testID="module-list"
        data={indexes}
        numColumns={layout.tiles.columns}
        // Control opens with only the tiles in view.
        drawDistance={scrolled === 'notYet' ? 0 : layout.tiles.height}
        renderItem={renderTile}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        // A covered screen measures its tiles as empty, which would scroll the list to its top.
        contentContainerStyle={{ height: layout.list.contentHeight, overflow: 'hidden' }}
        maintainVisibleContentPosition={NO_ANCHORING}
        // Otherwise the first tap with the keyboard up only closes it.
        keyboardShouldPersistTaps="handled"
        onLayout={restore}
        onContentSizeChange={restore}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          noteOffset(contentOffset.y);
          setScrolled(contentOffset.y > endOffset(layout) - layout.gap ? 'toEnd' : 'partWay');
        }}
      />
      {/* The rows can end exactly at the edge, and then nothing else says that more follow. */}
      {listScrolls(layout) && (
        <AppText variant="tag" centered maxFontSizeMultiplier={1}>
          Swipe {scrolled === 'toEnd' ? 'down' : 'up'} for more
        </AppText>
      )}
    </>
  );
}
