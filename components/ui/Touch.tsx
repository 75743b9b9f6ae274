import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  StyleSheet,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { unlessBounced } from '@/utils/bounce';
import { vibrateTap } from '@/utils/haptics';

import { colors } from './theme';

type AccessibilityProps = Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-busy'
  | 'accessibilityHint'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'onAccessibilityTap'
>;

export type TouchProps = AccessibilityProps & {
  children?: ReactNode;
  disabled?: boolean;
  /** Also takes a tap that looks like a bounce. */
  takesEveryTap?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  onTouchStart?: ViewProps['onTouchStart'];
  onTouchEnd?: ViewProps['onTouchEnd'];
};

/** How far a finger may slide off in a bouncing cab, and still tap. */
const SLIDE_ALLOWANCE = 32;

const pressProps = ({ style, takesEveryTap, onPress, role = 'button', ...rest }: TouchProps) => ({
  role,
  style: ({ pressed }: PressableStateCallbackType) => [style, pressed && styles.pressed],
  pressRetentionOffset: SLIDE_ALLOWANCE,
  onPress: takesEveryTap || !onPress ? onPress : unlessBounced(onPress),
  onPressIn: vibrateTap,
  ...rest,
});

/** A pressable area with content of its own. It also dims and vibrates, as a glove hides a ripple. */
export function Touch({ children, ...props }: TouchProps) {
  return (
    <TouchableRipple borderless rippleColor={colors.ripple} {...pressProps(props)}>
      <>{children}</>
    </TouchableRipple>
  );
}

/** Without Paper's ripple, whose clipping and colours cost too much where Control has dozens. */
export function PlainTouch(props: TouchProps) {
  return <Pressable {...pressProps(props)} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
