import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AlertCode, CATALOGUE, type Notice } from '@/alerts/catalogue';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { sheetRow } from '@/components/ui/Sheet';
import { GAP, MAX_TEXT_SCALE, radii } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import type { AlertEvent } from '@/redux/alertsSlice';
import { dismissNotices, silence } from '@/redux/alertThunks';
import { selectAlarmSounding, selectNotices } from '@/redux/notices';
import { selectConfig } from '@/redux/selectors';
import { formatMoment } from '@/utils/dates';
import { openManualAt } from '@/utils/navigation';

import { ModalSheet } from './ModalSheet';
import { NOTICE_LOOKS } from './noticeLooks';
import { RemedyButton } from './RemedyButton';

function OpenNotice({ notice, onHelp }: { notice: Notice; onHelp(): void }) {
  const { tone, title, advice, detail } = notice;
  const wholeText = detail === undefined ? advice : `${advice}\n${detail}`;
  const { ground, ink } = NOTICE_LOOKS[tone];
  return (
    <Touch
      aria-label={`Help: ${title}`}
      accessibilityHint={wholeText}
      onPress={onHelp}
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <View style={styles.words}>
        <AppText variant="button" color={ink}>
          {title}
        </AppText>
        <AppText color={ink} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {wholeText}
        </AppText>
      </View>
      <View style={styles.help}>
        <Icon name="book-open-variant" color={ink} />
        <AppText variant="tag" color={ink}>
          Help
        </AppText>
      </View>
    </Touch>
  );
}

function HistoryRow({ event, onHelp }: { event: AlertEvent; onHelp(): void }) {
  const { barId, title, advice, detail, at, firstAt, times, cleared } = event;
  const barName = useAppSelector((state) =>
    barId === null ? 'This phone' : (selectConfig(state, barId)?.bar.name ?? 'Deleted bar'),
  );
  const details = [
    advice,
    ...(detail === undefined ? [] : [detail]),
    `${formatMoment(at)} · ${barName}`,
    ...(times > 1 ? [`${times} times · First: ${formatMoment(firstAt)}`] : []),
  ];
  return (
    <Row title={title} details={details} style={sheetRow} onPress={onHelp}>
      <Pill label={cleared ? 'Cleared' : 'Active'} tone={cleared ? 'go' : 'alarm'} />
    </Row>
  );
}

/** Once shown, it keeps its place, so that no other button moves under the thumb. */
function SilenceButton() {
  const dispatch = useAppDispatch();
  const sounding = useAppSelector(selectAlarmSounding);
  const [hasSounded, setHasSounded] = useState(sounding);
  if (sounding && !hasSounded) setHasSounded(true);
  return (
    hasSounded && (
      <Button
        label={sounding ? 'Silence' : 'Silenced'}
        icon="bell-off"
        disabled={!sounding}
        onPress={() => dispatch(silence())}
      />
    )
  );
}

/** The whole text of what is wrong now, what can be done about it, and the last alerts. */
export function AlertHistory({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const notices = useAppSelector(selectNotices);
  const events = useAppSelector((state) => state.alerts.events);
  const dismiss = () => {
    dispatch(dismissNotices());
    onClose();
  };
  const helpOn = (code: AlertCode) => () => {
    onClose();
    openManualAt(code);
  };
  return (
    <ModalSheet ownAlerts title="Alert history" height="72%" onClose={onClose}>
      <SilenceButton />
      <RemedyButton />
      {notices.map((notice) => (
        <OpenNotice key={notice.id} notice={notice} onHelp={helpOn(notice.code)} />
      ))}
      {notices.some(({ code }) => CATALOGUE[code].dismissible) && (
        <Button label="Dismiss" icon="check" onPress={dismiss} />
      )}
      {events.length === 0 && (
        <Row
          badge="check"
          title="No alerts"
          details={['None has been raised since the app was opened.']}
          style={sheetRow}
        />
      )}
      <View>
        {events.map((event) => (
          <HistoryRow key={event.id} event={event} onHelp={helpOn(event.code)} />
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: 12,
    borderRadius: radii.button,
  },
  words: { flex: 1 },
  help: { alignItems: 'center' },
});
