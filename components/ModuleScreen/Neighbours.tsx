import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { GAP } from '@/components/ui/theme';
import { moduleName } from '@/domain/modules';
import type { BarModule } from '@/domain/schemas';

type Props = { barId: string; left: BarModule | undefined; right: BarModule | undefined };

/** The buttons that lead to the module on either side. */
export const Neighbours = memo(function Neighbours({ barId, left, right }: Props) {
  const leadingTo = (neighbour: BarModule) => ({
    label: moduleName(neighbour),
    onPress: () =>
      router.replace({ pathname: '/module', params: { barId, moduleId: neighbour.id } }),
  });
  return (
    <View style={styles.row}>
      <View style={styles.half}>{left && <Button icon="chevron-left" {...leadingTo(left)} />}</View>
      <View style={styles.half}>
        {right && <Button icon="chevron-right" iconAfter {...leadingTo(right)} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  half: { flex: 1 },
});
