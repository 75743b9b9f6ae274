import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { colors, radii } from './theme';

type Props = { label: string; done: number; total: number; caption: string };

export function Progress({ label, done, total, caption }: Props) {
  return (
    <View style={styles.block}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
      </View>
      <AppText variant="caption" color={colors.onSurfaceVariant} centered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6 },
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.outlineVariant },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.primary },
});
