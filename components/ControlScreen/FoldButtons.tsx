import { StyleSheet, View } from 'react-native';

import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { AppText } from '@/components/ui/AppText';
import { HOLD_HINT, HoldButton } from '@/components/ui/HoldButton';
import { colors, radii } from '@/components/ui/theme';
import { type FoldDirection, FUNCTION_LABELS } from '@/domain/choices';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import { moveWings } from '@/redux/controlThunks';
import { selectFoldObstacle } from '@/redux/selectors';

const DIRECTIONS: FoldDirection[] = ['fold', 'unfold'];
const ROOM_FOR_HINT = '\u00a0';
const HINTS = {
  link: null,
  doubt: 'Power is in doubt',
  power: 'Power on first',
  moving: 'Wait for the wings',
};

type Props = { barId: string; width: number; gap: number };

export function FoldButtons({ barId, width, gap }: Props) {
  const dispatch = useAppDispatch();
  const folds = useBar(barId, ({ bar }) => bar.foldingType !== 'none');
  const obstacle = useAppSelector(selectFoldObstacle);
  const requested = useAppSelector(({ live }) => live.fold.requested);
  if (!folds) return null;
  const hint = obstacle && HINTS[obstacle];
  return (
    <View style={[styles.pair, { gap, width }]}>
      <AfterFirstPaint>
        {DIRECTIONS.map((direction) => (
          <HoldButton
            key={direction}
            label={FUNCTION_LABELS[direction]}
            caption={hint ? ROOM_FOR_HINT : HOLD_HINT}
            accessibilityHint={hint ?? HOLD_HINT}
            tone={requested === direction ? 'pending' : 'outline'}
            disabled={obstacle !== null}
            style={styles.button}
            onHeld={() => dispatch(moveWings(direction))}
          />
        ))}
        {hint && (
          <AppText variant="tag" singleLine centered style={styles.hint}>
            {hint}
          </AppText>
        )}
      </AfterFirstPaint>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  button: { flex: 1, paddingHorizontal: 0, gap: 0 },
  hint: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.outlineVariant,
    pointerEvents: 'none',
  },
});
