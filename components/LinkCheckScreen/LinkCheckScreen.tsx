import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';

import { Screen } from '@/components/shell/Screen';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { useAppDispatch } from '@/hooks/store';
import { diagnose } from '@/linkCheck/diagnosis';
import { factsOf } from '@/linkCheck/facts';
import { shareReport } from '@/redux/linkCheckThunks';

import { DiagnosisCard } from './DiagnosisCard';
import { FactCard } from './FactCard';
import { TrafficCard } from './TrafficCard';
import { useEvidence } from './useEvidence';

const APP_AND_PHONE = {
  version: Constants.expoConfig?.version ?? 'Not known',
  phone: Platform.select({
    android: `Android, API level ${Platform.Version}`,
    ios: `iOS ${Platform.Version}`,
    default: Platform.OS,
  }),
};

export function LinkCheckScreen() {
  const dispatch = useAppDispatch();
  const evidence = useEvidence();
  const { config, recording } = evidence;
  return (
    <Screen
      title="Link check"
      subtitle={config?.bar.name ?? 'No bar connected'}
      dock={
        <Button
          tone="primary"
          label="Share report"
          style={styles.share}
          onPress={() => void dispatch(shareReport(APP_AND_PHONE))}
        />
      }
    >
      <Page>
        <DiagnosisCard {...diagnose(evidence)} />
        {factsOf(evidence).map((group) => (
          <FactCard key={group.title} {...group} />
        ))}
        <AfterFirstPaint>
          {recording.lines.length > 0 && <TrafficCard recording={recording} />}
        </AfterFirstPaint>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ share: { flex: 1 } });
