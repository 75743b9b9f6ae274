import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { headerHeight } from '@/components/ui/Header';
import { useBar } from '@/hooks/useBar';
import { useWindowShape } from '@/hooks/useWindowShape';

import { type ControlLayout, layOutControl } from './controlLayout';

export function useControlLayout(barId: string): ControlLayout {
  const { width, height, short } = useWindowShape();
  const textScale = useWindowDimensions().fontScale;
  const moduleCount = useBar(barId, ({ bar }) => bar.moduleCount) ?? 1;
  return useMemo(
    () => layOutControl({ width, height: height - headerHeight(short), textScale }, moduleCount),
    [width, height, short, textScale, moduleCount],
  );
}

/** Where the drawing is pinned, from the header's lower edge and the left inset. */
export function useDrawingArea(barId: string) {
  const { gap, overviewWidth, heightOf, pinned } = useControlLayout(barId);
  if (!pinned.drawing) return null;
  return { left: gap, top: gap + heightOf.status, width: overviewWidth, height: heightOf.drawing };
}
