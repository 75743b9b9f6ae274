import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { colors, GAP, radii, SINGLE_LINE_TEXT_SCALE, targets } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { moduleName } from '@/domain/modules';
import { moduleSettingKey } from '@/domain/settings';
import { useAppSelector } from '@/hooks/store';
import {
  useModuleHeight,
  useModuleLook,
  useWorkingModule,
  type WorkingModule,
} from '@/hooks/useModuleState';
import { selectPending, selectPresence } from '@/redux/selectors';
import { open } from '@/utils/navigation';

import { ModuleSwitch } from './ModuleSwitch';
import { PresenceDot } from './PresenceDot';

type Props = { barId: string; module: WorkingModule };

const HALF_HEIGHT = targets.least + 2;
export const TILE_PITCH = 2 * HALF_HEIGHT + GAP;

const INKS = { working: colors.onSurface, idle: colors.onSurfaceVariant, alarming: colors.error };

export function ModuleTile({ barId, index }: { barId: string; index: number }) {
  const module = useWorkingModule(barId, index);
  return module && <Tile barId={barId} module={module} />;
}

// The height and the pending mark change most often, so each redraws by itself.
function Tile({ barId, module }: Props) {
  const presence = useAppSelector((state) => selectPresence(state, barId, module.address).presence);
  const look = useModuleLook(barId, module);
  return (
    <Card unpadded testID={`tile-${module.position}`} style={[styles.tile, grounds[look]]}>
      <Touch
        aria-label={`${moduleName(module)} details`}
        accessibilityHint={presence}
        onPress={() => open('/module', { barId, moduleId: module.id })}
        style={styles.readout}
      >
        <View style={styles.top}>
          <AppText
            maxFontSizeMultiplier={SINGLE_LINE_TEXT_SCALE}
            variant="title"
            color={INKS[look]}
            style={styles.position}
          >
            {module.position}
          </AppText>
          <HeightPendingMark barId={barId} module={module} />
          <PresenceDot presence={presence} enabled={module.enabled} />
        </View>
        <AppText singleLine variant="row" color={INKS[look]}>
          {presence === 'missing' ? 'Missing' : <Height barId={barId} module={module} />}
          {presence === 'present' && (
            <AppText variant="caption" color={colors.onSurfaceVariant} maxFontSizeMultiplier={1}>
              {' mm'}
            </AppText>
          )}
        </AppText>
      </Touch>
      <View style={styles.lower}>
        <ModuleSwitch barId={barId} module={module} />
      </View>
    </Card>
  );
}

function Height({ barId, module }: Props) {
  return useModuleHeight(barId, module.address) ?? '–';
}

function HeightPendingMark({ barId, module }: Props) {
  const key = moduleSettingKey('initialHeight', module.address);
  // While the mode itself is pending, its own mark speaks for all the heights.
  const pending = useAppSelector(
    (state) => selectPending(state, barId, key) && !selectPending(state, barId, 'mode'),
  );
  return pending && <Icon name="clock-outline" size={16} color={colors.pending} />;
}

const grounds = StyleSheet.create({
  working: {},
  idle: { backgroundColor: colors.surfaceDisabled },
  alarming: { backgroundColor: colors.errorContainer, boxShadow: `0 0 0 2.5px ${colors.error}` },
});

const styles = StyleSheet.create({
  tile: { margin: GAP / 2 },
  readout: {
    minHeight: HALF_HEIGHT + 1,
    paddingLeft: GAP,
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  position: { flexGrow: 1 },
  lower: { borderTopWidth: 1, borderColor: colors.outlineVariant },
});
