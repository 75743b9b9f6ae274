import { ManualScreen } from '@/components/ManualScreen/ManualScreen';

export default function ManualRoute() {
  return <ManualScreen />;
}
