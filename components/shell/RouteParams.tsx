// Turn a route's ids into the bar and module that they name.
import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, memo } from 'react';

import type { BarConfig, BarModule } from '@/domain/schemas';
import { useAppSelector } from '@/hooks/store';
import { useChooseBar } from '@/hooks/useChooseBar';
import { useHomeOnceGone } from '@/hooks/useHomeOnceGone';
import { selectConfig } from '@/redux/selectors';

import { NotFoundScreen } from './DeadEnds';

export type BarProps = { config: BarConfig };
export type ModuleProps = BarProps & { module: BarModule };

function useRouteBar() {
  const { barId = null, moduleId } = useLocalSearchParams<{ barId?: string; moduleId?: string }>();
  const config = useAppSelector((state) => selectConfig(state, barId));
  return { config, module: config?.modules.find(({ id }) => id === moduleId) };
}

/** It stands beside the screen, since a focus effect renders its component again on mounting. */
const BarFollower = memo(function BarFollower({ barId }: { barId: string | undefined }) {
  useHomeOnceGone(barId !== undefined);
  useChooseBar(barId);
  return null;
});

export function WithBar({ screen: Shown }: { screen: ComponentType<BarProps> }) {
  const { config } = useRouteBar();
  return (
    <>
      {config ? <Shown key={config.bar.id} config={config} /> : <NotFoundScreen what="bar" />}
      <BarFollower barId={config?.bar.id} />
    </>
  );
}

export function WithModule({ screen: Shown }: { screen: ComponentType<ModuleProps> }) {
  const { config, module } = useRouteBar();
  return (
    <>
      {config && module ? (
        <Shown key={module.id} config={config} module={module} />
      ) : (
        <NotFoundScreen what={config ? 'module' : 'bar'} />
      )}
      <BarFollower barId={config?.bar.id} />
    </>
  );
}
