import { shallowEqual } from 'react-redux';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorScreen } from '@/components/forms/EditorScreen';
import type { BarProps } from '@/components/shell/RouteParams';
import { Card } from '@/components/ui/Card';
import { BAR_FUNCTIONS, FUNCTION_LABELS, PURPOSES } from '@/domain/choices';
import { changeAssignments } from '@/domain/edits';
import { assignmentsForm } from '@/domain/forms';
import { labelledModuleName } from '@/domain/modules';
import type { Assignments } from '@/domain/schemas';
import { useAppDispatch } from '@/hooks/store';
import { useEditor } from '@/hooks/useEditor';
import { usePendingKeys } from '@/hooks/usePending';
import { usePowerOffFirst } from '@/hooks/usePowerOffFirst';
import { saveEdit } from '@/redux/editThunks';

export function AssignmentScreen({ config: { bar, modules, assignments } }: BarProps) {
  const dispatch = useAppDispatch();
  const powerOffFirst = usePowerOffFirst();
  const { form, saveWith } = useEditor(assignmentsForm, { defaultValues: assignments });
  const pending = usePendingKeys(bar.id, BAR_FUNCTIONS);
  const options = modules.map((module) => ({
    value: module.id,
    label: labelledModuleName(module),
  }));

  async function save(chosen: Assignments) {
    if (
      !shallowEqual(chosen, assignments) &&
      !(await powerOffFirst(bar.id, 'change its functions'))
    )
      return false;
    return dispatch(saveEdit(bar.id, changeAssignments(chosen)));
  }

  return (
    <EditorScreen title="Control-module assignment" subtitle={bar.name} {...saveWith(save)}>
      <Card>
        {BAR_FUNCTIONS.map((name) => (
          <ChoiceField
            key={name}
            control={form.control}
            name={name}
            label={FUNCTION_LABELS[name]}
            hint={PURPOSES[name]}
            pending={pending.includes(name)}
            options={options}
          />
        ))}
      </Card>
    </EditorScreen>
  );
}
