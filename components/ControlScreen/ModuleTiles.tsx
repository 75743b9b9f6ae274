import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useBar } from '@/hooks/useBar';

import { type ControlLayout, listScrolls } from './controlLayout';
import { endOffset, offsetAhead, rowsReached } from './listPlace';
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

/** The list measures each of its items, so an item is a whole row. */
const indexesByRow = (count: number, columns: number) =>
  Array.from({ length: Math.ceil(count / columns) }, (_, row) =>
    Array.from(
      { length: Math.min(columns, count - row * columns) },
      (_, column) => row * columns + column,
    ),
  );

export function ModuleTiles({ ref, barId, layout, header, footer }: Props) {
  const count = useBar(barId, ({ bar }) => bar.moduleCount) ?? 0;
  const { columns } = layout.tiles;
  // Each tile reads its own module, so that switching one does not render the list.
  const rows = useMemo(() => indexesByRow(count, columns), [count, columns]);
  const [atEnd, setAtEnd] = useState(false);
  const [drawnUpTo, setDrawnUpTo] = useState(0);
  const { list, restore, noteOffset, showModule } = useListPlace(layout);
  useImperativeHandle(ref, () => ({ showModule }));
  // Control opens with only the tiles in view, and scrolling adds a row at a time.
  const rowsDrawn = rowsReached(layout, drawnUpTo);
  const renderRow = useCallback(
    ({ item, index: row }: ListRenderItemInfo<number[]>) => (
      <View style={[styles.row, { height: layout.tiles.height + layout.gap }]}>
        {row < rowsDrawn &&
          item.map((index, column) => (
            <ModuleTile key={column} barId={barId} index={index} layout={layout} />
          ))}
      </View>
    ),
    [barId, layout, rowsDrawn],
  );
  return (
    <>
      <FlashList
        ref={list}
        testID="module-list"
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        // A covered screen measures its tiles as empty, which would scroll the list to its top.
        contentContainerStyle={{ height: layout.list.contentHeight, overflow: 'hidden' }}
        maintainVisibleContentPosition={NO_ANCHORING}
        // Otherwise the first tap with the keyboard up only closes it.
        keyboardShouldPersistTaps="handled"
        onLayout={restore}
        onContentSizeChange={restore}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          noteOffset(contentOffset.y, layoutMeasurement.height);
          setAtEnd(contentOffset.y > endOffset(layout) - layout.gap);
          setDrawnUpTo(Math.max(drawnUpTo, offsetAhead(layout, contentOffset.y)));
        }}
      />
      {/* The rows can end exactly at the edge, and then nothing else says that more follow. */}
      {listScrolls(layout) && (
        <AppText variant="tag" centered maxFontSizeMultiplier={1}>
          Swipe {atEnd ? 'down' : 'up'} for more
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
