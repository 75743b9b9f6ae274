import { StyleSheet, View } from 'react-native';

import { Screen, type ScreenProps } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { GAP, readableColumn } from '@/components/ui/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Editor } from '@/hooks/useEditor';

import { Note, type NoteText } from './Note';

type Props = ScreenProps & {
  editor: Pick<Editor, 'saving' | 'summary'>;
  /** Something to know before saving. It takes the place of the last save's summary. */
  note?: NoteText;
  onSave(): void;
};

export function EditorScreen({
  editor: { saving, summary },
  note,
  onSave,
  children,
  ...screen
}: Props) {
  const footNote = note ?? summary;
  const saveButton = (
    <Button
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
      {footNote && <FootNote {...footNote} />}
    </Screen>
  );
}

/** Sits under the form, where it is always in view and moves no control. */
function FootNote(note: NoteText) {
  useAnnouncement(`${note.title}. ${note.text}`);
  return (
    <View testID="save-summary" style={styles.foot}>
      <Card unpadded>
        <Note {...note} role="status" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  save: { flex: 1 },
  foot: { ...readableColumn, padding: GAP, paddingTop: 4 },
});
