import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { vibrateTap } from '@/utils/haptics';

import { colors } from './theme';

type Labelling = Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-busy'
  | 'accessibilityHint'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
>;

export type TouchProps = Labelling & {
  children?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  onPressIn?(): void;
  onPressOut?(): void;
};

/** How far a finger may slide off in a bouncing cab before the press ends. */
const SLIDE_ALLOWANCE = 32;

/** Everything that can be pressed. It vibrates, since a glove hides the ripple. */
export function Touch({ children, onPressIn, role = 'button', ...rest }: TouchProps) {
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      pressRetentionOffset={SLIDE_ALLOWANCE}
      onPressIn={() => {
        vibrateTap();
        onPressIn?.();
      }}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
