import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { choosePattern, COMMON_PATTERNS, patternName } from '@/domain/pattern';
import { useBar } from '@/hooks/useBar';
import { useWindowShape } from '@/hooks/useWindowShape';

import { RowsButton } from './RowsButton';
import { SectionTitle } from './SectionTitle';

const ONE_LINE_FROM = 380;

const nameOf = (blocks?: number[] | null) => (blocks ? patternName(blocks) : 'None');

export function PatternChoice({ barId }: { barId: string }) {
  const chosen = useBar(barId, ({ bar }) => nameOf(bar.pattern?.blocks));
  return (
    <View style={styles.section}>
      <SectionTitle title="Planting pattern" note="Female : male modules" />
      <View role="group" aria-label={`Planting pattern: ${chosen}`} style={styles.choices}>
        {[...COMMON_PATTERNS, null].map((blocks) => (
          <Preset
            key={nameOf(blocks)}
            barId={barId}
            blocks={blocks}
            chosen={nameOf(blocks) === chosen}
          />
        ))}
      </View>
    </View>
  );
}

type PresetProps = { barId: string; blocks: number[] | null; chosen: boolean };

const Preset = memo(function Preset({ barId, blocks, chosen }: PresetProps) {
  const twoLines = useWindowShape().width < ONE_LINE_FROM;
  return (
    <RowsButton
      barId={barId}
      label={nameOf(blocks)}
      tone={chosen ? 'primary' : 'outline'}
      edit={choosePattern(blocks)}
      style={[styles.choice, twoLines && styles.third]}
    />
  );
});

const styles = StyleSheet.create({
  section: { marginTop: 4 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  third: { flexBasis: '30%' },
  choice: { flexGrow: 1 },
});
