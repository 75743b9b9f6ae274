import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ComponentType, type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { BarProps } from '@/components/shell/RouteParams';
import { Page } from '@/components/ui/Page';
import { GAP, PADDING, radii, readableColumn, shadows, targets } from '@/components/ui/theme';
import { VersionLabel } from '@/components/ui/VersionLabel';
import { useAppSelector } from '@/hooks/store';
import type { DamagedBar } from '@/redux/barsSlice';
import { selectBarIds, selectConfig } from '@/redux/selectors';

import { DamagedBarCard } from './DamagedBarCard';
import { AddBarButton, NoBarYet } from './NoBarYet';

/** A sound bar is listed by its id, so that an edit redraws its card and not the list. */
type Entry = string | DamagedBar;

type Props = { card: ComponentType<BarProps>; header?: ReactElement };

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

export function BarList({ card, header }: Props) {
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
  if (entries.length === 0) return <NoBarYetPage />;
  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={idOf}
        renderItem={renderEntry}
        ListHeaderComponent={header && <View style={styles.entry}>{header}</View>}
        ListFooterComponent={VersionLabel}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.list}
      />
      <View style={styles.floating}>
        <AddBarButton />
      </View>
    </>
  );
}

function NoBarYetPage() {
  return (
    <Page>
      <View style={styles.middle}>
        <NoBarYet />
      </View>
      <View style={styles.version}>
        <VersionLabel />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  entry: { ...readableColumn, padding: GAP, paddingBottom: 0 },
  // It follows the last card, and is tall enough for that card to scroll clear of Add bar.
  footer: {
    flexGrow: 1,
    minHeight: targets.glove + 2 * PADDING,
    padding: PADDING,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
  },
  middle: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 12 },
  version: { alignSelf: 'flex-start', margin: PADDING - GAP },
  floating: {
    position: 'absolute',
    right: PADDING,
    bottom: PADDING,
    borderRadius: radii.button,
    boxShadow: shadows.floating,
  },
});
