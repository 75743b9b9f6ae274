import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { GAP, radii, targets } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { useAppSelector } from '@/hooks/store';
import { selectNotices, selectStatus } from '@/redux/notices';

import { AlertHistory } from './AlertHistory';
import { NOTICE_LOOKS } from './noticeLooks';

/** Keeps its height when it turns into the red banner, so that nothing under it moves. */
export function StatusRow({ style }: { style?: StyleProp<ViewStyle> }) {
  const { tone, title, advice, unsure } = useAppSelector(selectStatus, shallowEqual);
  const others = useAppSelector((state) => selectNotices(state).length - 1);
  const [historyOpen, setHistoryOpen] = useState(false);
  const look = NOTICE_LOOKS[tone];
  return (
    <>
      <Touch
        aria-label={`Alert history. ${title}. ${advice}`}
        onPress={() => setHistoryOpen(true)}
        style={[styles.row, { backgroundColor: look.ground }, style]}
      >
        <Icon
          name={unsure ? 'help-circle-outline' : look.icon}
          color={unsure ? look.ink : look.accent}
        />
        <View testID="status" role={tone === 'alarm' ? 'alert' : undefined} style={styles.words}>
          <AppText variant="row" color={look.ink} snug>
            {title}
          </AppText>
          <AppText variant="caption" color={look.ink} snug>
            {advice}
          </AppText>
        </View>
        <View style={styles.history}>
          <Icon name="history" color={look.ink} />
          {others > 0 && (
            <AppText variant="tag" color={look.ink}>
              +{others}
            </AppText>
          )}
        </View>
      </Touch>
      {historyOpen && <AlertHistory onClose={() => setHistoryOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    height: targets.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GAP,
    borderRadius: radii.card,
  },
  words: { flex: 1 },
  history: { alignItems: 'center' },
});
