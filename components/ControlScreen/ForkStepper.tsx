import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { NumberInput } from '@/components/ui/NumberInput';
import { Stepper } from '@/components/ui/Stepper';
import { colors } from '@/components/ui/theme';
import type { ForkField } from '@/domain/choices';
import { formatNumber, LIMITS } from '@/domain/limits';
import { useBar } from '@/hooks/useBar';
import { usePending } from '@/hooks/usePending';

import { useHeightEntry } from './HeightEntry';
import { useSteps } from './useSteps';

type Props = {
  barId: string;
  field: ForkField;
  disabled: boolean;
  /** The label stands above the number instead of beside the buttons. */
  narrow: boolean;
};

export function ForkStepper({ barId, field, disabled, narrow }: Props) {
  const heightMm = useBar(barId, ({ bar }) => bar[field]);
  const pending = usePending(barId, field);
  const entry = useHeightEntry();
  const step = useSteps(
    ({ bar }) => bar[field],
    (direction) => entry.step(field, direction),
  );
  const { label, unit } = LIMITS[field];
  const { text: typed, change } = entry.drafts[field];
  const labelLook = {
    color: disabled ? colors.onSurfaceVariant : colors.onSurface,
    maxFontSizeMultiplier: 1,
  };

  if (heightMm === undefined) return null;
  return (
    <View style={styles.row}>
      {!narrow && (
        <AppText variant="label" style={styles.labelBeside} {...labelLook}>
          {label.replace(' ', '\n')}
        </AppText>
      )}
      <View style={styles.stepper}>
        <Stepper label={label} disabled={disabled} onStep={step}>
          <NumberInput
            look="readout"
            label={label}
            unit={unit}
            value={typed ?? formatNumber(heightMm)}
            pending={pending || typed !== null}
            invalid={entry.refusal?.field === field && typed === null}
            disabled={disabled}
            // Takes the focus back when rotation has mounted the field anew.
            autoFocus={typed !== null}
            selectTextOnFocus={typed === null}
            onChangeText={change}
            onFocus={() => entry.focus(field)}
            onBlur={() => entry.blur(field)}
          />
          {narrow && (
            <View style={styles.labelAbove}>
              <AppText variant="caption" centered {...labelLook}>
                {label}
              </AppText>
            </View>
          )}
        </Stepper>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  labelBeside: { flexBasis: 56, flexGrow: 1, flexShrink: 0 },
  labelAbove: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  stepper: { width: 216, flexGrow: 3, flexShrink: 1 },
});
