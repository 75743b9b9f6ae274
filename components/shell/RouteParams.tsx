// Turn a route's ids into the bar and module that they name.
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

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
  useHomeOnceGone(config !== undefined);
  useChooseBar(config?.bar.id);
  return { config, module: config?.modules.find(({ id }) => id === moduleId) };
}

export function WithBar({ screen: Shown }: { screen: ComponentType<BarProps> }) {
  const { config } = useRouteBar();
  return config ? <Shown key={config.bar.id} config={config} /> : <NotFoundScreen what="bar" />;
}

export function WithModule({ screen: Shown }: { screen: ComponentType<ModuleProps> }) {
  const { config, module } = useRouteBar();
  if (!config || !module) return <NotFoundScreen what={config ? 'module' : 'bar'} />;
  return <Shown key={module.id} config={config} module={module} />;
}
