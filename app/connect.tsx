import { ConnectScreen } from '@/components/ConnectScreen/ConnectScreen';
import { WithBar } from '@/components/shell/RouteParams';

export default function ConnectRoute() {
  return <WithBar screen={ConnectScreen} />;
}
