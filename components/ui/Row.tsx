import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { List } from 'react-native-paper';

import { unlessBounced } from '@/utils/bounce';
import { vibrateTap } from '@/utils/haptics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PendingMark } from './Pill';
import { colors, GAP, MAX_TEXT_SCALE, PADDING, radii, typography } from './theme';

type Props = {
  title: string;
  details?: string[];
  /** An icon, or a module's position. */
  badge?: IconName | number;
  pendingCount?: number;
  /** Shown at the row's end, in place of the chevron. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
};

export function Row({
  title,
  details = [],
  badge,
  pendingCount = 0,
  children,
  style,
  onPress,
}: Props) {
  const content = {
    title,
    titleStyle: styles.title,
    titleNumberOfLines: 0,
    titleMaxFontSizeMultiplier: MAX_TEXT_SCALE,
    description: () => <Details lines={details} pendingCount={pendingCount} />,
    left: () => badge !== undefined && <Badge badge={badge} />,
    containerStyle: styles.line,
    contentStyle: styles.words,
  };
  if (!onPress) {
    // Paper marks an item that cannot be pressed as disabled, so its button stays outside it.
    return (
      <View style={[styles.row, styles.line, style]}>
        <List.Item {...content} accessible={false} style={styles.besideButton} />
        {children}
      </View>
    );
  }
  return (
    <List.Item
      {...content}
      borderless
      role="button"
      aria-label={title}
      accessibilityHint={details.join('. ')}
      right={() => children ?? <Icon name="chevron-right" color={colors.onSurfaceVariant} />}
      rippleColor={colors.ripple}
      style={[styles.row, style]}
      onPressIn={vibrateTap}
      onPress={unlessBounced(onPress)}
    />
  );
}

function Badge({ badge }: { badge: IconName | number }) {
  return (
    <View style={styles.badge}>
      {typeof badge === 'number' ? (
        <AppText variant="title" color={colors.onPrimaryContainer}>
          {badge}
        </AppText>
      ) : (
        <Icon name={badge} color={colors.onPrimaryContainer} />
      )}
    </View>
  );
}

function Details({ lines, pendingCount }: { lines: string[]; pendingCount: number }) {
  return (
    <View style={styles.details}>
      {lines.map((line) => (
        <AppText key={line} variant="caption" color={colors.onSurfaceVariant} style={styles.detail}>
          {line}
        </AppText>
      ))}
      {pendingCount > 0 && <PendingMark count={pendingCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    justifyContent: 'center',
    paddingLeft: PADDING,
    paddingRight: PADDING,
    paddingVertical: GAP,
    borderRadius: radii.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, marginVertical: 0 },
  besideButton: { flex: 1, paddingVertical: 0, paddingRight: 0 },
  words: { flexBasis: 0, paddingLeft: 0 },
  title: { ...typography.row, fontVariant: ['tabular-nums'] },
  details: { alignItems: 'flex-start' },
  detail: { maxWidth: '100%' },
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
});
