import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { manualHtml } from '@/assets/manual';
import { Screen } from '@/components/shell/Screen';
import { colors, GAP } from '@/components/ui/theme';
import { HtmlViewerContext } from '@/hooks/htmlViewer';
import { useAppSelector } from '@/hooks/store';
import { selectLinkedBarId } from '@/redux/selectors';

export function ManualScreen() {
  const { Viewer } = use(HtmlViewerContext);
  const linked = useAppSelector(selectLinkedBarId) !== null;
  const [html] = useState(() => manualHtml(colors));
  return (
    <Screen title="Manual" subtitle="For the driver and the technician">
      {linked && <View style={styles.underStatus} />}
      <Viewer title="Manual" html={html} />
    </Screen>
  );
}

const styles = StyleSheet.create({ underStatus: { height: GAP } });
