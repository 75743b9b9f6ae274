import { Key } from '@/components/ui/Key';
import { open } from '@/utils/navigation';

export function LinkCheckButton() {
  return <Key label="Link check" onPress={() => open('/link-check')} />;
}
