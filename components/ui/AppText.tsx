import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors as palette, type Ink } from './palette';
import { colors, MAX_TEXT_SCALE, SINGLE_LINE_TEXT_SCALE, typography } from './theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: Ink;
  centered?: boolean;
  /** Stays on one line, since wrapping would move a control. */
  singleLine?: boolean;
};

export function AppText({
  variant = 'body',
  color = colors.onSurface,
  centered,
  singleLine,
  style,
  ...rest
}: Props) {
  // Running text sits in scrolling views, and can grow as far as the reader likes.
  const mostScale = variant === 'body' ? undefined : MAX_TEXT_SCALE;
  return (
    <Text
      numberOfLines={singleLine ? 1 : undefined}
      maxFontSizeMultiplier={singleLine ? SINGLE_LINE_TEXT_SCALE : mostScale}
      style={[styles.figures, variants[variant], inks[color], centered && styles.centered, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);

const inks = StyleSheet.create(
  Object.fromEntries(Object.values(palette).map((color) => [color, { color }])),
);

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
