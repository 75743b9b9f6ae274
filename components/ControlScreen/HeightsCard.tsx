import { use } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CrampedContext } from '@/components/ui/Frame';
import { Icon } from '@/components/ui/Icon';
import { BORDER_WIDTH, colors, DISABLED_OPACITY, radii, targets } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import type { ForkField } from '@/domain/choices';
import { changeBar } from '@/domain/edits';
import { FORK_GAP_MM } from '@/domain/limits';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import { editBar } from '@/redux/editThunks';
import { selectControlsReady } from '@/redux/selectors';

import type { ControlLayout } from './controlLayout';
import { ForkStepper } from './ForkStepper';
import { useHeightEntry } from './HeightEntry';

type Props = { barId: string; layout: ControlLayout; style: StyleProp<ViewStyle> };

const FIELDS: ForkField[] = ['tearHeightMm', 'cutHeightMm'];

export function HeightsCard({ barId, layout: { gap, narrowControls }, style }: Props) {
  const disabled = !useAppSelector(selectControlsReady);
  const { refusal, focused } = useHeightEntry();
  // Sideways, the keyboard leaves room for one height and Power.
  const only = use(CrampedContext) ? focused : null;
  return (
    <Card unpadded style={[styles.card, style, only && styles.oneField]}>
      <AfterFirstPaint>
        <View style={[styles.row, { padding: gap, paddingBottom: 1 }]}>
          <BothSwitch barId={barId} disabled={disabled} />
          <View style={styles.steppers}>
            {(only ? [only] : FIELDS).map((field) => (
              <ForkStepper
                key={field}
                barId={barId}
                field={field}
                disabled={disabled}
                narrow={narrowControls}
              />
            ))}
          </View>
        </View>
        {/* The line is always there, so that a refusal moves nothing. */}
        <AppText
          role={refusal ? 'alert' : undefined}
          variant={refusal ? 'tag' : 'caption'}
          color={refusal ? colors.error : colors.onSurfaceVariant}
          maxFontSizeMultiplier={1}
          singleLine
          centered
        >
          {refusal?.message ?? `Tearing stays ${FORK_GAP_MM} mm or more above cutting`}
        </AppText>
      </AfterFirstPaint>
    </Card>
  );
}

function BothSwitch({ barId, disabled }: { barId: string; disabled: boolean }) {
  const dispatch = useAppDispatch();
  const together = useBar(barId, ({ bar }) => bar.forksTogether);
  const ink = together ? colors.onPrimary : colors.onSurface;
  return (
    <Touch
      role="switch"
      aria-label="Both"
      accessibilityHint="Moves cutting and tearing height together"
      aria-checked={together}
      disabled={disabled}
      onPress={() => dispatch(editBar(barId, changeBar({ forksTogether: !together })))}
      style={[styles.both, together && styles.bothOn, disabled && styles.disabled]}
    >
      <Icon name={together ? 'link-variant' : 'link-variant-off'} color={ink} />
      <AppText singleLine variant="tag" color={ink}>
        Both
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', paddingBottom: 3 },
  oneField: { height: 86 },
  row: { flexDirection: 'row', gap: 6 },
  both: {
    width: targets.least,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    borderRadius: radii.button,
  },
  bothOn: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
  steppers: { flex: 1, gap: 6 },
});
