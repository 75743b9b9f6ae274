import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { colors, GAP } from './theme';

export function VersionLabel() {
  return (
    <AppText variant="caption" style={styles.label}>
      Version {Constants.expoConfig?.version}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: GAP,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
