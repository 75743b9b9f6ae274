import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { unlessBounced } from '@/utils/bounce';
import { vibrateTap } from '@/utils/haptics';

import { Icon, type IconName } from './Icon';
import { colors, DISABLED_OPACITY, targets } from './theme';

type Props = { icon: IconName; label: string; color?: string; disabled?: boolean; onPress(): void };

export function IconButton({ icon, label, color = colors.onSurface, disabled, onPress }: Props) {
  return (
    <PaperIconButton
      icon={(look) => <Icon name={icon} size={look.size} color={look.color} />}
      size={26}
      iconColor={color}
      rippleColor={colors.ripple}
      accessibilityLabel={label}
      disabled={disabled}
      // Paper's extra margin for touches would reach into the next button.
      hitSlop={0}
      style={[styles.button, disabled && styles.disabled]}
      onPressIn={vibrateTap}
      onPress={unlessBounced(onPress)}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: targets.least, height: targets.least, margin: 0 },
  disabled: { opacity: DISABLED_OPACITY },
});
