import { use, useState } from 'react';

import { manualHtml } from '@/assets/manual';
import { Screen } from '@/components/shell/Screen';
import { colors } from '@/components/ui/theme';
import { HtmlViewerContext } from '@/hooks/htmlViewer';

export function ManualScreen() {
  const { Viewer } = use(HtmlViewerContext);
  const [html] = useState(() => manualHtml(colors));
  return (
    <Screen title="Manual" subtitle="For the driver and the technician">
      <Viewer title="Manual" html={html} />
    </Screen>
  );
}
