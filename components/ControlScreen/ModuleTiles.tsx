import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, GAP, radii } from '@/components/ui/theme';
import type { BarModule } from '@/domain/schemas';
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

const idOf = ({ id }: BarModule) => id;

export function ModuleTiles({ barId, fill, footer }: Props) {
  const modules = useBar(barId, (config) => config.modules) ?? [];
  const [room, setRoom] = useState({ width: 0, height: Infinity });
  const [atEnd, setAtEnd] = useState(false);
  const fitting = Math.max(LEAST_COLUMNS, Math.floor(room.width / TILE_WIDTH));
  const columns = Math.max(1, Math.min(fitting, modules.length));
  const height = Math.ceil(modules.length / columns) * TILE_PITCH + (footer ? FOOTER_HEIGHT : 0);
  const renderTile = useCallback(
    ({ item }: { item: BarModule }) => <ModuleTile barId={barId} module={item} />,
    [barId],
  );
  return (
    <View
      style={fill ? styles.fill : [styles.rows, { flexBasis: height }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <FlashList
        data={modules}
        numColumns={columns}
        keyExtractor={idOf}
        renderItem={renderTile}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        onScroll={({ nativeEvent }) =>
          setAtEnd(nativeEvent.contentOffset.y + room.height > height - HIDES_NOTHING)
        }
      />
      {/* The rows can end exactly at the edge, and then nothing else says that more follow. */}
      {room.height < height - HIDES_NOTHING && !atEnd && (
        <View testID="more-below" style={styles.more}>
          <Icon name="chevron-double-down" size={18} color={colors.card} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The tiles give way long before the drawing does.
  rows: { zIndex: 1, flexGrow: 1, flexShrink: 1000 },
  content: { paddingHorizontal: GAP / 2 },
  footer: { padding: GAP / 2 },
  more: {
    position: 'absolute',
    bottom: -10,
    alignSelf: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
});
