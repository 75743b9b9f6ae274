import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Ink } from '@/components/ui/palette';
import { SINGLE_LINE_TEXT_SCALE, targets } from '@/components/ui/theme';

const ADVICE_LINE = 16;
/** A title of more characters may need three lines, which fit only in a smaller size. */
const LONG_TITLE = 31;

type Props = { title: string; advice: string; color: Ink; alarming: boolean };

/** The title wraps and is never cut. The advice gets the lines that are left. */
export function StatusWords({ title, advice, color, alarming }: Props) {
  const [adviceLines, setAdviceLines] = useState(2);
  const fitAdviceUnder = (titleHeight: number) =>
    setAdviceLines(
      Math.min(
        2,
        Math.floor((targets.glove - titleHeight) / (ADVICE_LINE * SINGLE_LINE_TEXT_SCALE)),
      ),
    );
  return (
    <View testID="status" role={alarming ? 'alert' : undefined} style={styles.words}>
      <AppText
        variant="row"
        color={color}
        maxFontSizeMultiplier={SINGLE_LINE_TEXT_SCALE}
        style={title.length > LONG_TITLE ? styles.longTitle : styles.title}
        onLayout={({ nativeEvent }) => fitAdviceUnder(nativeEvent.layout.height)}
      >
        {title}
      </AppText>
      {adviceLines > 0 && (
        <AppText
          variant="caption"
          color={color}
          maxFontSizeMultiplier={SINGLE_LINE_TEXT_SCALE}
          numberOfLines={adviceLines}
          style={styles.advice}
        >
          {advice}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  title: { lineHeight: 17.4 },
  longTitle: { fontSize: 15, lineHeight: 16.5 },
  advice: { lineHeight: ADVICE_LINE },
});
