import { AdvancedGate } from '@/components/AdvancedScreen/AdvancedGate';
import { SlidingStack } from '@/components/shell/SlidingStack';

export default function AdvancedLayout() {
  return (
    <AdvancedGate>
      <SlidingStack />
    </AdvancedGate>
  );
}
