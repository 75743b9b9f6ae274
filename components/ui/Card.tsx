import { Children, Fragment } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Divider, Surface } from 'react-native-paper';

import { PADDING, radii } from './theme';

type Props = ViewProps & { unpadded?: boolean };

/**
 * The surface of Paper's card. Its `Card` would add a view and give every child new props, which
 * redraws them all. On iOS a surface is two views, and the inner fills the outer only with `flex`
 * or `height`, so size a card by those.
 */
export function Card({ style, unpadded, children, ...rest }: Props) {
  return (
    <Surface style={[styles.card, !unpadded && styles.padded, style]} {...rest}>
      {children}
    </Surface>
  );
}

/** A card of rows, with a line between each two. */
export function RowCard({ children }: Pick<ViewProps, 'children'>) {
  return (
    <Card unpadded>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  padded: { padding: PADDING, gap: PADDING },
  divider: { marginHorizontal: PADDING },
});
