import { Button } from '@/components/ui/Button';
import { open } from '@/utils/navigation';

export function LinkCheckButton() {
  return <Button label="Link check" onPress={() => open('/link-check')} />;
}
