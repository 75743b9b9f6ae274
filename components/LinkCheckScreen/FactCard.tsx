import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, GAP, PADDING } from '@/components/ui/theme';
import type { Fact, FactGroup } from '@/linkCheck/facts';

export function FactCard({ title, facts }: FactGroup) {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {facts.map((fact) => (
        <Fragment key={fact.label}>
          <Divider bold />
          <FactRow {...fact} />
        </Fragment>
      ))}
    </Card>
  );
}

function FactRow({ label, value, notes = [] }: Fact) {
  return (
    <View accessible testID={`fact-${label}`}>
      <View style={styles.line}>
        <AppText color={colors.onSurfaceVariant}>{label}</AppText>
        <AppText variant="row" style={styles.value}>
          {value}
        </AppText>
      </View>
      {notes.length > 0 && (
        <AppText variant="caption" color={colors.onSurfaceVariant} style={styles.notes}>
          {notes.join('\n')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: PADDING },
  value: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
  notes: { textAlign: 'right' },
});
