import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { NumberField } from '@/components/forms/NumberField';
import type { BarProps } from '@/components/shell/RouteParams';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { LEVEL_LABELS, LEVELS, PROFILE_FIELDS, PURPOSES } from '@/domain/choices';
import { DEFAULT_PROFILES } from '@/domain/defaults';
import { changeProfiles } from '@/domain/edits';
import { storedTexts } from '@/domain/formFields';
import { profileFields, profilesFrom } from '@/domain/forms';
import { useAppDispatch } from '@/hooks/store';
import { useEditor } from '@/hooks/useEditor';
import { saveEdit } from '@/redux/saveThunks';

export function ResponsivenessScreen({ config: { bar, profiles } }: BarProps) {
  const dispatch = useAppDispatch();
  const fields = useMemo(() => profileFields(profiles, bar.responsiveness), [profiles, bar]);
  const editor = useEditor(bar.id, fields);
  const save = () =>
    editor.submit((values) => dispatch(saveEdit(bar.id, changeProfiles(profilesFrom(values)))));
  const reset = () => editor.fill(storedTexts(profileFields(DEFAULT_PROFILES, bar.responsiveness)));
  return (
    <EditorScreen title="Responsiveness values" subtitle={bar.name} editor={editor} onSave={save}>
      {LEVELS.map((level) => (
        <Card key={level}>
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {LEVEL_LABELS[level]}
            </AppText>
            {level === bar.responsiveness && <Pill tone="go" label="Selected" />}
          </View>
          {PROFILE_FIELDS.map((name) => (
            <NumberField key={name} {...editor.input(`${level}_${name}`)} hint={PURPOSES[name]} />
          ))}
        </Card>
      ))}
      <Button icon="restore" label="Reset to defaults" onPress={reset} />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
