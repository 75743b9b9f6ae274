import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { unlessBounced } from '@/utils/bounce';
import { vibrateTap } from '@/utils/haptics';

import { buttonLook } from './buttonTones';
import { CabButton, type CabButtonProps } from './CabButton';
import { Icon } from './Icon';
import { BORDER_WIDTH, colors, SINGLE_LINE_TEXT_SCALE, targets, typography } from './theme';

export type ButtonProps = Pick<
  CabButtonProps,
  | 'label'
  | 'caption'
  | 'icon'
  | 'tone'
  | 'disabled'
  | 'takesEveryTap'
  | 'style'
  | 'aria-label'
  | 'accessibilityHint'
  | 'onPress'
  | 'onTouchEnd'
> & { iconAfter?: boolean };

/** Paper's button, sized for a glove. Paper's has one line, so a caption takes our own. */
export function Button({ iconAfter, ...props }: ButtonProps) {
  if (props.caption !== undefined) return <CabButton {...props} />;

  const { label, icon, tone, disabled, takesEveryTap, style, onPress } = props;
  const look = buttonLook(tone, disabled);
  return (
    <PaperButton
      compact
      mode={look.mode}
      icon={icon && (() => <Icon name={icon} color={look.text} size={22} />)}
      accessibilityLabel={props['aria-label'] ?? label}
      accessibilityHint={props.accessibilityHint}
      disabled={disabled}
      rippleColor={look.mode === 'contained' ? colors.inverseRipple : colors.ripple}
      maxFontSizeMultiplier={SINGLE_LINE_TEXT_SCALE}
      style={[styles.button, look.box, style]}
      contentStyle={[styles.content, !icon && styles.withoutIcon, iconAfter && styles.iconAfter]}
      labelStyle={[styles.label, { color: look.text }]}
      onTouchEnd={props.onTouchEnd}
      onPressIn={vibrateTap}
      onPress={onPress && (takesEveryTap ? () => onPress() : unlessBounced(onPress))}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderWidth: BORDER_WIDTH },
  content: { minHeight: targets.glove, minWidth: targets.glove },
  withoutIcon: { paddingHorizontal: 3 },
  iconAfter: { flexDirection: 'row-reverse' },
  label: { ...typography.button, flexShrink: 1, fontVariant: ['tabular-nums'] },
});
