import { StyleSheet, View } from 'react-native';

import { PresenceDot } from '@/components/ControlScreen/PresenceDot';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/components/ui/theme';
import type { BarModule } from '@/domain/schemas';
import { moduleSettingKey } from '@/domain/settings';
import { useAppSelector } from '@/hooks/store';
import { usePending } from '@/hooks/usePending';
import { selectPresence } from '@/redux/selectors';

const ABSENCES = { missing: 'Missing', unknown: 'Unknown' };

/** A module's presence and the height that it reports. */
export function LiveReading({ barId, module }: { barId: string; module: BarModule }) {
  const report = useAppSelector((state) => selectPresence(state, barId, module.address));
  // A module counts as off only once the bar has confirmed it.
  const mayBeOn = usePending(barId, moduleSettingKey('enabled', module.address)) || module.enabled;
  return (
    <View style={styles.reading}>
      <PresenceDot presence={report.presence} enabled={mayBeOn} />
      <AppText
        singleLine
        variant="tag"
        color={report.presence === 'missing' && mayBeOn ? colors.error : colors.onSurface}
      >
        {report.presence === 'present' ? `${report.heightMm} mm` : ABSENCES[report.presence]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { minWidth: 52, alignItems: 'center', justifyContent: 'center' },
});
