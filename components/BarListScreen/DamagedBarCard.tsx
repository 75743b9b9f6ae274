import { StyleSheet, View } from 'react-native';

import { ImportButton } from '@/components/Backup/ImportButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { colors, GAP } from '@/components/ui/theme';
import { useAppDispatch } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import { type DamagedBar, damagedBarName } from '@/redux/barsSlice';
import { deleteBar } from '@/redux/barThunks';

const CAUSES: Record<DamagedBar['cause'], string> = {
  unreadable:
    'Its saved settings cannot be read, so it cannot connect. Replace it from a backup, or delete it and add it again.',
  newerFormat:
    'A newer version of Tasselhand saved it, so it cannot connect. Update the app to use it.',
};

export function DamagedBarCard({ bar }: { bar: DamagedBar }) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const name = damagedBarName(bar);

  async function remove() {
    const text = 'All that is saved for it will be deleted from this phone. This cannot be undone.';
    if (await confirm({ title: `Delete ${name}?`, text, confirmLabel: 'Delete', danger: true })) {
      await dispatch(deleteBar(bar.id));
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <AppText variant="title" style={styles.name}>
          {name}
        </AppText>
        <Pill tone="alarm" icon="alert" label="Damaged" />
      </View>
      <AppText color={colors.onSurfaceVariant}>{CAUSES[bar.cause]}</AppText>
      <ImportButton label="Replace from backup" mendingId={bar.id} />
      <Button icon="trash-can-outline" label="Delete bar" onPress={remove} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  top: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  name: { flex: 1 },
});
