import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/components/ui/theme';

/** A small picture of a bar, for its card in a list. */
export const BarOutline = memo(function BarOutline({ moduleCount }: { moduleCount: number }) {
  return (
    <View aria-hidden>
      <View style={styles.beam} />
      <View style={styles.modules}>
        {Array.from({ length: moduleCount }, (_, index) => (
          <View key={index} style={styles.rod}>
            <View style={styles.tool} />
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  beam: { height: 5, borderRadius: radii.round, backgroundColor: colors.onSurface },
  modules: { flexDirection: 'row', justifyContent: 'space-around' },
  rod: {
    width: 2,
    height: 22,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.primary,
  },
  tool: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.leaf },
});
