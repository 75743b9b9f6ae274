import { memo, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHold } from '@/hooks/useHold';
import { useStableCallback } from '@/hooks/useStableCallback';
import { vibrateTap } from '@/utils/haptics';

import { Key } from './Key';

type Props = {
  /** Names the keys: "Raise cutting height". */
  label: string;
  large?: boolean;
  disabled?: boolean;
  onStep(direction: 1 | -1): void;
};

const REPEAT_AFTER_MS = 400;
const REPEAT_EVERY_MS = 100;

/** Minus and plus around a value. */
export function Stepper({ children, onStep, ...look }: Props & { children: ReactNode }) {
  const keys = { ...look, onStep: useStableCallback(onStep) };
  return (
    <View style={styles.row}>
      <StepKey direction={-1} {...keys} />
      <View style={styles.value}>{children}</View>
      <StepKey direction={1} {...keys} />
    </View>
  );
}

const StepKey = memo(function StepKey({
  direction,
  label,
  large,
  disabled,
  onStep,
}: Props & { direction: 1 | -1 }) {
  const repeated = useRef(false);
  const { press, release } = useHold({
    afterMs: REPEAT_AFTER_MS,
    thenEveryMs: REPEAT_EVERY_MS,
    disabled,
    onHeld() {
      repeated.current = true;
      vibrateTap();
      onStep(direction);
    },
  });
  return (
    <Key
      aria-label={`${direction > 0 ? 'Raise' : 'Lower'} ${label.toLowerCase()}`}
      icon={direction > 0 ? 'plus' : 'minus'}
      tone={direction > 0 ? 'primary' : 'grey'}
      style={large && styles.large}
      disabled={disabled}
      takesEveryTap
      onPressIn={() => {
        repeated.current = false;
        press();
      }}
      onPressOut={release}
      onPress={() => {
        // Letting go of a held key is not one more tap.
        if (!repeated.current) onStep(direction);
        repeated.current = false;
      }}
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  value: { flex: 1 },
  large: { width: 72, height: 72 },
});
