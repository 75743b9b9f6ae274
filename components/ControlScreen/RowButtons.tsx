import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { asRegion } from '@/components/shell/Region';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { BORDER_WIDTH, colors, pendingLook, radii, shadows } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { nextPass, patternName, type Side } from '@/domain/pattern';
import { useBar } from '@/hooks/useBar';

import type { ControlLayout } from './controlLayout';
import { useRowsEdit } from './useRowsEdit';

type Props = { barId: string; layout: ControlLayout; onOpenAllRows(): void };

/** A second tap would undo the turn, so this soon it counts as a bounce wherever it lands. */
const BOUNCE_MS = 500;
const LONGEST_NAME_SHOWN = 8;

/** All rows, between the two Next pass buttons if the bar has a pattern. */
export const RowButtons = asRegion(function RowButtons({
  barId,
  layout: { gap, heightOf },
  onOpenAllRows,
}: Props) {
  const pattern = useBar(barId, ({ bar }) => bar.pattern && patternName(bar.pattern.blocks));
  return (
    <View style={[styles.row, { gap, height: heightOf.rowButtons, margin: gap / 2 }]}>
      {pattern && <NextPassButton barId={barId} turn="left" />}
      <Touch
        aria-label="All rows"
        accessibilityHint="Cylinders, on and off, and the planting pattern"
        onPress={onOpenAllRows}
        style={[styles.button, pattern ? styles.between : styles.alone]}
      >
        {!pattern && <Icon name="view-week" />}
        <AppText singleLine variant={pattern ? 'label' : 'button'}>
          All rows
        </AppText>
        {pattern && pattern.length <= LONGEST_NAME_SHOWN && (
          <AppText singleLine variant="tag" color={colors.tertiary}>
            {pattern}
          </AppText>
        )}
      </Touch>
      {pattern && <NextPassButton barId={barId} turn="right" />}
    </View>
  );
});

function NextPassButton({ barId, turn }: { barId: string; turn: Side }) {
  const { ready, pending, send } = useRowsEdit(barId);
  const tappedAt = useRef(-Infinity);

  function takeTurn() {
    if (performance.now() - tappedAt.current < BOUNCE_MS) return;
    tappedAt.current = performance.now();
    send(nextPass(turn));
  }

  const readyInk = pending ? colors.pending : colors.onSurface;
  const ink = ready ? readyInk : colors.onSurfaceVariant;
  return (
    <Touch
      aria-label={`Next pass ${turn}`}
      aria-busy={pending}
      disabled={!ready}
      onPress={takeTurn}
      style={[styles.button, styles[turn], !ready && styles.disabled, pending && pendingLook]}
    >
      <Icon
        name={turn === 'left' ? 'arrow-u-down-left' : 'arrow-u-down-right'}
        size={22}
        color={ink}
      />
      <AppText variant="label" color={ink} centered maxFontSizeMultiplier={1}>
        {`Next pass\n${turn}`}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderStyle: 'solid',
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  alone: { flex: 1, flexDirection: 'row', gap: 8 },
  between: { flex: 2 },
  left: { flex: 3, flexDirection: 'row', gap: 1 },
  right: { flex: 3, flexDirection: 'row-reverse', gap: 1 },
  disabled: { backgroundColor: colors.surfaceDisabled, borderColor: colors.surfaceDisabled },
});
