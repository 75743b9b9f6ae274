import { StyleSheet, View } from 'react-native';

import { Screen, type ScreenProps } from '@/components/shell/Screen';
import { Key } from '@/components/ui/Key';
import { Page } from '@/components/ui/Page';
import { readableColumn, tints } from '@/components/ui/theme';
import type { SaveSummary } from '@/hooks/saveReport';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Editor } from '@/hooks/useEditor';

import { Note } from './Note';

type Props = ScreenProps & { editor: Pick<Editor, 'saving' | 'summary'>; onSave(): void };

export function EditorScreen({ editor: { saving, summary }, onSave, children, ...screen }: Props) {
  const saveButton = (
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
    <Screen dock={saveButton} {...screen}>
      <Page>{children}</Page>
      {summary && <Summary {...summary} />}
    </Screen>
  );
}

/** Stands under the form, where it is always in view and moves no control. */
function Summary(summary: SaveSummary) {
  useAnnouncement(`${summary.title}. ${summary.text}`);
  return (
    <View testID="save-summary" style={{ backgroundColor: tints[summary.tone].ground }}>
      <Note
        {...summary}
        role="status"
        icon={summary.tone === 'alarm' ? 'alert-circle' : 'clock-outline'}
        style={readableColumn}
      />
    </View>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
