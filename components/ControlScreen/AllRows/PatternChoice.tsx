import { StyleSheet, View } from 'react-native';

import { choosePattern, COMMON_PATTERNS, patternName } from '@/domain/pattern';
import { useBar } from '@/hooks/useBar';

import { RowsButton } from './RowsButton';
import { SectionTitle } from './SectionTitle';

const nameOf = (blocks?: number[] | null) => (blocks ? patternName(blocks) : 'None');

export function PatternChoice({ barId }: { barId: string }) {
  const chosen = useBar(barId, ({ bar }) => nameOf(bar.pattern?.blocks));
  return (
    <View style={styles.section}>
      <SectionTitle title="Planting pattern" note="Female : male modules" />
      <View role="group" aria-label={`Planting pattern: ${chosen}`} style={styles.choices}>
        {[null, ...COMMON_PATTERNS].map((blocks) => (
          <RowsButton
            key={nameOf(blocks)}
            barId={barId}
            label={nameOf(blocks)}
            tone={nameOf(blocks) === chosen ? 'primary' : 'outline'}
            edit={choosePattern(blocks)}
            style={styles.choice}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 4 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: { flexGrow: 1 },
});
