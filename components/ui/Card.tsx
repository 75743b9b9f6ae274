import { Children, Fragment } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, PADDING, radii, shadows } from './theme';

export function Card({
  style,
  flush,
  unpadded = flush,
  ...rest
}: ViewProps & { flush?: boolean; unpadded?: boolean }) {
  return <View style={[styles.card, !unpadded && styles.padded, style]} {...rest} />;
}

/** A card of rows, with a line between each two. */
export function RowCard({ children }: Pick<ViewProps, 'children'>) {
  return (
    <Card unpadded>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.line} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, boxShadow: shadows.card },
  padded: { padding: PADDING, gap: PADDING },
  line: { height: 1, marginHorizontal: PADDING, backgroundColor: colors.outlineVariant },
});
