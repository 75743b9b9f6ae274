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

export function ModeCard({ barId }: { barId: string }) {
  const dispatch = useAppDispatch();
  const disabled = !useAppSelector(selectControlsReady);
  const mode = useBar(barId, ({ bar }) => bar.mode);
  const level = useBar(barId, ({ bar }) => bar.responsiveness);
  const modePending = usePending(barId, 'mode');
  const levelPending = usePending(barId, ...PROFILE_FIELDS);
  if (!mode || !level) return null;
  return (
    <Card style={styles.card}>
      <Segments
        label="Mode"
        options={MODES}
        labels={MODE_LABELS}
        value={mode}
        pending={modePending}
        disabled={disabled}
        onChoose={(chosen) => dispatch(chooseMode(chosen))}
      />
      <Segments
        label="Responsiveness"
        options={LEVELS}
        labels={LEVEL_LABELS}
        value={level}
        pending={levelPending}
        disabled={disabled}
        onChoose={(chosen) => dispatch(chooseResponsiveness(chosen))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: GAP, paddingTop: 3, gap: 6 },
});
