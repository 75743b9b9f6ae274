import { AdvancedScreen } from '@/components/AdvancedScreen/AdvancedScreen';

export default function AdvancedRoute() {
  return <AdvancedScreen />;
}
