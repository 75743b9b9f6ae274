import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { colors, DISABLED_OPACITY, GAP, radii, targets } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import type { ForkField } from '@/domain/choices';
import { FORK_GAP_MM } from '@/domain/limits';
import { useAppSelector } from '@/hooks/store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { selectControlsReady } from '@/redux/selectors';

import { ForkStepper } from './ForkStepper';

const FIELDS: ForkField[] = ['tearHeightMm', 'cutHeightMm'];
const REFUSAL_SHOWN_MS = 8000;

export function HeightsCard({ barId }: { barId: string }) {
  const ready = useAppSelector(selectControlsReady);
  const [together, setTogether] = useState(false);
  const [refusal, setRefusal] = useState<{ field: ForkField; message: string } | null>(null);
  const bothInk = together ? colors.onPrimary : colors.onSurface;

  useAnnouncement(refusal?.message);
  useEffect(() => {
    if (!refusal) return;
    const fading = setTimeout(() => setRefusal(null), REFUSAL_SHOWN_MS);
    return () => clearTimeout(fading);
  }, [refusal]);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touch
          role="switch"
          aria-label="Both"
          accessibilityHint="Moves cutting and tearing height together"
          aria-checked={together}
          disabled={!ready}
          onPress={() => setTogether(!together)}
          style={[styles.both, together && styles.bothOn, !ready && styles.disabled]}
        >
          <Icon name={together ? 'link-variant' : 'link-variant-off'} color={bothInk} />
          <AppText singleLine variant="tag" color={bothInk}>
            Both
          </AppText>
        </Touch>
        <View style={styles.steppers}>
          {FIELDS.map((field) => (
            <ForkStepper
              key={field}
              barId={barId}
              field={field}
              together={together}
              disabled={!ready}
              refused={refusal?.field === field}
              onResult={(message) => setRefusal(message === null ? null : { field, message })}
            />
          ))}
        </View>
      </View>
      {/* The line is always there, so that a refusal moves nothing. */}
      <AppText
        role={refusal ? 'alert' : undefined}

        variant={refusal ? 'tag' : 'caption'}
        color={refusal ? colors.error : colors.onSurfaceVariant}
        singleLine
        centered
      >
        {refusal?.message ?? `Tearing stays ${FORK_GAP_MM} mm or more above cutting`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP, paddingBottom: 3, gap: 2 },
  row: { flexDirection: 'row', gap: 6 },
  both: {
    width: targets.least,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.button,
  },
  bothOn: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
  steppers: { flex: 1, gap: 6 },
});
