import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, GAP } from '@/components/ui/theme';

type Props = {
  title: string;
  note: string;
  /** Takes the note's place, so that it moves nothing. */
  problem?: string | null;
};

export function SectionTitle({ title, note, problem }: Props) {
  return (
    <View style={styles.row}>
      <AppText singleLine variant="row">
        {title}
      </AppText>
      <AppText
        role={problem ? 'alert' : undefined}
        variant={problem ? 'tag' : 'caption'}
        color={problem ? colors.error : colors.onSurfaceVariant}
        singleLine
        maxFontSizeMultiplier={1}
      >
        {problem ?? note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: GAP,
    marginBottom: 4,
  },
});
