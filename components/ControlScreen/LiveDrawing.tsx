import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { BarDrawing } from '@/components/BarDrawing/BarDrawing';
import { asRegion } from '@/components/shell/Region';
import { useAppSelector } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import { selectModuleHeights } from '@/redux/moduleView';

import { useDrawnRows } from './useDrawnRows';

/** Fills its parent. */
export const LiveDrawing = asRegion(function LiveDrawing({ barId }: { barId: string }) {
  const rows = useDrawnRows(barId);
  const foldingType = useBar(barId, ({ bar }) => bar.foldingType);
  const foldState = useAppSelector(({ live }) => live.fold.state);
  const heightsMm = useAppSelector((state) => selectModuleHeights(state, barId), shallowEqual);
  if (!foldingType) return null;
  return (
    <BarDrawing
      {...rows}
      numbered
      foldingType={foldingType}
      foldState={foldState}
      heightsMm={heightsMm}
      style={StyleSheet.absoluteFill}
    />
  );
});
