import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';
import { GAP } from '@/components/ui/theme';
import { LEVEL_LABELS, LEVELS, MODE_LABELS, MODES, PROFILE_FIELDS } from '@/domain/choices';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import { usePending } from '@/hooks/usePending';
import { chooseMode, chooseResponsiveness } from '@/redux/controlThunks';
import { selectControlsReady } from '@/redux/selectors';

type Props = { barId: string; disabled: boolean };

export function ModeCard({ barId }: { barId: string }) {
  const disabled = !useAppSelector(selectControlsReady);
  return (
    <Card style={styles.card}>
      <ModeChoice barId={barId} disabled={disabled} />
      <LevelChoice barId={barId} disabled={disabled} />
    </Card>
  );
}

function ModeChoice({ barId, disabled }: Props) {
  const dispatch = useAppDispatch();
  const mode = useBar(barId, ({ bar }) => bar.mode);
  const pending = usePending(barId, 'mode');
  if (!mode) return null;
  return (
    <Segments
      label="Mode"
      options={MODES}
      labels={MODE_LABELS}
      value={mode}
      pending={pending}
      disabled={disabled}
      onChoose={(chosen) => dispatch(chooseMode(chosen))}
    />
  );
}

function LevelChoice({ barId, disabled }: Props) {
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
      disabled={disabled}
      onChoose={(chosen) => dispatch(chooseResponsiveness(chosen))}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: GAP, paddingTop: 3, gap: 6 },
});
