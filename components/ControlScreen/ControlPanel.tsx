import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RemedyKey } from '@/components/shell/RemedyKey';
import { StatusRow } from '@/components/shell/StatusRow';
import { Card } from '@/components/ui/Card';
import { Dock } from '@/components/ui/Dock';
import { GAP, targets } from '@/components/ui/theme';
import { useBar } from '@/hooks/useBar';

import { FoldKeys } from './FoldKeys';
import { HeightsCard } from './HeightsCard';
import { LiveDrawing } from './LiveDrawing';
import { ModeCard } from './ModeCard';
import { ModuleTiles } from './ModuleTiles';
import { PowerKey } from './PowerKey';

const TABLET_WIDTH = 720;
/** Below this, Mode scrolls with the tiles. The heights, which take most taps, always stay in view. */
const ROOMY_HEIGHT = 720;
const SIDE_WIDTH = 384;
const TILES_BESIDE_CONTROLS = 18;

export const ControlPanel = memo(function ControlPanel({ barId }: { barId: string }) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const roomy = window.height - insets.top - insets.bottom >= ROOMY_HEIGHT;
  const tablet = window.width >= TABLET_WIDTH;
  const fewTiles = useBar(barId, ({ bar }) => bar.moduleCount <= TILES_BESIDE_CONTROLS);

  const overview = (
    <Card
      unpadded
      style={[
        styles.overview,
        (roomy || tablet) && styles.roomyOverview,
        tablet && fewTiles && styles.tallOverview,
      ]}
    >
      <StatusRow style={styles.status} />
      <View style={styles.drawing}>
        <LiveDrawing barId={barId} />
        <RemedyKey style={styles.remedy} />
      </View>
    </Card>
  );
  const mode = <ModeCard barId={barId} />;
  const keys = (
    <>
      <FoldKeys barId={barId} />
      <PowerKey />
    </>
  );

  if (tablet) {
    return (
      <View style={[styles.panel, { paddingBottom: GAP + insets.bottom }]}>
        {overview}
        <View style={styles.columns}>
          <ModuleTiles barId={barId} fill />
          <View style={styles.side}>
            <HeightsCard barId={barId} />
            {mode}
            <Card style={styles.keys}>{keys}</Card>
          </View>
        </View>
      </View>
    );
  }
  return (
    <>
      <View style={styles.panel}>
        {overview}
        <ModuleTiles barId={barId} footer={roomy ? undefined : mode} />
        <View style={styles.settings}>
          <HeightsCard barId={barId} />
          {roomy && mode}
        </View>
      </View>
      <Dock>{keys}</Dock>
    </>
  );
});

const styles = StyleSheet.create({
  panel: { flex: 1, paddingVertical: GAP },
  overview: {
    flexGrow: 1000,
    flexShrink: 1,
    height: targets.glove + 62,
    minHeight: targets.glove,
    maxHeight: 250,
    marginHorizontal: GAP,
    marginBottom: GAP / 2,
  },
  roomyOverview: { height: targets.glove + 76 },
  tallOverview: { maxHeight: 380 },
  status: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  drawing: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  remedy: { minWidth: 228 },
  settings: { gap: GAP, marginHorizontal: GAP, marginTop: GAP / 2 },
  columns: { flexGrow: 1, flexDirection: 'row' },
  side: {
    width: SIDE_WIDTH,
    gap: GAP,
    justifyContent: 'space-between',
    marginVertical: GAP / 2,
    marginRight: GAP,
  },
  keys: { flexDirection: 'row', gap: GAP, padding: GAP },
});
