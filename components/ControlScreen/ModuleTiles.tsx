import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '@/components/ui/theme';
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

const idOf = ({ id }: BarModule) => id;

export function ModuleTiles({ barId, fill, footer }: Props) {
  const modules = useBar(barId, (config) => config.modules) ?? [];
  const [fitting, setFitting] = useState(LEAST_COLUMNS);
  const columns = Math.max(1, Math.min(fitting, modules.length));
  const height = Math.ceil(modules.length / columns) * TILE_PITCH + (footer ? FOOTER_HEIGHT : 0);
  const renderTile = useCallback(
    ({ item }: { item: BarModule }) => <ModuleTile barId={barId} module={item} />,
    [barId],
  );
  return (
    <View
      style={fill ? styles.fill : [styles.rows, { flexBasis: height }]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 &&
        setFitting(Math.max(LEAST_COLUMNS, Math.floor(layout.width / TILE_WIDTH)))
      }
    >
      <FlashList
        data={modules}
        numColumns={columns}
        keyExtractor={idOf}
        renderItem={renderTile}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The tiles give way long before the drawing does.
  rows: { flexGrow: 1, flexShrink: 1000 },
  content: { paddingHorizontal: GAP / 2 },
  footer: { padding: GAP / 2 },
});
