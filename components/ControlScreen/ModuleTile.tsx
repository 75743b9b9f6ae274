import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { colors, GAP, radii, targets } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { moduleName } from '@/domain/modules';
import type { BarModule } from '@/domain/schemas';
import { moduleSettingKey } from '@/domain/settings';
import { useModuleState } from '@/hooks/useModuleState';
import { usePending } from '@/hooks/usePending';
import { open } from '@/utils/navigation';

import { ModuleSwitch } from './ModuleSwitch';
import { PresenceDot } from './PresenceDot';

type Props = { barId: string; module: BarModule };

const HALF_HEIGHT = targets.least + 2;
export const TILE_PITCH = 2 * HALF_HEIGHT + GAP;

export const ModuleTile = memo(function ModuleTile({ barId, module }: Props) {
  const { report, heightMm, look } = useModuleState(barId, module);
  const heightPending = usePending(barId, moduleSettingKey('initialHeight', module.address));
  const ink = { working: colors.ink, idle: colors.soft, alarming: colors.alarm }[look];
  const absence = report.presence === 'missing' ? 'Missing' : '–';
  return (
    <Card flush testID={`tile-${module.position}`} style={[styles.tile, grounds[look]]}>
      <Touch
        aria-label={`${moduleName(module)} details`}
        accessibilityHint={heightMm === null ? report.presence : `${heightMm} mm`}
        onPress={() => open('/module', { barId, moduleId: module.id })}
        style={styles.readout}
      >
        <View style={styles.top}>
          <AppText snug variant="title" color={ink} style={styles.position}>
            {module.position}
          </AppText>
          {heightPending && <Icon name="clock-outline" size={16} color={colors.pending} />}
          <PresenceDot presence={report.presence} enabled={module.enabled} />
        </View>
        <AppText variant="row" color={ink} snug>
          {heightMm ?? absence}
          {heightMm !== null && (
            <AppText variant="caption" color={colors.soft} maxFontSizeMultiplier={1}>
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
});

const grounds = StyleSheet.create({
  working: {},
  idle: { backgroundColor: colors.resting },
  alarming: { backgroundColor: colors.alarmTint, boxShadow: `0 0 0 2.5px ${colors.alarm}` },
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
  lower: { borderTopWidth: 1, borderColor: colors.line },
});
