import { StyleSheet } from 'react-native';

import { HOLD_HINT, HoldKey } from '@/components/ui/HoldKey';
import { type FoldDirection, FUNCTION_LABELS } from '@/domain/choices';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import { moveWings } from '@/redux/controlThunks';
import { selectFoldObstacle } from '@/redux/selectors';

const DIRECTIONS: FoldDirection[] = ['fold', 'unfold'];
const HINTS = { link: HOLD_HINT, power: 'Power on first', moving: 'Wait' };

export function FoldKeys({ barId }: { barId: string }) {
  const dispatch = useAppDispatch();
  const folds = useBar(barId, ({ bar }) => bar.foldingType !== 'none');
  const obstacle = useAppSelector(selectFoldObstacle);
  const requested = useAppSelector(({ live }) => live.fold.requested);
  if (!folds) return null;
  return DIRECTIONS.map((direction) => (
    <HoldKey
      key={direction}
      label={FUNCTION_LABELS[direction]}
      caption={obstacle ? HINTS[obstacle] : HOLD_HINT}
      tone={requested === direction ? 'pending' : 'outline'}
      disabled={obstacle !== null}
      style={styles.key}
      onHeld={() => dispatch(moveWings(direction))}
    />
  ));
}

const styles = StyleSheet.create({ key: { width: 88, paddingHorizontal: 0, gap: 0 } });
