import { TimesScreen } from '@/components/TuningScreens/TimesScreen';
import { WithBar } from '@/components/shell/RouteParams';

export default function TimesRoute() {
  return <WithBar screen={TimesScreen} />;
}
