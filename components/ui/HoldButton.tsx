import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useHold } from '@/hooks/useHold';
import { vibrateDone } from '@/utils/haptics';

import { CabButton, type CabButtonProps } from './CabButton';
import { colors } from './theme';

type Props = CabButtonProps & { label: string; onHeld(): void };

const HOLD_MS = 1000;
export const HOLD_HINT = `Hold ${HOLD_MS / 1000} s`;
// The fill tells how long is left, so it also runs for those who have motion reduced.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/**
 * Acts only when held to the end, and shows how long is left, which Paper's long press does not.
 * A screen reader offers the same as a named action.
 */
export function HoldButton({ onHeld, ...button }: Props) {
  const filled = useSharedValue(0);
  const hold = useHold({
    afterMs: HOLD_MS,
    disabled: button.disabled,
    onBegin: () => filled.set(withTiming(1, FILLING)),
    onEnd: () => filled.set(0),
    onHeld() {
      vibrateDone();
      onHeld();
    },
  });
  const fill = useAnimatedStyle(() => ({ transform: [{ scaleX: filled.get() }] }));
  return (
    <GestureDetector gesture={hold}>
      <CabButton
        caption={HOLD_HINT}
        accessibilityActions={button.disabled ? [] : [{ name: 'hold', label: button.label }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'hold' && onHeld()}
        {...button}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fill]} />
      </CabButton>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { backgroundColor: colors.inversePrimary, transformOrigin: 'left' },
});
