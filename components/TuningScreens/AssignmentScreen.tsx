import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorScreen } from '@/components/forms/EditorScreen';
import type { BarProps } from '@/components/shell/RouteParams';
import { Card } from '@/components/ui/Card';
import { BAR_FUNCTIONS, PURPOSES } from '@/domain/choices';
import { changeAssignments } from '@/domain/edits';
import { assignmentFields } from '@/domain/forms';
import { useAppDispatch } from '@/hooks/store';
import { useEditor } from '@/hooks/useEditor';
import { usePowerOffFirst } from '@/hooks/usePowerOffFirst';
import { saveEdit } from '@/redux/saveThunks';

export function AssignmentScreen({ config }: BarProps) {
  const { bar } = config;
  const dispatch = useAppDispatch();
  const powerOffFirst = usePowerOffFirst();
  const editor = useEditor(bar.id, assignmentFields(config));

  const save = () =>
    editor.submit(async (chosen) => {
      if (editor.hasChanges && !(await powerOffFirst(bar.id, 'change its functions'))) return null;
      return dispatch(saveEdit(bar.id, changeAssignments(chosen)));
    });

  return (
    <EditorScreen
      title="Control-module assignment"
      subtitle={bar.name}
      editor={editor}
      onSave={save}
    >
      <Card>
        {BAR_FUNCTIONS.map((name) => (
          <ChoiceField key={name} {...editor.input(name)} hint={PURPOSES[name]} />
        ))}
      </Card>
    </EditorScreen>
  );
}
