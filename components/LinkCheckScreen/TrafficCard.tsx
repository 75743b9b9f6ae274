import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { colors, GAP, radii } from '@/components/ui/theme';
import { Toggle } from '@/components/ui/Toggle';
import { lineWords } from '@/linkCheck/lineWords';
import type { Recording } from '@/linkCheck/recorder';
import type { TrafficLine } from '@/linkCheck/trafficLog';
import { countOf } from '@/utils/words';

/** Drawing every line as the screen opens would hold up Switch off on a slow phone. */
const LINES_AT_FIRST = 100;

export function TrafficCard({ recording }: { recording: Recording }) {
  const [withStats, setWithStats] = useState(false);
  const [paused, setPaused] = useState<Recording | null>(null);
  const [mostShown, setMostShown] = useState(LINES_AT_FIRST);
  const { lines, linesWithStats } = paused ?? recording;
  const kept = useDeferredValue(withStats ? linesWithStats : lines);
  const shown = kept.slice(-useDeferredValue(mostShown)).reverse();

  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="title">
          Traffic
        </AppText>
        <AppText variant="caption" color={colors.onSurfaceVariant}>
          The last {countOf(kept.length, 'line')}, newest first
        </AppText>
      </View>
      <View>
        <Option label="Show STAT lines" value={withStats} onChange={setWithStats} />
        <Option
          label="Hold the list still"
          value={paused !== null}
          onChange={(pause) => setPaused(pause ? recording : null)}
        />
      </View>
      <Divider bold />
      <View role="list" testID="traffic">
        {shown.map((line) => (
          <LineRow key={line.id} line={line} />
        ))}
      </View>
      {shown.length < kept.length && (
        <Button label="Show older lines" onPress={() => setMostShown(Infinity)} />
      )}
    </Card>
  );
}

function Option(props: { label: string; value: boolean; onChange(value: boolean): void }) {
  return (
    <View style={styles.option}>
      <AppText aria-hidden variant="row" style={styles.optionLabel}>
        {props.label}
      </AppText>
      <Toggle {...props} />
    </View>
  );
}

const LineRow = memo(function LineRow({ line }: { line: TrafficLine }) {
  const { time, sender, mark, text } = lineWords(line);
  return (
    <View accessible role="listitem" style={[styles.line, line.kind === 'event' && styles.event]}>
      <AppText variant="caption" color={colors.onSurfaceVariant}>
        {time}
      </AppText>
      {sender !== '' && (
        <AppText
          variant="tag"
          color={line.kind === 'sent' ? colors.onSurfaceVariant : colors.primary}
          style={styles.sender}
        >
          {sender}
        </AppText>
      )}
      <View style={styles.content}>
        <AppText variant="caption" style={styles.text}>
          {text}
        </AppText>
        {mark !== undefined && <Pill slim tone="pending" label={mark} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: GAP },
  option: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  optionLabel: { flex: 1 },
  line: { flexDirection: 'row', gap: GAP, marginHorizontal: -4, padding: 4 },
  event: { borderRadius: radii.button, backgroundColor: colors.surfaceVariant },
  sender: { minWidth: 26 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP },
  text: { maxWidth: '100%' },
});
