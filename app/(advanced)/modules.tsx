import { ModuleListScreen } from '@/components/ModuleEditorScreen/ModuleListScreen';
import { WithBar } from '@/components/shell/RouteParams';

export default function ModulesRoute() {
  return <WithBar screen={ModuleListScreen} />;
}
