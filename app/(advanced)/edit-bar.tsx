import { BarEditorScreen } from '@/components/BarEditorScreen/BarEditorScreen';
import { WithBar } from '@/components/shell/RouteParams';

export default function EditBarRoute() {
  return <WithBar screen={BarEditorScreen} />;
}
