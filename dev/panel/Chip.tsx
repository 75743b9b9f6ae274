import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii } from '@/components/ui/theme';

/** A switch if it is given `on`, else a button. */
type Props = { label: string; name?: string; on?: boolean; onPress(): void };

export function Chip({ label, name = label, on, onPress }: Props) {
  return (
    <Pressable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={name}
      aria-checked={on}
      onPress={onPress}
      style={({ pressed }) => [styles.chip, pressed && styles.pressed, on && styles.on]}
    >
      <AppText variant="caption" color={on ? colors.inverseOnSurface : colors.onSurface} centered>
        {label}
      </AppText>
    </Pressable>
  );
}

export function ChipGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.group}>
      <AppText variant="tag" color={colors.onSurfaceVariant} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  title: { width: '100%' },
  chip: {
    minWidth: 32,
    padding: 7,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceDisabled },
  on: { backgroundColor: colors.onSurface, borderColor: colors.onSurface },
});
