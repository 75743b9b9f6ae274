import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Key } from '@/components/ui/Key';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { sheetRow } from '@/components/ui/Sheet';
import { radii } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { dismissNotices } from '@/redux/alertThunks';
import { selectNotices } from '@/redux/notices';
import { formatMoment } from '@/utils/dates';

import { ModalSheet } from './ModalSheet';
import { NOTICE_LOOKS } from './noticeLooks';
import { RemedyKey } from './RemedyKey';

export function AlertHistory({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const notices = useAppSelector(selectNotices);
  const alerts = useAppSelector((state) => state.alerts.events);
  const configs = useAppSelector((state) => state.bars.configs);
  const dismiss = () => {
    dispatch(dismissNotices());
    onClose();
  };
  return (
    <ModalSheet title="Alert history" height="72%" onClose={onClose}>
      {notices.map(({ tone, title, advice }) => (
        <View key={title} style={[styles.notice, { backgroundColor: NOTICE_LOOKS[tone].ground }]}>
          <AppText variant="key" color={NOTICE_LOOKS[tone].ink}>
            {title}
          </AppText>
          <AppText color={NOTICE_LOOKS[tone].ink}>{advice}</AppText>
        </View>
      ))}
      <RemedyKey />
      {notices.some(({ dismissible }) => dismissible) && (
        <Key label="Dismiss" icon="check" onPress={dismiss} />
      )}
      {alerts.length === 0 && (
        <Row
          badge="check"
          title="No alerts"
          details={['None has been raised since the app was opened.']}
          style={sheetRow}
        />
      )}
      <View>
        {alerts.map(({ id, barId, title, advice, at, cleared }) => (
          <Row
            key={id}
            title={title}
            details={[advice, `${formatMoment(at)} · ${configs[barId]?.bar.name ?? 'Deleted bar'}`]}
            style={sheetRow}
          >
            <Pill label={cleared ? 'Cleared' : 'Active'} tone={cleared ? 'go' : 'alarm'} />
          </Row>
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ notice: { padding: 12, borderRadius: radii.key } });
