import { StyleSheet, View } from 'react-native';

import { ImportButton } from '@/components/Backup/ImportButton';
import { BarPreview } from '@/components/BarDrawing/BarPreview';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { GAP } from '@/components/ui/theme';
import { useWindowShape } from '@/hooks/useWindowShape';
import { open } from '@/utils/navigation';

export function AddBarButton(look: Pick<ButtonProps, 'tone' | 'style'>) {
  return <Button icon="plus" label="Add bar" onPress={() => open('/new-bar')} {...look} />;
}

export function NoBarYet() {
  const { short } = useWindowShape();
  return (
    <Message
      picture={<BarPreview moduleCount={6} foldingType="threeSection" />}
      title="No bar yet"
      text="Add your detasseling bar, then pair it over Bluetooth."
    >
      <View style={[styles.buttons, short && styles.sideBySide]}>
        <AddBarButton tone="primary" style={styles.button} />
        <ImportButton style={styles.button} />
      </View>
    </Message>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: GAP },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
