import { BarListScreen } from '@/components/BarListScreen/BarListScreen';

export default function IndexRoute() {
  return <BarListScreen />;
}
