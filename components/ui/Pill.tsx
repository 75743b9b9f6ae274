import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { colors, radii, tints } from './theme';

export type PillProps = {
  label: string;
  tone: keyof typeof TONES;
  icon?: IconName;
  slim?: boolean;
};

const TONES = { ...tints, alarm: { ground: colors.error, ink: colors.onError } };

export function Pill({ label, tone, icon, slim }: PillProps) {
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.pill, slim && styles.slim, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <AppText singleLine variant="tag" color={ink}>
        {label}
      </AppText>
    </View>
  );
}

export function PendingMark({ count }: { count?: number }) {
  return (
    <Pill slim tone="pending" icon="clock-outline" label={count ? `${count} pending` : 'Pending'} />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.round,
  },
  slim: { paddingHorizontal: 8, paddingVertical: 1 },
});
