import { StyleSheet, View } from 'react-native';

import { ModalSheet } from '@/components/shell/ModalSheet';
import { GAP } from '@/components/ui/theme';
import { switchAllRows } from '@/domain/pattern';

import { CylinderStepper } from './CylinderStepper';
import { PatternChoice } from './PatternChoice';
import { PatternPicture } from './PatternPicture';
import { RowsButton } from './RowsButton';
import { TypedPattern } from './TypedPattern';

export function AllRowsSheet({ barId, onClose }: { barId: string; onClose(): void }) {
  return (
    <ModalSheet title="All rows" onClose={onClose}>
      <CylinderStepper barId={barId} />
      <View style={styles.pair}>
        <RowsButton
          barId={barId}
          label="All on"
          icon="toggle-switch"
          edit={switchAllRows(true)}
          style={styles.half}
        />
        <RowsButton
          barId={barId}
          label="All off"
          icon="toggle-switch-off-outline"
          edit={switchAllRows(false)}
          style={styles.half}
        />
      </View>
      <PatternChoice barId={barId} />
      <PatternPicture barId={barId} />
      <TypedPattern barId={barId} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: GAP },
  half: { flex: 1 },
});
