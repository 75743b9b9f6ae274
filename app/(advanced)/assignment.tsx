import { AssignmentScreen } from '@/components/TuningScreens/AssignmentScreen';
import { WithBar } from '@/components/shell/RouteParams';

export default function AssignmentRoute() {
  return <WithBar screen={AssignmentScreen} />;
}
