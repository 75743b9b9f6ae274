import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GAP } from '@/components/ui/theme';
import { useBar } from '@/hooks/useBar';

import { ModuleTile, TILE_PITCH } from './ModuleTile';

type Props = {
  barId: string;
  /** Takes all the width that is left, instead of the height that its rows need. */
  fill?: boolean;
  footer?: ReactElement;
};

const LEAST_COLUMNS = 4;
const TILE_WIDTH = 100;
const FOOTER_HEIGHT = 100;
/** This much overflow is only margin. */
const HIDES_NOTHING = 2 * GAP;

export function ModuleTiles({ barId, fill, footer }: Props) {
  const count = useBar(barId, ({ bar }) => bar.moduleCount) ?? 0;
  // Each tile reads its own module, so that switching one does not redraw the list.
  const indexes = useMemo(() => Array.from({ length: count }, (_, index) => index), [count]);
  const [room, setRoom] = useState({ width: 0, height: Infinity });
  const [atEnd, setAtEnd] = useState(false);
  const fitting = Math.max(LEAST_COLUMNS, Math.floor(room.width / TILE_WIDTH));
  const rows = Math.ceil(count / fitting);
  const columns = Math.ceil(count / rows) || 1;
  const height = rows * TILE_PITCH + (footer ? FOOTER_HEIGHT : 0);
  const renderTile = useCallback(
    ({ item }: { item: number }) => <ModuleTile barId={barId} index={item} />,
    [barId],
  );
  return (
    <View
      style={fill ? styles.fill : [styles.rows, { height }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <FlashList
        data={indexes}
        drawDistance={TILE_PITCH / 2}
        numColumns={columns}

        renderItem={renderTile}

        contentContainerStyle={styles.content}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        onScroll={({ nativeEvent }) =>
          setAtEnd(nativeEvent.contentOffset.y + room.height > height - HIDES_NOTHING)
        }
      />
      {/* The rows can end exactly at the edge, and then nothing else says that more follow. */}
      {room.height < height - HIDES_NOTHING && (
        <AppText singleLine variant="tag" centered style={styles.more}>
          Swipe {atEnd ? 'down' : 'up'} for more
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The tiles give way long before the drawing does.
  rows: { flexGrow: 1, flexShrink: 1000 },
  content: { paddingHorizontal: GAP / 2 },
  footer: { padding: GAP / 2 },
  more: { marginBottom: -GAP / 2 },
});
