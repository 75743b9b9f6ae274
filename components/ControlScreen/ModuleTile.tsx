import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { asRegion } from '@/components/shell/Region';
import { AppText } from '@/components/ui/AppText';
import { colors, radii, shadows } from '@/components/ui/theme';
import { useAppSelector } from '@/hooks/store';
import { type ModuleView, selectModuleView } from '@/redux/moduleView';

import type { ControlLayout } from './controlLayout';
import { ModuleSwitch } from './ModuleSwitch';
import { TileReadout } from './TileReadout';

type Props = { barId: string; index: number; layout: ControlLayout };

// A plain view, not Paper's card: up to 24 mount at once, and each card is an animated view.
export const ModuleTile = asRegion(function ModuleTile({
  barId,
  index,
  layout: { tiles, gap },
}: Props) {
  const module = useAppSelector((state) => selectModuleView(state, barId, index), shallowEqual);
  if (!module) return null;
  const { id, position, address, look } = module;
  const which = { barId, id, position, address };
  return (
    <View
      testID={`tile-${position}`}
      style={[
        styles.tile,
        grounds[look],
        { width: tiles.width, height: tiles.height, margin: gap / 2 },
      ]}
    >
      <TileReadout
        {...which}
        size={tiles.size}
        presence={module.presence}
        mayBeOn={module.mayBeOn}
        look={look}
      />
      <ModuleSwitch {...which} style={styles.switch} />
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
  tile: { flexShrink: 1, borderRadius: radii.card, boxShadow: shadows.card },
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
