import { memo, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useHold } from '@/hooks/useHold';
import { useStableCallback } from '@/hooks/useStableCallback';
import { vibrateTap } from '@/utils/haptics';

import { CabButton } from './CabButton';

type Props = {
  /** Names the buttons: "Raise cutting height". */
  label: string;
  large?: boolean;
  disabled?: boolean;
  /** `repeating` is true from a hold's second step. Returning false ends the hold. */
  onStep(direction: 1 | -1, repeating: boolean): boolean | void;
};

const REPEAT_AFTER_MS = 400;
const REPEAT_EVERY_MS = 100;

/** Minus and plus around a value, which repeat while held. Paper has no such control. */
export function Stepper({ children, onStep, ...look }: Props & { children: ReactNode }) {
  const buttons = { ...look, onStep: useStableCallback(onStep) };
  return (
    <View style={styles.row}>
      <StepButton direction={-1} {...buttons} />
      <View style={styles.value}>{children}</View>
      <StepButton direction={1} {...buttons} />
    </View>
  );
}

const StepButton = memo(function StepButton({
  direction,
  label,
  large,
  disabled,
  onStep,
}: Props & { direction: 1 | -1 }) {
  // Letting go after a hold, or after sliding off, is not one more tap.
  const isTap = useRef(true);
  const hold = useHold({
    afterMs: REPEAT_AFTER_MS,
    thenEveryMs: REPEAT_EVERY_MS,
    disabled,
    onBegin: () => (isTap.current = true),
    onCancel: () => (isTap.current = false),
    onHeld(repeating) {
      isTap.current = false;
      vibrateTap();
      return onStep(direction, repeating);
    },
  });
  return (
    <GestureDetector gesture={hold}>
      <CabButton
        aria-label={`${direction > 0 ? 'Raise' : 'Lower'} ${label.toLowerCase()}`}
        icon={direction > 0 ? 'plus' : 'minus'}
        tone={direction > 0 ? 'primary' : 'tonal'}
        style={large && styles.large}
        disabled={disabled}
        takesEveryTap
        onPress={() => {
          if (isTap.current) onStep(direction, false);
          isTap.current = true;
        }}
      />
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  value: { flex: 1 },
  large: { width: 68, height: 72 },
});
