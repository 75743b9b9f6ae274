import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Ink } from '@/components/ui/palette';
import { colors, radii, SINGLE_LINE_TEXT_SCALE } from '@/components/ui/theme';
import { PlainTouch } from '@/components/ui/Touch';
import { moduleName } from '@/domain/modules';
import { moduleSettingKey } from '@/domain/settings';
import { useAppSelector } from '@/hooks/store';
import { type ModuleLook, type ModuleView, selectModuleHeight } from '@/redux/moduleView';
import { selectPending } from '@/redux/selectors';
import { open } from '@/utils/navigation';

import type { TileSize } from './controlLayout';
import { PresenceDot } from './PresenceDot';

type Props = Pick<ModuleView, 'id' | 'position' | 'address' | 'presence' | 'mayBeOn' | 'look'> & {
  barId: string;
  size: TileSize;
};

const INKS: Record<ModuleLook, Ink> = {
  working: colors.onSurface,
  idle: colors.onSurfaceVariant,
  male: colors.tertiary,
  alarming: colors.error,
};

const TYPE = {
  small: { position: 'button', height: 'tag', heightScale: 1 },
  medium: { position: 'title', height: 'row', heightScale: SINGLE_LINE_TEXT_SCALE },
  large: { position: 'readout', height: 'title', heightScale: SINGLE_LINE_TEXT_SCALE },
} as const;

/** The upper half of a tile, which opens Module detail. */
export const TileReadout = memo(function TileReadout(props: Props) {
  const { barId, size, id, position, address, presence, mayBeOn, look } = props;
  return (
    <PlainTouch
      aria-label={`${moduleName({ position })} details`}
      accessibilityHint={presence}
      onPress={() => open('/module', { barId, moduleId: id })}
      style={[styles.readout, paddings[size]]}
    >
      <View style={styles.top}>
        <AppText
          variant={TYPE[size].position}
          style={styles.position}
          color={INKS[look]}
          maxFontSizeMultiplier={1}
        >
          {position}
        </AppText>
        <HeightPendingMark barId={barId} address={address} />
        <PresenceDot presence={presence} enabled={mayBeOn} />
      </View>
      <AppText
        singleLine
        variant={TYPE[size].height}
        style={styles.height}
        color={INKS[look]}
        maxFontSizeMultiplier={TYPE[size].heightScale}
      >
        {presence === 'missing' ? 'Missing' : <Height barId={barId} address={address} />}
        {presence === 'present' && (
          <AppText variant="caption" color={colors.onSurfaceVariant} maxFontSizeMultiplier={1}>
            {' mm'}
          </AppText>
        )}
      </AppText>
    </PlainTouch>
  );
});

// The height and its pending mark change most often, so each renders by itself.
type HeightProps = Pick<Props, 'barId' | 'address'>;

function Height({ barId, address }: HeightProps) {
  return useAppSelector((state) => selectModuleHeight(state, barId, address)) ?? '–';
}

function HeightPendingMark({ barId, address }: HeightProps) {
  const key = moduleSettingKey('initialHeight', address);
  // While the mode itself is pending, its own mark speaks for all the heights.
  const pending = useAppSelector(
    (state) => selectPending(state, barId, key) && !selectPending(state, barId, 'mode'),
  );
  return pending && <Icon name="clock-outline" size={14} color={colors.pending} />;
}

const paddings = StyleSheet.create({
  small: { paddingLeft: 3 },
  medium: { paddingLeft: 7, paddingRight: 3 },
  large: { paddingHorizontal: 12 },
});

const styles = StyleSheet.create({
  readout: {
    height: '50%',
    justifyContent: 'center',
    paddingBottom: 3,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: 3, marginBottom: -4 },
  height: { flexShrink: 0 },
  position: { flexGrow: 1 },
});
