import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconKey } from './IconKey';
import { colors, shadows } from './theme';

export const HEADER_HEIGHT = 58;

type Props = {
  title: string;
  subtitle: string;
  /** Without it, the app's mark stands where the arrow would. */
  onBack?(): void;
  children?: ReactNode;
};

export function Header({ title, subtitle, onBack, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, minHeight: top + HEADER_HEIGHT }]}>
      {onBack ? (
        <IconKey icon="arrow-left" label="Back" onPress={onBack} />
      ) : (
        <Image aria-hidden source={require('@/assets/images/mark.png')} style={styles.mark} />
      )}
      <View style={styles.words}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.onSurfaceVariant} singleLine>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  mark: { width: 42, height: 42, margin: 3 },
  words: { flex: 1 },
});
