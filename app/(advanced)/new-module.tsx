import { ModuleEditorScreen } from '@/components/ModuleEditorScreen/ModuleEditorScreen';
import { WithBar } from '@/components/shell/RouteParams';

export default function NewModuleRoute() {
  return <WithBar screen={ModuleEditorScreen} />;
}
