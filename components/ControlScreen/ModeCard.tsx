import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { asRegion } from '@/components/shell/Region';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';
import {
  LEVEL_LABELS,
  LEVELS,
  type Mode,
  MODE_LABELS,
  MODES,
  PROFILE_FIELDS,
} from '@/domain/choices';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import { useConfirm } from '@/hooks/useConfirm';
import { usePending } from '@/hooks/usePending';
import { chooseMode, chooseResponsiveness } from '@/redux/controlThunks';
import { selectControlsReady, selectMayBeRunning } from '@/redux/selectors';

import type { ControlLayout } from './controlLayout';

type Props = { barId: string; disabled: boolean; compact: boolean };
type CardProps = { barId: string; layout: ControlLayout; style: StyleProp<ViewStyle> };

export const ModeCard = asRegion(function ModeCard({ barId, layout, style }: CardProps) {
  const disabled = !useAppSelector(selectControlsReady);
  const choice = { barId, disabled, compact: layout.narrowControls };
  const line = [styles.row, { padding: layout.gap }];
  return (
    <Card unpadded style={[styles.card, style]}>
      <AfterFirstPaint>
        <View style={line}>
          <ModeChoice {...choice} />
          {!layout.modeOnTwoLines && <LevelChoice {...choice} />}
        </View>
        {layout.modeOnTwoLines && (
          <View style={line}>
            <LevelChoice {...choice} />
          </View>
        )}
      </AfterFirstPaint>
    </Card>
  );
});

function ModeChoice({ barId, ...look }: Props) {
  const store = useAppStore();
  const confirm = useConfirm();
  const mode = useBar(barId, ({ bar }) => bar.mode);
  const pending = usePending(barId, 'mode');

  async function choose(chosen: Mode) {
    const movesRunningBar = chosen !== mode && selectMayBeRunning(store.getState());
    const question = {
      title: 'The bar is running',
      text: `Every cylinder will move to its ${MODE_LABELS[chosen]} height at once.`,
      confirmLabel: `Switch to ${MODE_LABELS[chosen]}`,
    };
    if (!movesRunningBar || (await confirm(question))) store.dispatch(chooseMode(chosen));
  }

  if (!mode) return null;
  return (
    <Segments
      label="Mode"
      options={MODES}
      labels={MODE_LABELS}
      value={mode}
      pending={pending}
      {...look}
      onChoose={choose}
    />
  );
}

function LevelChoice({ barId, ...look }: Props) {
  const dispatch = useAppDispatch();
  const level = useBar(barId, ({ bar }) => bar.responsiveness);
  const pending = usePending(barId, ...PROFILE_FIELDS);
  if (!level) return null;
  return (
    <Segments
      label="Responsiveness"
      options={LEVELS}
      labels={LEVEL_LABELS}
      value={level}
      pending={pending}
      {...look}
      onChoose={(chosen) => dispatch(chooseResponsiveness(chosen))}
    />
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
  row: { flexDirection: 'row', paddingTop: 3, gap: 6 },
});
