import { useLocalSearchParams } from 'expo-router';
import { use, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/shell/Screen';
import { colors, GAP } from '@/components/ui/theme';
import { HtmlViewerContext } from '@/hooks/htmlViewer';
import { useAppSelector } from '@/hooks/store';
import { manualHtml } from '@/manual';
import { selectHasStatus } from '@/redux/notices';

export function ManualScreen() {
  const { Viewer } = use(HtmlViewerContext);
  const hasStatus = useAppSelector(selectHasStatus);
  const { entry } = useLocalSearchParams<{ entry?: string }>();
  const html = useMemo(() => manualHtml(colors, entry), [entry]);
  return (
    <Screen title="Manual" subtitle="For the driver and the technician">
      {hasStatus && <View style={styles.underStatus} />}
      <Viewer title="Manual" html={html} />
    </Screen>
  );
}

const styles = StyleSheet.create({ underStatus: { height: GAP } });
