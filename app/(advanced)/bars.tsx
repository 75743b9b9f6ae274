import { BarsScreen } from '@/components/AdvancedScreen/BarsScreen';

export default function BarsRoute() {
  return <BarsScreen />;
}
