import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { colors } from '@/components/ui/theme';
import { useAppStore } from '@/hooks/store';
import { selectConfig } from '@/redux/selectors';

import type { SimulatedLink } from '../bar/simulatedLink';
import { Panel } from './Panel';

const BESIDE_FROM_WIDTH = 1100;
const { top = 0, bottom = 0 } = initialWindowMetrics?.insets ?? {};

type Props = PropsWithChildren<{ link: SimulatedLink; phoneSection?: ReactNode }>;

/** The app, with the simulated bar's panel beside it or behind a handle at the top edge. */
export function Workbench({ link, phoneSection, children }: Props) {
  const store = useAppStore();
  const beside = useWindowDimensions().width >= BESIDE_FROM_WIDTH;
  const [opened, setOpened] = useState(false);

  useEffect(
    () =>
      store.subscribe(() => {
        const state = store.getState();
        const modules = selectConfig(state, state.live.barId)?.modules;
        if (modules) link.bar.plugIn(modules.map(({ address }) => address));
      }),
    [store, link],
  );

  return (
    <View style={styles.bench}>
      <View style={styles.app}>{children}</View>
      {beside || opened ? (
        <View style={[styles.panel, !beside && styles.over]}>
          <Panel
            link={link}
            phoneSection={phoneSection}
            onClose={beside ? undefined : () => setOpened(false)}
          />
        </View>
      ) : (
        <Pressable
          testID="simulator-handle"
          role="button"
          aria-label="Simulated bar"
          onPress={() => setOpened(true)}
          style={styles.handle}
        >
          <View style={styles.tab} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bench: { flex: 1, flexDirection: 'row' },
  app: { flex: 1 },
  panel: {
    width: 320,
    paddingTop: top,
    paddingBottom: bottom,
    borderLeftWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  over: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  handle: { position: 'absolute', top, left: '50%', width: 64, height: 24, marginLeft: -32 },
  tab: {
    height: 7,
    borderBottomLeftRadius: 7,
    borderBottomRightRadius: 7,
    backgroundColor: colors.tassel,
  },
});
