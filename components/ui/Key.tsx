import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { colors, GAP, pendingLook, radii, targets } from './theme';
import { Touch, type TouchProps } from './Touch';

export type KeyTone = keyof typeof INK;

export type KeyProps = TouchProps & {
  label?: string;
  caption?: string;
  icon?: IconName;
  iconAfter?: boolean;
  tone?: KeyTone;
};

const INK = {
  primary: colors.card,
  outline: colors.ink,
  grey: colors.ink,
  resting: colors.soft,
  pending: colors.pending,
  danger: colors.card,
};

export function Key({
  label,
  caption,
  icon,
  iconAfter,
  tone = 'outline',
  style,
  children,
  ...rest
}: KeyProps) {
  // A disabled key often says why, so it goes grey instead of fading.
  const look = rest.disabled && tone !== 'pending' ? 'resting' : tone;
  const ink = INK[look];
  return (
    <Touch
      aria-label={label}
      accessibilityHint={caption}
      style={[styles.key, tones[look], iconAfter && styles.reversed, style]}
      {...rest}
    >
      {children}
      {icon && <Icon name={icon} color={ink} size={label && !caption ? 22 : 28} />}
      {label !== undefined && (
        <View style={styles.words}>
          <AppText snug variant="key" color={ink} centered={!icon}>
            {label}
          </AppText>
          {caption !== undefined && (
            <AppText snug variant="caption" color={ink} centered={!icon}>
              {caption}
            </AppText>
          )}
        </View>
      )}
    </Touch>
  );
}

const tones = StyleSheet.create({
  primary: { backgroundColor: colors.go, borderColor: colors.go },
  outline: { backgroundColor: colors.card, borderColor: colors.outline },
  grey: { backgroundColor: colors.key, borderColor: colors.key },
  resting: { backgroundColor: colors.resting, borderColor: colors.resting },
  pending: pendingLook,
  danger: { backgroundColor: colors.alarm, borderColor: colors.alarm },
});

const styles = StyleSheet.create({
  key: {
    minHeight: targets.glove,
    minWidth: targets.glove,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: 12,
    borderRadius: radii.key,
    borderWidth: 1.5,
    borderStyle: 'solid',
  },
  reversed: { flexDirection: 'row-reverse' },

  words: { flexShrink: 1 },
});
