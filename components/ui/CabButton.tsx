import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { buttonLook, type ButtonTone } from './buttonTones';
import { Icon, type IconName } from './Icon';
import { BORDER_WIDTH, GAP, radii, targets } from './theme';
import { PlainTouch, type TouchProps } from './Touch';

export type CabButtonProps = TouchProps & {
  label?: string;
  caption?: string;
  icon?: IconName;
  tone?: ButtonTone;
};

/**
 * For the hold button, the stepper and Power. They need what Paper's button lacks: a second line,
 * a fill behind the text, a large icon, and the state of a switch.
 */
export function CabButton({
  label,
  caption,
  icon,
  tone,
  style,
  children,
  ...rest
}: CabButtonProps) {
  const look = buttonLook(tone, rest.disabled);
  return (
    <PlainTouch
      aria-label={label}
      accessibilityHint={caption}
      style={[styles.button, look.box, style]}
      {...rest}
    >
      {children}
      {icon && <Icon name={icon} color={look.text} size={28} />}
      {label !== undefined && (
        <View style={styles.words}>
          <AppText singleLine variant="button" color={look.text} centered={!icon}>
            {label}
          </AppText>
          {caption !== undefined && (
            <AppText singleLine variant="caption" color={look.text} centered={!icon}>
              {caption}
            </AppText>
          )}
        </View>
      )}
    </PlainTouch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: targets.glove,
    minWidth: targets.glove,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: 12,
    borderRadius: radii.button,
    borderWidth: BORDER_WIDTH,
    overflow: 'hidden',
  },
  words: { flexShrink: 1 },
});
