import { StyleSheet, View } from 'react-native';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { NumberField } from '@/components/forms/NumberField';
import type { BarProps } from '@/components/shell/RouteParams';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Key } from '@/components/ui/Key';
import { Pill } from '@/components/ui/Pill';
import { LEVEL_LABELS, LEVELS, PROFILE_FIELDS, PURPOSES } from '@/domain/choices';
import { DEFAULT_PROFILES } from '@/domain/defaults';
import { changeProfiles } from '@/domain/edits';
import { asTyped, profilesForm } from '@/domain/forms';
import { LIMITS } from '@/domain/limits';
import type { Profiles } from '@/domain/schemas';
import { useAppDispatch } from '@/hooks/store';
import { useEditor } from '@/hooks/useEditor';
import { usePendingKeys } from '@/hooks/usePending';
import { saveEdit } from '@/redux/editThunks';

const typedProfiles = ({ slow, normal, fast }: Profiles) => ({
  slow: asTyped(slow),
  normal: asTyped(normal),
  fast: asTyped(fast),
});

export function ResponsivenessScreen({ config: { bar, profiles } }: BarProps) {
  const dispatch = useAppDispatch();
  const { form, fill, saveWith } = useEditor(profilesForm, {
    defaultValues: typedProfiles(profiles),
  });
  const pending = usePendingKeys(bar.id, PROFILE_FIELDS);
  return (
    <EditorScreen
      title="Responsiveness values"
      subtitle={bar.name}
      {...saveWith((values) => dispatch(saveEdit(bar.id, changeProfiles(values))))}
    >
      {LEVELS.map((level) => (
        <Card key={level}>
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {LEVEL_LABELS[level]}
            </AppText>
            {level === bar.responsiveness && <Pill tone="go" label="Selected" />}
          </View>
          {PROFILE_FIELDS.map((field) => (
            <NumberField
              key={field}
              control={form.control}
              name={`${level}.${field}`}
              group={LEVEL_LABELS[level]}
              limit={LIMITS[field]}
              hint={PURPOSES[field]}
              pending={level === bar.responsiveness && pending.includes(field)}
            />
          ))}
        </Card>
      ))}
      <Key
        icon="restore"
        label="Reset to defaults"
        onPress={() => fill(typedProfiles(DEFAULT_PROFILES))}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
