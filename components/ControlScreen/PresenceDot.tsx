import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, radii } from '@/components/ui/theme';
import type { PresenceReport } from '@/redux/liveSlice';

type Props = {
  presence: PresenceReport['presence'];
  /** False only once the bar has confirmed that the module is off. */
  enabled: boolean;
};

export function PresenceDot({ presence, enabled }: Props) {
  if (presence === 'present') return <View style={styles.present} />;
  if (presence === 'unknown')
    return <Icon name="help-circle-outline" size={18} color={colors.onSurfaceVariant} />;
  return enabled ? (
    <Icon name="alert-circle" size={20} color={colors.error} />
  ) : (
    <Icon name="minus-circle" size={16} color={colors.outline} />
  );
}

const styles = StyleSheet.create({
  present: { width: 13, height: 13, borderRadius: radii.round, backgroundColor: colors.present },
});
