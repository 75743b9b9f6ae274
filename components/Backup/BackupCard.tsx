import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Button } from '@/components/ui/Button';
import { colors, GAP } from '@/components/ui/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { saveBackup } from '@/redux/copyThunks';
import { selectBarIds } from '@/redux/selectors';

import { ImportButton } from './ImportButton';

/** Saves all bars to a file, or imports some from one. */
export function BackupCard() {
  const dispatch = useAppDispatch();
  const hasSoundBars = useAppSelector((state) => selectBarIds(state).length > 0);
  const hasDamagedBars = useAppSelector(({ bars }) => bars.damaged.length > 0);
  return (
    <Card>
      <AppText variant="caption" color={colors.onSurfaceVariant}>
        Your bars are stored on this phone only. Keep a backup somewhere else.
        {hasDamagedBars && ' It leaves out damaged bars.'}
      </AppText>
      <View style={styles.buttons}>
        <Button
          icon="tray-arrow-up"
          label="Save backup"
          disabled={!hasSoundBars}
          style={styles.button}
          onPress={() => dispatch(saveBackup())}
        />
        <ImportButton style={styles.button} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  button: { flexGrow: 1 },
});
