import { ImportButton } from '@/components/Backup/ImportButton';
import { BarPreview } from '@/components/BarDrawing/BarPreview';
import { Key, type KeyProps } from '@/components/ui/Key';
import { Message } from '@/components/ui/Message';
import { open } from '@/utils/navigation';

export function AddBarKey(look: Pick<KeyProps, 'tone' | 'style'>) {
  return <Key icon="plus" label="Add bar" onPress={() => open('/new-bar')} {...look} />;
}

export function NoBarYet() {
  return (
    <Message
      picture={<BarPreview moduleCount={6} foldingType="threeSection" />}
      title="No bar yet"
      text="Add your detasseling bar, then pair it over Bluetooth."
    >
      <AddBarKey tone="primary" />
      <ImportButton />
    </Message>
  );
}
