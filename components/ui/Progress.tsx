import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from './AppText';
import { colors, radii } from './theme';

type Props = { label: string; done: number; total: number; caption: string };

const HEIGHT = 8;

export function Progress({ label, done, total, caption }: Props) {
  return (
    <View style={styles.block}>
      {/* In a browser, Paper's bar is as tall as its parent. */}
      <View style={styles.slot}>
        <ProgressBar
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={done}
          progress={done / total}
          style={styles.track}
        />
      </View>
      <AppText variant="caption" color={colors.onSurfaceVariant} centered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6 },
  slot: { height: HEIGHT },
  track: { height: HEIGHT, borderRadius: radii.round, backgroundColor: colors.outlineVariant },
});
