import { StyleSheet, View } from 'react-native';

import { BarOutline } from '@/components/BarListScreen/BarOutline';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, GAP, PADDING } from '@/components/ui/theme';
import { Toggle } from '@/components/ui/Toggle';
import { MODE_LABELS } from '@/domain/choices';
import { formatAmount } from '@/domain/limits';
import { patternName } from '@/domain/pattern';
import type { PortableBar } from '@/domain/portableBar';
import { countOf } from '@/utils/words';

type Props = {
  bar: PortableBar;
  /** The name that it will be added under. Without one, it is left out. */
  newName: string | undefined;
  onToggle(): void;
};

export function BackupBarCard({ bar, newName, onToggle }: Props) {
  const offCount = bar.modules.filter(({ enabled }) => !enabled).length;
  const facts = [
    countOf(bar.moduleCount, 'module'),
    offCount > 0 && `${offCount} off`,
    MODE_LABELS[bar.mode],
    bar.pattern && patternName(bar.pattern.blocks),
  ];
  return (
    <Card unpadded>
      <View style={styles.content}>
        <View style={styles.top}>
          <View style={styles.names}>
            <AppText variant="title">{bar.name}</AppText>
            {newName !== bar.name && (
              <AppText variant="tag" color={newName ? colors.primary : colors.onSurfaceVariant}>
                {newName ? `Will be added as ${newName}` : 'Will not be added'}
              </AppText>
            )}
          </View>
          <Toggle label={`Include ${bar.name}`} value={newName !== undefined} onChange={onToggle} />
        </View>
        <BarOutline moduleCount={bar.moduleCount} />
        <View>
          <AppText variant="row">{facts.filter(Boolean).join(' · ')}</AppText>
          <AppText variant="caption" color={colors.onSurfaceVariant}>
            Cutting {formatAmount(bar.cutHeightMm, 'mm')} · tearing{' '}
            {formatAmount(bar.tearHeightMm, 'mm')}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PADDING, paddingTop: 4, paddingBottom: 10, gap: 6 },
  top: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  names: { flex: 1, minWidth: 0 },
});
