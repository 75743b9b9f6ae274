import { StyleSheet } from 'react-native';

import { Screen, type ScreenProps } from '@/components/shell/Screen';
import { Key } from '@/components/ui/Key';
import { Page } from '@/components/ui/Page';

type Props = ScreenProps & { saving: boolean; onSave(): void };

export function EditorScreen({ saving, onSave, children, ...screen }: Props) {
  const saveKey = (
    <Key
      tone="primary"
      aria-label="Save"
      label={saving ? 'Saving…' : 'Save'}
      disabled={saving}
      style={styles.save}
      onPress={onSave}
    />
  );
  return (
    <Screen dock={saveKey} {...screen}>
      <Page>{children}</Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
