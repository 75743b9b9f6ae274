import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Ink } from '@/components/ui/palette';
import { colors, GAP, radii, tints } from '@/components/ui/theme';
import type { Diagnosis, Step } from '@/linkCheck/diagnosis';

const EMBLEMS: Record<Diagnosis['tone'], IconName> = {
  go: 'link-variant',
  pending: 'link-variant-minus',
  alarm: 'alert-outline',
};

const STEP_LOOKS: Record<Step['state'], { icon: IconName; color: Ink; ground?: string }> = {
  passed: { icon: 'check-circle', color: colors.primary },
  waiting: { icon: 'clock-outline', color: colors.pending, ground: colors.pendingContainer },
  failed: { icon: 'close-circle', color: colors.error, ground: colors.errorContainer },
  untried: { icon: 'circle-outline', color: colors.onSurfaceVariant },
};

export function DiagnosisCard({ tone, title, text, steps }: Diagnosis) {
  const { ground, ink } = tints[tone];
  return (
    <Card testID="diagnosis" style={styles.card}>
      <View aria-live="polite" style={styles.heading}>
        <View style={[styles.emblem, { backgroundColor: ground }]}>
          <Icon name={EMBLEMS[tone]} size={28} color={ink} />
        </View>
        <AppText role="heading" variant="title" style={styles.fill}>
          {title}
        </AppText>
      </View>
      <AppText>{text}</AppText>
      {steps.length > 0 && (
        <>
          <Divider bold />
          <View role="list">
            {steps.map((step) => (
              <StepRow key={step.label} {...step} />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

function StepRow({ label, state, result }: Step) {
  const { icon, color, ground } = STEP_LOOKS[state];
  return (
    <View accessible role="listitem" style={[styles.step, { backgroundColor: ground }]}>
      <Icon name={icon} color={color} />
      <View style={styles.stepWords}>
        <AppText variant="row" color={state === 'untried' ? color : colors.onSurface}>
          {label}
        </AppText>
        <AppText variant="label" color={color}>
          {result}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  emblem: { padding: 11, borderRadius: radii.round },
  fill: { flex: 1 },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    marginHorizontal: -6,
    padding: 6,
    borderRadius: radii.button,
  },
  stepWords: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
});
