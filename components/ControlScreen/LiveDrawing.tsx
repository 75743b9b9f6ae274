import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { BarDrawing } from '@/components/BarDrawing/BarDrawing';
import type { Place } from '@/components/BarDrawing/geometry';
import { ModuleFigure } from '@/components/BarDrawing/ModuleFigure';
import { type Mode, MODES } from '@/domain/choices';
import { useAppSelector } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import { useValueAfterPaint } from '@/hooks/useValueAfterPaint';
import { selectModuleHeight, selectModuleView } from '@/redux/moduleView';

/** Fills its parent. */
export const LiveDrawing = memo(function LiveDrawing({ barId }: { barId: string }) {
  const moduleCount = useBar(barId, ({ bar }) => bar.moduleCount);
  const foldingType = useBar(barId, ({ bar }) => bar.foldingType);
  const pattern = useValueAfterPaint(useBar(barId, ({ bar }) => bar.pattern));
  const foldState = useAppSelector(({ live }) => live.fold.state);
  const connected = useAppSelector(({ live }) => live.link.status === 'connected');
  const mode = useValueAfterPaint(
    useAppSelector(
      ({ live }) => MODES.find((each) => each === live.settings.confirmed.mode) ?? null,
    ),
  );
  if (!moduleCount || !foldingType) return null;
  return (
    <BarDrawing
      numbered
      moduleCount={moduleCount}
      foldingType={foldingType}
      foldState={foldState}
      pattern={pattern}
      dimmed={!connected}
      style={StyleSheet.absoluteFill}
      renderModule={(place) => (
        <LiveFigure key={place.position} barId={barId} mode={mode} place={place} />
      )}
    />
  );
});

type Props = { barId: string; mode: Mode | null; place: Place };

const LiveFigure = memo(function LiveFigure({ barId, mode, place }: Props) {
  const reported = useAppSelector((state) => {
    const view = selectModuleView(state, barId, place.position - 1);
    return view && { look: view.look, heightMm: selectModuleHeight(state, barId, view.address) };
  }, shallowEqual);
  const look = useValueAfterPaint(reported?.look);
  return (
    reported && <ModuleFigure mode={mode} look={look} heightMm={reported.heightMm} {...place} />
  );
});
