import { FlashList } from '@shopify/flash-list';
import { type ComponentType, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BarProps } from '@/components/shell/RouteParams';
import { Page } from '@/components/ui/Page';
import { colors, GAP, PADDING, readableColumn, shadows, targets } from '@/components/ui/theme';
import { VersionLabel } from '@/components/ui/VersionLabel';
import type { BarConfig } from '@/domain/schemas';
import { useAppSelector } from '@/hooks/store';
import type { DamagedBar } from '@/redux/barsSlice';
import { selectConfigs } from '@/redux/selectors';

import { DamagedBarCard } from './DamagedBarCard';
import { AddBarKey, NoBarYet } from './NoBarYet';

type Entry = BarConfig | DamagedBar;

const idOf = (entry: Entry) => ('bar' in entry ? entry.bar.id : entry.id);

export function BarList({ card: BarCard }: { card: ComponentType<BarProps> }) {
  const configs = useAppSelector(selectConfigs);
  const damaged = useAppSelector(({ bars }) => bars.damaged);
  const entries = [...configs, ...damaged];
  const renderEntry = useCallback(
    ({ item }: { item: Entry }) => (
      <View style={styles.entry}>
        {'bar' in item ? <BarCard config={item} /> : <DamagedBarCard bar={item} />}
      </View>
    ),
    [BarCard],
  );
  return (
    <>
      {entries.length === 0 ? (
        <Page centered>
          <NoBarYet />
        </Page>
      ) : (
        <FlashList
          data={entries}
          keyExtractor={idOf}
          renderItem={renderEntry}
          contentContainerStyle={styles.list}
        />
      )}
      <View style={styles.foot}>
        <VersionLabel />
        {entries.length > 0 && <AddBarKey style={styles.floating} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: targets.glove + 2 * PADDING },
  entry: { ...readableColumn, padding: GAP, paddingBottom: 0 },
  foot: {
    position: 'absolute',
    left: PADDING,
    right: PADDING,
    bottom: PADDING,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  floating: { paddingHorizontal: 18, borderColor: colors.card, boxShadow: shadows.floating },
});
