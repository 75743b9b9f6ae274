import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors, GAP, radii, targets } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { silence } from '@/redux/alertThunks';
import { selectAlarmSounding, selectStatus } from '@/redux/notices';

/** A sheet can hide the status row, so a sounding alarm shows over it, clear of Close. */
export function SheetAlarm() {
  const dispatch = useAppDispatch();
  const { top, left, right } = useSafeAreaInsets();
  const title = useAppSelector((state) => selectAlarmSounding(state) && selectStatus(state).title);
  if (!title) return null;
  return (
    <View style={[styles.banner, { top, left, right }]}>
      <AppText variant="tag" color={colors.onError} maxFontSizeMultiplier={1} style={styles.title}>
        {title}
      </AppText>
      <Button label="Silence" tone="outline" onPress={() => dispatch(silence())} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    maxWidth: 340,
    marginLeft: GAP / 2,
    marginRight: targets.glove + GAP,
    padding: GAP / 2,
    paddingLeft: GAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
  title: { flex: 1 },
});
