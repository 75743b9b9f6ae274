import { useMemo } from 'react';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { NumberField } from '@/components/forms/NumberField';
import type { BarProps } from '@/components/shell/RouteParams';
import { Card } from '@/components/ui/Card';
import { Button } from '@/components/ui/Button';
import { PURPOSES, TIMING_FIELDS } from '@/domain/choices';
import { DEFAULT_TIMINGS } from '@/domain/defaults';
import { changeTimings } from '@/domain/edits';
import { storedTexts } from '@/domain/formFields';
import { timingFields } from '@/domain/forms';
import { useAppDispatch } from '@/hooks/store';
import { useEditor } from '@/hooks/useEditor';
import { saveEdit } from '@/redux/saveThunks';

export function TimesScreen({ config: { bar, timings } }: BarProps) {
  const dispatch = useAppDispatch();
  const fields = useMemo(() => timingFields(timings), [timings]);
  const editor = useEditor(bar.id, fields);
  const save = () => editor.submit((values) => dispatch(saveEdit(bar.id, changeTimings(values))));
  return (
    <EditorScreen title="Operating times" subtitle={bar.name} editor={editor} onSave={save}>
      <Card>
        {TIMING_FIELDS.map((name) => (
          <NumberField key={name} {...editor.input(name)} hint={PURPOSES[name]} />
        ))}
      </Card>
      <Button
        icon="restore"
        label="Reset to defaults"
        onPress={() => editor.fill(storedTexts(timingFields(DEFAULT_TIMINGS)))}
      />
    </EditorScreen>
  );
}
