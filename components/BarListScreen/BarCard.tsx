import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkBadge } from '@/components/shell/LinkBadge';
import type { BarProps } from '@/components/shell/RouteParams';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PendingMark } from '@/components/ui/Pill';
import { colors, GAP, PADDING, radii } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { useAppSelector } from '@/hooks/store';
import { selectLinkedBarId } from '@/redux/selectors';
import { formatLastUsed } from '@/utils/dates';
import { open } from '@/utils/navigation';
import { countOf, pairingLabel } from '@/utils/words';

import { BarOutline } from './BarOutline';

export const BarCard = memo(function BarCard({ config: { bar, pending } }: BarProps) {
  const linked = useAppSelector((state) => selectLinkedBarId(state) === bar.id);
  return (
    <Card unpadded>
      <Touch
        onPress={() => open(linked ? '/control' : '/connect', { barId: bar.id })}
        style={styles.card}
      >
        <View style={[styles.line, styles.top]}>
          <AppText variant="title" style={styles.grow}>
            {bar.name}
          </AppText>
          {linked ? (
            <LinkBadge barId={bar.id} />
          ) : (
            <AppText variant="caption" color={colors.onSurfaceVariant}>
              {bar.lastUsedAt ? formatLastUsed(bar.lastUsedAt) : 'Never used'}
            </AppText>
          )}
        </View>
        <BarOutline moduleCount={bar.moduleCount} />
        <View style={styles.line}>
          <View style={[styles.line, styles.facts]}>
            <AppText variant="row">{countOf(bar.moduleCount, 'module')}</AppText>
            <View style={styles.device}>
              <Icon
                name={bar.deviceId ? 'bluetooth' : 'bluetooth-off'}
                size={18}
                color={colors.onSurfaceVariant}
              />
              <AppText color={colors.onSurfaceVariant} numberOfLines={1} style={styles.shrink}>
                {pairingLabel(bar)}
              </AppText>
            </View>
            {pending.length > 0 && <PendingMark count={pending.length} />}
          </View>
          <Icon name="chevron-right" />
        </View>
      </Touch>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: PADDING, paddingVertical: 10, gap: GAP, borderRadius: radii.card },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: GAP },
  top: { minHeight: 30 },
  facts: { flex: 1, flexWrap: 'wrap', rowGap: 4 },
  device: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
});
