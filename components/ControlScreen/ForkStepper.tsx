import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NumberInput } from '@/components/ui/NumberInput';
import { Stepper } from '@/components/ui/Stepper';
import { colors } from '@/components/ui/theme';
import type { ForkField } from '@/domain/choices';
import { formatNumber, LIMITS } from '@/domain/limits';
import { useAppDispatch } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import { usePending } from '@/hooks/usePending';
import { enterForkHeight, nudgeForkHeight } from '@/redux/controlThunks';

type Props = {
  barId: string;
  field: ForkField;
  together: boolean;
  disabled: boolean;
  refused: boolean;
  /** Gets the cause of a refusal, or null. */
  onResult(refusal: string | null): void;
};

export function ForkStepper({ barId, field, together, disabled, refused, onResult }: Props) {
  const dispatch = useAppDispatch();
  const heightMm = useBar(barId, ({ bar }) => bar[field]);
  const pending = usePending(barId, field);
  const [typed, setTyped] = useState<string | null>(null);
  const { label, unit } = LIMITS[field];

  // Android's back button hides the keyboard and keeps the focus: that gives up the typed height.
  useEffect(() => {
    const hiding = Keyboard.addListener('keyboardDidHide', () => setTyped(null));
    return () => hiding.remove();
  }, []);

  // A typed height is sent when it is finished, never digit by digit.
  function finishTyping() {
    if (typed !== null) onResult(dispatch(enterForkHeight(field, typed, together)));
    setTyped(null);
  }

  function step(direction: 1 | -1) {
    if (typed !== null) finishTyping();
    else onResult(dispatch(nudgeForkHeight(field, direction, together)));
  }

  if (heightMm === undefined) return null;
  return (
    <View style={styles.row}>
      <AppText
        variant="label"
        color={disabled ? colors.onSurfaceVariant : colors.onSurface}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {label.replace(' ', '\n')}
      </AppText>
      <View style={styles.stepper}>
        <Stepper label={label} disabled={disabled} onStep={step}>
          <NumberInput
            look="readout"
            label={label}
            unit={unit}
            value={typed ?? formatNumber(heightMm)}
            pending={pending || typed !== null}
            invalid={refused && typed === null}
            disabled={disabled}
            onChangeText={setTyped}
            onBlur={finishTyping}
          />
        </Stepper>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flexBasis: 56, flexGrow: 1, flexShrink: 0 },
  stepper: { width: 216, flexGrow: 3, flexShrink: 1 },
});
