import { ModuleEditorScreen } from '@/components/ModuleEditorScreen/ModuleEditorScreen';
import { WithModule } from '@/components/shell/RouteParams';

export default function EditModuleRoute() {
  return <WithModule screen={ModuleEditorScreen} />;
}
