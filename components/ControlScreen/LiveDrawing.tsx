import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { BarDrawing } from '@/components/BarDrawing/BarDrawing';
import { asRegion } from '@/components/shell/Region';
import { MODES } from '@/domain/choices';
import { useAppSelector } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import { selectModuleHeights, selectModuleLooks } from '@/redux/moduleView';

/** Fills its parent. */
export const LiveDrawing = asRegion(function LiveDrawing({ barId }: { barId: string }) {
  const pattern = useBar(barId, ({ bar }) => bar.pattern);
  const foldingType = useBar(barId, ({ bar }) => bar.foldingType);
  const foldState = useAppSelector(({ live }) => live.fold.state);
  const connected = useAppSelector(({ live }) => live.link.status === 'connected');
  const mode = useAppSelector(
    ({ live }) => MODES.find((each) => each === live.settings.confirmed.mode) ?? null,
  );
  const looks = useAppSelector((state) => selectModuleLooks(state, barId), shallowEqual);
  const heightsMm = useAppSelector((state) => selectModuleHeights(state, barId), shallowEqual);
  if (!foldingType) return null;
  return (
    <BarDrawing
      numbered
      foldingType={foldingType}
      foldState={foldState}
      pattern={pattern}
      mode={mode}
      looks={looks}
      heightsMm={heightsMm}
      dimmed={!connected}
      style={StyleSheet.absoluteFill}
    />
  );
});
