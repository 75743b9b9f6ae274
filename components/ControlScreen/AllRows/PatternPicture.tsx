import { StyleSheet, View } from 'react-native';

import { GAP } from '@/components/ui/theme';
import { isMaleRow, shiftPattern } from '@/domain/pattern';
import type { BarConfig } from '@/domain/schemas';
import { useBar } from '@/hooks/useBar';

import { LiveDrawing } from '../LiveDrawing';
import { Remedy } from '../Remedy';
import { RowsButton } from './RowsButton';

function describe({ bar, modules }: BarConfig): string {
  const males = modules.filter(({ position }) => isMaleRow(bar.pattern, position));
  return `Male rows: ${males.map(({ position }) => position).join(', ') || 'none'}`;
}

/** The bar over its rows, and the buttons that shift the pattern under it. */
export function PatternPicture({ barId }: { barId: string }) {
  const disabled = useBar(barId, ({ bar }) => bar.pattern === null);
  const shift = { barId, disabled, style: styles.half };
  return (
    <>
      <View style={styles.picture}>
        <DescribedDrawing barId={barId} />
        <Remedy barId={barId} />
      </View>
      <View style={styles.pair}>
        <RowsButton label="Shift left" icon="chevron-left" edit={shiftPattern('left')} {...shift} />
        <RowsButton
          label="Shift right"
          icon="chevron-right"
          iconAfter
          edit={shiftPattern('right')}
          {...shift}
        />
      </View>
    </>
  );
}

function DescribedDrawing({ barId }: { barId: string }) {
  const description = useBar(barId, describe);
  return (
    <View accessible role="img" aria-label={description} style={StyleSheet.absoluteFill}>
      <LiveDrawing barId={barId} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { height: 96, alignItems: 'center', justifyContent: 'center' },
  pair: { flexDirection: 'row', gap: GAP },
  half: { flex: 1 },
});
