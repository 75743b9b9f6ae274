import { ControlScreen } from '@/components/ControlScreen/ControlScreen';
import { WithBar } from '@/components/shell/RouteParams';

export default function ControlRoute() {
  return <WithBar screen={ControlScreen} />;
}
