import { ResponsivenessScreen } from '@/components/TuningScreens/ResponsivenessScreen';
import { WithBar } from '@/components/shell/RouteParams';

export default function ResponsivenessRoute() {
  return <WithBar screen={ResponsivenessScreen} />;
}
