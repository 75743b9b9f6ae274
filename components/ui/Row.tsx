import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PendingMark } from './Pill';
import { colors, GAP, PADDING, radii } from './theme';
import { Touch } from './Touch';

type Props = {
  title: string;
  details?: string[];
  /** An icon, or a module's position. */
  badge?: IconName | number;
  pendingCount?: number;
  /** Stands at the end. */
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
  const content = (
    <>
      {badge !== undefined && (
        <View style={styles.badge}>
          {typeof badge === 'number' ? (
            <AppText variant="title" color={colors.primary}>
              {badge}
            </AppText>
          ) : (
            <Icon name={badge} color={colors.primary} />
          )}
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="row" style={styles.line}>
          {title}
        </AppText>
        {details.map((line) => (
          <AppText key={line} variant="caption" color={colors.onSurfaceVariant} style={styles.line}>
            {line}
          </AppText>
        ))}
        {pendingCount > 0 && <PendingMark count={pendingCount} />}
      </View>
      {children ?? (onPress && <Icon name="chevron-right" color={colors.onSurfaceVariant} />)}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touch
      aria-label={title}
      accessibilityHint={details.join('. ')}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PADDING,
    paddingVertical: GAP,
    borderRadius: radii.card,
  },
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  words: { flex: 1, alignItems: 'flex-start' },
  line: { maxWidth: '100%' },
});
