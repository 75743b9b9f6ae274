import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ComponentType, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { BarProps } from '@/components/shell/RouteParams';
import { Page } from '@/components/ui/Page';
import { colors, GAP, PADDING, readableColumn, shadows, targets } from '@/components/ui/theme';
import { VersionLabel } from '@/components/ui/VersionLabel';
import { useAppSelector } from '@/hooks/store';
import type { DamagedBar } from '@/redux/barsSlice';
import { selectBarIds, selectConfig } from '@/redux/selectors';

import { DamagedBarCard } from './DamagedBarCard';
import { AddBarKey, NoBarYet } from './NoBarYet';

/** A sound bar is listed by its id, so that an edit redraws its card and not the list. */
type Entry = string | DamagedBar;

type Props = { card: ComponentType<BarProps> };

const idOf = (entry: Entry) => (typeof entry === 'string' ? entry : entry.id);

function SoundBar({ barId, card: BarCard }: Props & { barId: string }) {
  const focused = useIsFocused();
  // The list lies under Control all day, and catches up when it shows again.
  const config = useAppSelector(
    (state) => selectConfig(state, barId),
    (before, after) => !focused || before === after,
  );
  return config && <BarCard config={config} />;
}

export function BarList({ card }: Props) {
  const barIds = useAppSelector(selectBarIds, shallowEqual);
  const damaged = useAppSelector(({ bars }) => bars.damaged);
  const entries = [...barIds, ...damaged];
  const renderEntry = useCallback(
    ({ item }: { item: Entry }) => (
      <View style={styles.entry}>
        {typeof item === 'string' ? (
          <SoundBar barId={item} card={card} />
        ) : (
          <DamagedBarCard bar={item} />
        )}
      </View>
    ),
    [card],
  );
  return (
    <>
      <View style={styles.version}>
        <VersionLabel />
      </View>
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
      {entries.length > 0 && <AddBarKey style={styles.floating} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: targets.glove + 2 * PADDING },
  entry: { ...readableColumn, padding: GAP, paddingBottom: 0 },
  version: { position: 'absolute', left: PADDING, bottom: PADDING },
  floating: {
    position: 'absolute',
    right: PADDING,
    bottom: PADDING,
    paddingHorizontal: 18,
    borderColor: colors.card,
    boxShadow: shadows.floating,
  },
});
