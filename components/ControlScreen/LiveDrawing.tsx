import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { BarDrawing } from '@/components/BarDrawing/BarDrawing';
import type { Place } from '@/components/BarDrawing/geometry';
import { ModuleFigure } from '@/components/BarDrawing/ModuleFigure';
import { colors } from '@/components/ui/theme';
import { type Mode, MODES } from '@/domain/choices';
import { useAppSelector } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import {
  useModuleHeight,
  useModuleLook,
  useWorkingModule,
  type WorkingModule,
} from '@/hooks/useModuleState';

export function LiveDrawing({ barId }: { barId: string }) {
  const moduleCount = useBar(barId, ({ bar }) => bar.moduleCount);
  const foldingType = useBar(barId, ({ bar }) => bar.foldingType);
  const foldState = useAppSelector(({ live }) => live.fold.state);
  const connected = useAppSelector(({ live }) => live.link.status === 'connected');
  const confirmedMode = useAppSelector(
    ({ live }) => MODES.find((each) => each === live.settings.confirmed.mode) ?? null,
  );
  // Redrawing every tool can wait until the tapped segment has been drawn.
  const mode = useDeferredValue(confirmedMode);
  if (!moduleCount || !foldingType) return null;
  return (
    <BarDrawing
      moduleCount={moduleCount}
      foldingType={foldingType}
      foldState={foldState}
      dimmed={!connected}
      style={StyleSheet.absoluteFill}
      renderModule={(index, place) => (
        <ModuleAt key={index} barId={barId} index={index} mode={mode} place={place} />
      )}
    />
  );
}

type Props = { barId: string; mode: Mode | null; place: Place };

const FIGURE_COLORS = { working: colors.primary, idle: colors.idle, alarming: colors.error };

function ModuleAt({ index, ...figure }: Props & { index: number }) {
  const module = useWorkingModule(figure.barId, index);
  return module && <LiveFigure module={module} {...figure} />;
}

function LiveFigure({ barId, module, mode, place }: Props & { module: WorkingModule }) {
  const heightMm = useModuleHeight(barId, module.address);
  const look = useModuleLook(barId, module);
  return <ModuleFigure mode={mode} heightMm={heightMm} color={FIGURE_COLORS[look]} {...place} />;
}
