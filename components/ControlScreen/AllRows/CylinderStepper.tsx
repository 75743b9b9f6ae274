import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { asRegion } from '@/components/shell/Region';
import { AppText } from '@/components/ui/AppText';
import { Stepper } from '@/components/ui/Stepper';
import { BORDER_WIDTH, colors, pendingLook, radii, targets } from '@/components/ui/theme';
import { MODE_LABELS } from '@/domain/choices';
import { cylinderHeights } from '@/domain/cylinders';
import type { BarConfig } from '@/domain/schemas';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBar } from '@/hooks/useBar';
import { nudgeAllCylinders } from '@/redux/cylinderThunks';
import { selectAnyModulePending } from '@/redux/moduleView';
import { selectControlsReady } from '@/redux/selectors';

import { useSteps } from '../useSteps';
import { SectionTitle } from './SectionTitle';

function heightRange(config: BarConfig): string {
  const heights = cylinderHeights(config);
  const [lowest, highest] = [Math.min(...heights), Math.max(...heights)];
  return lowest === highest ? `${lowest}` : `${lowest}–${highest}`;
}

export const CylinderStepper = asRegion(function CylinderStepper({ barId }: { barId: string }) {
  const dispatch = useAppDispatch();
  const ready = useAppSelector(selectControlsReady);
  const mode = useBar(barId, ({ bar }) => MODE_LABELS[bar.mode]);
  const range = useBar(barId, heightRange);
  const pending = useAppSelector((state) => selectAnyModulePending(state, barId, 'initialHeight'));
  const [refusal, setRefusal] = useState<string | null>(null);
  const step = useSteps(
    (config) => cylinderHeights(config).join(),
    (direction) => setRefusal(dispatch(nudgeAllCylinders(direction))),
  );
  useAnnouncement(refusal ?? undefined);

  return (
    <View>
      <SectionTitle title="All cylinders" note={`${mode} heights, trims kept`} problem={refusal} />
      <Stepper label="All cylinders" disabled={!ready} onStep={step}>
        <View
          testID="all-cylinders"
          aria-busy={pending}
          style={[styles.readout, pending && pendingLook]}
        >
          <AppText
            variant="readout"
            color={pending ? colors.pending : colors.onSurface}
            maxFontSizeMultiplier={1}
          >
            {range}
            <AppText variant="caption" color={colors.onSurfaceVariant} maxFontSizeMultiplier={1}>
              {' mm'}
            </AppText>
          </AppText>
        </View>
      </Stepper>
    </View>
  );
});

const styles = StyleSheet.create({
  readout: {
    height: targets.glove,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderStyle: 'solid',
    borderColor: colors.surface,
    borderRadius: radii.button,
  },
});
