import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { DISABLED_OPACITY, radii, targets } from './theme';
import { Touch } from './Touch';

type Props = { icon: IconName; label: string; color?: string; disabled?: boolean; onPress(): void };

export function IconKey({ icon, label, color, disabled, onPress }: Props) {
  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.key, disabled && styles.disabled]}
    >
      <Icon name={icon} size={26} color={color} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  key: {
    width: targets.least,
    height: targets.least,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
