import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { BarDrawing } from '@/components/BarDrawing/BarDrawing';
import type { Place } from '@/components/BarDrawing/geometry';
import { ModuleFigure } from '@/components/BarDrawing/ModuleFigure';
import { colors } from '@/components/ui/theme';
import { type Mode, MODES } from '@/domain/choices';
import type { BarModule } from '@/domain/schemas';
import { useAppSelector } from '@/hooks/store';
import { useBar } from '@/hooks/useBar';
import { useModuleState } from '@/hooks/useModuleState';

export function LiveDrawing({ barId }: { barId: string }) {
  const modules = useBar(barId, (config) => config.modules);
  const foldingType = useBar(barId, ({ bar }) => bar.foldingType);
  const foldState = useAppSelector(({ live }) => live.fold.state);
  const connected = useAppSelector(({ live }) => live.link.status === 'connected');
  const mode = useAppSelector(
    ({ live }) => MODES.find((each) => each === live.settings.confirmed.mode) ?? null,
  );
  if (!modules || !foldingType) return null;
  return (
    <BarDrawing
      moduleCount={modules.length}
      foldingType={foldingType}
      foldState={foldState}
      dimmed={!connected}
      style={StyleSheet.absoluteFill}
      renderModule={(index, place) =>
        modules[index] && (
          <LiveFigure key={index} barId={barId} module={modules[index]} mode={mode} {...place} />
        )
      }
    />
  );
}

type Props = Place & { barId: string; module: BarModule; mode: Mode | null };

const FIGURE_COLORS = { working: colors.go, idle: colors.idle, alarming: colors.alarm };

const LiveFigure = memo(function LiveFigure({ barId, module, ...figure }: Props) {
  const { heightMm, look } = useModuleState(barId, module);
  return <ModuleFigure heightMm={heightMm} color={FIGURE_COLORS[look]} {...figure} />;
});
