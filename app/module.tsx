import { ModuleScreen } from '@/components/ModuleScreen/ModuleScreen';
import { WithModule } from '@/components/shell/RouteParams';

export default function ModuleRoute() {
  return <WithModule screen={ModuleScreen} />;
}
