import { memo, use, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Region } from '@/components/shell/Region';
import { StatusRow } from '@/components/shell/StatusRow';
import { Card } from '@/components/ui/Card';
import { CrampedContext } from '@/components/ui/Frame';
import { colors, radii, shadows } from '@/components/ui/theme';

import type { Part } from './controlLayout';
import { FoldButtons } from './FoldButtons';
import { HeightsCard } from './HeightsCard';
import { LiveDrawing } from './LiveDrawing';
import { ModeCard } from './ModeCard';
import { ModuleTiles, type TileList } from './ModuleTiles';
import { PowerButton } from './PowerButton';
import { Remedy } from './Remedy';
import { RowButtons } from './RowButtons';
import { useControlLayout } from './useControlLayout';

type Props = { barId: string; onOpenAllRows(): void };

/**
 * Puts Control's parts where its layout says. One and two columns share one tree and differ only in
 * their styles, so that rotation keeps the focus, a held button and an open sheet.
 */
export const ControlPanel = memo(function ControlPanel({ barId, onOpenAllRows }: Props) {
  const layout = useControlLayout(barId);
  const { bottom } = useSafeAreaInsets();
  const cramped = use(CrampedContext);
  const tiles = useRef<TileList>(null);
  const { gap, sideWidth, sideHeight, pinned, heightOf } = layout;
  const margin = gap / 2;

  // In the right column, the cards share what height is left over.
  const cell = (part: Part | 'dock') => ({ height: heightOf[part], flexGrow: 1, margin });
  const parts = {
    heights: <HeightsCard barId={barId} layout={layout} style={cell('heights')} />,
    mode: <ModeCard barId={barId} layout={layout} style={cell('mode')} />,
    rowButtons: <RowButtons barId={barId} layout={layout} onOpenAllRows={onOpenAllRows} />,
  };
  const columns = sideWidth
    ? {
        tiles: {
          marginLeft: margin,
          marginRight: sideWidth + gap + margin,
          marginBottom: bottom + margin,
        },
        controls: [
          styles.side,
          {
            right: margin,
            width: sideWidth + gap,
            height: sideHeight + bottom + margin,
            paddingBottom: bottom + margin,
          },
        ],
        dock: [cell('dock'), styles.dockCard],
      }
    : {
        tiles: { marginHorizontal: margin },
        controls: { paddingHorizontal: margin },
        dock: {
          height: heightOf.dock + bottom,
          paddingBottom: gap + bottom,
          marginTop: margin,
          marginHorizontal: -margin,
        },
      };

  return (
    <View style={[styles.fill, { marginTop: margin }]}>
      <View
        style={{
          width: layout.overviewWidth,
          height: heightOf.status + (pinned.drawing ? heightOf.drawing : 0),
          // The drawing gives way to the keyboard once the tiles have.
          flexShrink: 1,
          minHeight: heightOf.status,
          marginLeft: gap,
          marginVertical: margin,
        }}
      >
        <Card unpadded style={styles.fill}>
          <Region>
            <StatusRow
              style={pinned.drawing && styles.statusAboveDrawing}
              onShowModule={(position) => tiles.current?.showModule(position)}
            />
          </Region>
          {pinned.drawing && (
            <View style={styles.drawing}>
              <LiveDrawing barId={barId} />
              <Remedy barId={barId} style={styles.remedy} />
            </View>
          )}
        </Card>
      </View>

      <View style={[styles.tiles, columns.tiles]}>
        {pinned.rowButtons && parts.rowButtons}
        <ModuleTiles
          ref={tiles}
          barId={barId}
          layout={layout}
          header={
            <>
              {!pinned.heights && parts.heights}
              {!pinned.rowButtons && parts.rowButtons}
              {!pinned.drawing && (
                <Card unpadded style={cell('drawing')}>
                  <LiveDrawing barId={barId} />
                </Card>
              )}
            </>
          }
          footer={<>{!pinned.mode && parts.mode}</>}
        />
        {/* It takes its room from the end of the list, so that no control moves. */}
        {!pinned.drawing && <Remedy barId={barId} style={{ margin }} />}
      </View>

      <View style={columns.controls}>
        {pinned.heights && parts.heights}
        {pinned.mode && !cramped && parts.mode}
        <View style={[styles.dock, { gap, padding: gap }, columns.dock]}>
          <FoldButtons barId={barId} width={layout.foldButtonsWidth} gap={gap} />
          <PowerButton />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statusAboveDrawing: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  drawing: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  remedy: { minWidth: 228 },
  tiles: { flex: 1, overflow: 'hidden' },
  // With the keyboard up, the heights stay in view at the top of this column.
  side: { position: 'absolute', bottom: 0, maxHeight: '100%' },
  dock: { flexDirection: 'row', backgroundColor: colors.surface, boxShadow: shadows.card },
  dockCard: { flexGrow: 2, borderRadius: radii.card },
});
