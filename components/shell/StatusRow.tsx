import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Ink } from '@/components/ui/palette';
import { colors, GAP, radii, targets } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { silence } from '@/redux/alertThunks';
import {
  selectAlarmSounding,
  selectNotices,
  selectStatus,
  selectStatusLook,
} from '@/redux/notices';
import { selectConfigs, selectLinkedConfig } from '@/redux/selectors';
import type { RootState } from '@/redux/types';
import { openManualAt } from '@/utils/navigation';

import { AlertHistory } from './AlertHistory';
import { NOTICE_LOOKS } from './noticeLooks';
import { StatusWords } from './StatusWords';

/** In a narrower row, Help gives way to Silence so that the title stays whole. */
const ROOM_FOR_EVERY_BUTTON = 360;

function selectRow(state: RootState) {
  const [notice, ...others] = selectNotices(state);
  return {
    ...selectStatus(state),
    look: NOTICE_LOOKS[selectStatusLook(state)],
    code: notice?.code,
    position: notice?.tilePosition,
    otherCount: others.length,
    sounding: selectAlarmSounding(state),
  };
}

/** The linked bar's name, unless the screen is about that bar or the phone has no other. */
function useBarNameToShow(): string | undefined {
  const { barId } = useLocalSearchParams<{ barId?: string }>();
  return useAppSelector((state) => {
    const bar = selectLinkedConfig(state)?.bar;
    return bar?.id !== barId && selectConfigs(state).length > 1 ? bar?.name : undefined;
  });
}

function Sign({ icon, text, color }: { icon: IconName; text?: string; color: Ink }) {
  return (
    <View style={styles.sign}>
      <Icon name={icon} color={color} />
      {text !== undefined && (
        <AppText singleLine variant="tag" color={color}>
          {text}
        </AppText>
      )}
    </View>
  );
}

type Props = {
  style?: StyleProp<ViewStyle>;
  /** With it, a tap on a module's alert shows that module instead of the history. */
  onShowModule?(position: number): void;
};

/** Keeps its height when it turns into the red banner, so that nothing under it moves. */
export function StatusRow({ style, onShowModule }: Props) {
  const dispatch = useAppDispatch();
  const row = useAppSelector(selectRow, shallowEqual);
  const { tone, title, look, code, position, otherCount, sounding } = row;
  const barName = useBarNameToShow();
  const advice = barName === undefined ? row.advice : `${barName}: ${row.advice}`;
  const [narrow, setNarrow] = useState(false);
  const [historyOpen, setHistoryOpen] = useState(false);

  const crowded = sounding && narrow;
  const showModule = onShowModule && position !== undefined && (() => onShowModule(position));
  const openHistory = () => setHistoryOpen(true);
  const historySign = (
    <Sign icon="history" color={look.ink} text={otherCount > 0 ? `+${otherCount}` : undefined} />
  );
  const ground = { backgroundColor: look.ground };

  return (
    <View
      style={[styles.row, ground, style]}
      onLayout={({ nativeEvent }) => setNarrow(nativeEvent.layout.width < ROOM_FOR_EVERY_BUTTON)}
    >
      {code && !crowded && (
        <Touch aria-label="Help" onPress={() => openManualAt(code)} style={styles.sideButton}>
          <Sign icon={look.icon} color={look.accent} text="Help" />
        </Touch>
      )}
      <Touch
        aria-label={`${showModule ? `Show module ${position}` : 'Alert history'}. ${title}. ${advice}`}
        onPress={showModule || openHistory}
        style={[
          styles.main,
          ground,
          (!code || crowded) && styles.first,
          !showModule && styles.last,
        ]}
      >
        {!code && <Icon name={look.icon} color={look.accent} />}
        <StatusWords title={title} advice={advice} color={look.ink} alarming={tone === 'alarm'} />
        {!showModule && (!crowded || otherCount > 0) && historySign}
      </Touch>
      {showModule && (
        <Touch aria-label="Alert history" onPress={openHistory} style={styles.sideButton}>
          {historySign}
        </Touch>
      )}
      {sounding && (
        <Touch aria-label="Silence" onPress={() => dispatch(silence())} style={styles.silence}>
          <View style={styles.silenceFace}>
            <Sign icon="bell-off" color={colors.error} text="Silence" />
          </View>
        </Touch>
      )}
      {historyOpen && <AlertHistory onClose={() => setHistoryOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: targets.glove, flexDirection: 'row', borderRadius: radii.card },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, borderRadius: radii.card },
  first: { paddingLeft: GAP },
  last: { paddingRight: GAP },
  sign: { alignItems: 'center' },
  sideButton: { width: targets.least, justifyContent: 'center', borderRadius: radii.card },
  silence: { width: 66, padding: 4, paddingLeft: 0 },
  silenceFace: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
});
