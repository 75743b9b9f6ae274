import { ControlScreen } from '@/components/ControlScreen/ControlScreen';
import { usePreloadedModuleScreen } from '@/components/ModuleScreen/usePreloadedModuleScreen';
import { WithBar } from '@/components/shell/RouteParams';

export default function ControlRoute() {
  usePreloadedModuleScreen();
  return <WithBar screen={ControlScreen} />;
}
