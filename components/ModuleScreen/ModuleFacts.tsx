import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModuleSwitch } from '@/components/ControlScreen/ModuleSwitch';
import { PresenceDot } from '@/components/ControlScreen/PresenceDot';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { GAP } from '@/components/ui/theme';
import type { BarModule } from '@/domain/schemas';
import { moduleSettingKey } from '@/domain/settings';
import { useAppSelector } from '@/hooks/store';
import { usePending } from '@/hooks/usePending';
import { selectPresence } from '@/redux/selectors';
import { formatMoment } from '@/utils/dates';

const PRESENCE_LABELS = { present: 'Present', missing: 'Missing', unknown: 'Presence unknown' };

type Props = { barId: string; module: BarModule };

export const ModuleFacts = memo(function ModuleFacts({ barId, module }: Props) {
  const switching = usePending(barId, moduleSettingKey('enabled', module.address));
  const report = useAppSelector((state) => selectPresence(state, barId, module.address));
  const seenAt = (report.presence === 'missing' ? report.seenAt : null) ?? module.lastSeenAt;
  const earlier = seenAt === null ? 'Never seen' : `Last seen: ${formatMoment(seenAt)}`;
  const lastSeen = report.presence === 'present' ? 'Last seen just now' : earlier;
  return (
    <RowCard>
      <Row title="Enabled">
        <ModuleSwitch
          barId={barId}
          id={module.id}
          position={module.position}
          address={module.address}
        />
      </Row>
      <Row
        title={PRESENCE_LABELS[report.presence]}
        details={[`${lastSeen} · address ${module.address}`]}
      >
        <View style={styles.reading}>
          <PresenceDot presence={report.presence} enabled={module.enabled || switching} />
          {report.presence === 'present' && <AppText variant="row">{report.heightMm} mm</AppText>}
        </View>
      </Row>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
});
