import type { ReactNode, Ref } from 'react';
import {
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { unlessBounced } from '@/utils/bounce';
import { vibrateTap } from '@/utils/haptics';

type Labelling = Pick<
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

export type TouchProps = Labelling & {
  ref?: Ref<View>;
  children?: ReactNode;
  disabled?: boolean;
  /** Also takes a tap that looks like a bounce. */
  takesEveryTap?: boolean;
  eager?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  onPressIn?(): void;
  onPressOut?(): void;
};

/** How far a finger may slide off in a bouncing cab before the press ends. */
const SLIDE_ALLOWANCE = 32;

/** Everything that can be pressed. It dims whole and vibrates, since a glove would hide a ripple. */
export function Touch({
  children,
  style,
  eager,
  takesEveryTap = eager,
  onPress,
  onPressIn,
  role = 'button',
  ...rest
}: TouchProps) {
  return (
    <TouchableRipple
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      pressRetentionOffset={SLIDE_ALLOWANCE}
      onPress={takesEveryTap || !onPress ? onPress : unlessBounced(onPress)}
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

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
