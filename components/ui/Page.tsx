import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { KeepInView, useScrollToFocus } from './keepInView';
import { GAP, readableColumn } from './theme';

type Props = { centered?: boolean; children: ReactNode };

/** A scrolling column of cards that keeps the field being typed in above the keyboard. */
export function Page({ centered, children }: Props) {
  const { scroller, scrollProps, contentProps, keepInView } = useScrollToFocus<ScrollView>();
  return (
    <ScrollView
      ref={scroller}
      scrollEventThrottle={50}
      contentContainerStyle={styles.content}
      {...scrollProps}
    >
      <View {...contentProps} style={[styles.column, centered && styles.centered]}>
        <KeepInView value={keepInView}>{children}</KeepInView>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: { ...readableColumn, flexGrow: 1, padding: GAP, gap: GAP },
  centered: { justifyContent: 'center', paddingHorizontal: 2 * GAP },
});
