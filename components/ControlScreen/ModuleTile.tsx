import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, shadows } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { useValueAfterPaint } from '@/hooks/useValueAfterPaint';
import { type ModuleView, selectModuleView } from '@/redux/moduleView';

import type { ControlLayout } from './controlLayout';
import { ModuleSwitch } from './ModuleSwitch';
import { TileReadout } from './TileReadout';

type Props = { barId: string; layout: ControlLayout };

export function ModuleTile({ index, ...props }: Props & { index: number }) {
  const latest = useAppSelector(
    (state) => selectModuleView(state, props.barId, index),
    shallowEqual,
  );
  const deferred = useValueAfterPaint(latest);
  // The list recycles tiles, and one must never show the module that it held before.
  const module = deferred?.id === latest?.id ? deferred : latest;
  return module && <Tile module={module} {...props} />;
}

// A plain view, not Paper's card: up to 24 mount at once, and each card is an animated view.
const Tile = memo(function Tile({
  barId,
  module,
  layout: { tiles, gap },
}: Props & { module: ModuleView }) {
  return (
    <View
      testID={`tile-${module.position}`}
      style={[styles.tile, grounds[module.look], { height: tiles.height, margin: gap / 2 }]}
    >
      <TileReadout
        barId={barId}
        size={tiles.size}
        id={module.id}
        position={module.position}
        address={module.address}
        presence={module.presence}
        mayBeOn={module.mayBeOn}
        look={module.look}
      />
      <ModuleSwitch barId={barId} module={module} style={styles.switch} />
      {(module.male || module.keptOff) && <RowTag module={module} />}
    </View>
  );
});

/** Says why a pattern keeps this module off. */
function RowTag({ module: { male, keptOff, enabled } }: { module: ModuleView }) {
  const maleGround = enabled ? colors.error : colors.tertiary;
  return (
    <View style={[styles.tag, { backgroundColor: keptOff ? colors.onSurfaceVariant : maleGround }]}>
      <AppText
        variant="tag"
        centered
        maxFontSizeMultiplier={1}
        color={colors.onTertiary}
        style={styles.tagText}
      >
        {male ? 'Male' : 'By hand'}
      </AppText>
    </View>
  );
}

const grounds = StyleSheet.create({
  working: { backgroundColor: colors.surface },
  idle: { backgroundColor: colors.surfaceDisabled },
  male: { backgroundColor: colors.tertiaryContainer },
  alarming: { backgroundColor: colors.errorContainer, boxShadow: `0 0 0 2.5px ${colors.error}` },
});

const styles = StyleSheet.create({
  tile: { borderRadius: radii.card, boxShadow: shadows.card },
  switch: { flex: 1 },
  tag: {
    position: 'absolute',
    top: '50%',
    left: 0,
    right: 0,
    marginTop: -8,
    // Android honours this on a view, and not on text.
    pointerEvents: 'none',
  },
  tagText: { lineHeight: 15 },
});
