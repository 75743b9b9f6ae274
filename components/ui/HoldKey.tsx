import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useHold } from '@/hooks/useHold';
import { vibrateDone } from '@/utils/haptics';

import { Key, type KeyProps } from './Key';
import { colors } from './theme';

type Props = KeyProps & { label: string; onHeld(): void };

const HOLD_MS = 1000;
export const HOLD_HINT = `Hold ${HOLD_MS / 1000} s`;
// The fill tells how long is left, so it also runs for those who have motion reduced.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Acts only when held to the end. A screen reader offers the same as a named action. */
export function HoldKey({ onHeld, style, ...key }: Props) {
  const filled = useSharedValue(0);
  const { press, release } = useHold({
    afterMs: HOLD_MS,
    disabled: key.disabled,
    onEnd: () => filled.set(0),
    onHeld() {
      vibrateDone();
      onHeld();
    },
  });
  const fill = useAnimatedStyle(() => ({
    transform: [{ scaleX: filled.get() }],
  }));
  return (
    <Key
      caption={HOLD_HINT}
      style={[styles.key, style]}
      onPressIn={() => {
        press();
        filled.set(withTiming(1, FILLING));
      }}
      onPressOut={release}
      accessibilityActions={key.disabled ? [] : [{ name: 'hold', label: key.label }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'hold' && onHeld()}
      {...key}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fill]} />
    </Key>
  );
}

const styles = StyleSheet.create({
  key: { overflow: 'hidden' },
  fill: { backgroundColor: colors.secondaryContainer, transformOrigin: 'left' },
});
