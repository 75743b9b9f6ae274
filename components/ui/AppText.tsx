import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, MAX_TEXT_SCALE, typography } from './theme';

type Props = TextProps & { variant?: keyof typeof typography; color?: string; centered?: boolean };

export function AppText({ variant = 'body', color = colors.ink, centered, style, ...rest }: Props) {
  return (
    <Text
      // Running text sits in scrolling views, and can grow as far as the reader likes.
      maxFontSizeMultiplier={variant === 'body' ? undefined : MAX_TEXT_SCALE}
      style={[styles.figures, variants[variant], { color }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
