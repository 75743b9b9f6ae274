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
  primary: colors.onPrimary,
  outline: colors.onSurface,
  grey: colors.onSurface,
  resting: colors.onSurfaceVariant,
  pending: colors.pending,
  danger: colors.onError,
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
          <AppText singleLine variant="button" color={ink} centered={!icon}>
            {label}
          </AppText>
          {caption !== undefined && (
            <AppText singleLine variant="caption" color={ink} centered={!icon}>
              {caption}
            </AppText>
          )}
        </View>
      )}
    </Touch>
  );
}

const tones = StyleSheet.create({
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  outline: { backgroundColor: colors.surface, borderColor: colors.outline },
  grey: { backgroundColor: colors.surfaceDisabled, borderColor: colors.surfaceDisabled },
  resting: { backgroundColor: colors.surfaceDisabled, borderColor: colors.surfaceDisabled },
  pending: pendingLook,
  danger: { backgroundColor: colors.error, borderColor: colors.error },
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
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderStyle: 'solid',
  },
  reversed: { flexDirection: 'row-reverse' },

  words: { flexShrink: 1 },
});
