import { useState } from 'react';

import { removalQuestion } from '@/components/BarEditorScreen/questions';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import type { BarProps, ModuleProps } from '@/components/shell/RouteParams';
import { Card } from '@/components/ui/Card';
import { Button } from '@/components/ui/Button';
import { HEIGHT_FIELDS, MODE_LABELS, MODES } from '@/domain/choices';
import { moduleFields } from '@/domain/forms';
import { LIMITS } from '@/domain/limits';
import { labelledModuleName, nextModule, removeModule } from '@/domain/modules';
import { spelledNumber } from '@/domain/typedNumber';
import { useAppDispatch } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import { useEditor } from '@/hooks/useEditor';
import { usePowerOffFirst } from '@/hooks/usePowerOffFirst';
import { newId, saveModule } from '@/redux/barThunks';
import { saveEdit } from '@/redux/saveThunks';

import { swapQuestion } from './questions';

/** Adds a module if it is given none. If it stays open after that, it goes on to edit that module. */
export function ModuleEditorScreen({ config, module: given }: BarProps & Partial<ModuleProps>) {
  const { bar, modules } = config;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const powerOffFirst = usePowerOffFirst();
  const [moduleId] = useState(() => given?.id ?? newId());
  const stored = modules.find(({ id }) => id === moduleId);
  const module = stored ?? nextModule(modules, moduleId);
  const editor = useEditor(bar.id, moduleFields(config, module));

  const holderOf = (address: number | null) =>
    modules.find((other) => other.address === address && other.id !== moduleId);
  const typedHolder = holderOf(spelledNumber(editor.texts.address ?? '', LIMITS.address));

  const save = () =>
    editor.submit(async (values) => {
      const holder = holderOf(values.address);
      if (holder && !(await confirm(swapQuestion(module, holder)))) return null;
      const rewired = values.address !== stored?.address || values.position !== stored.position;
      if (rewired && !(await powerOffFirst(bar.id, 'change its modules'))) return null;
      return dispatch(saveModule(bar.id, moduleId, values, holder?.id));
    });

  async function remove() {
    if (!(await confirm(removalQuestion(config, [module])))) return;
    if (!(await powerOffFirst(bar.id, 'remove a module'))) return;
    editor.close();
    await dispatch(saveEdit(bar.id, removeModule(moduleId)));
  }

  return (
    <EditorScreen
      title={given ? `Edit module ${given.position}` : 'New module'}
      subtitle={bar.name}
      editor={editor}
      note={
        typedHolder && {
          tone: 'pending',
          icon: 'swap-horizontal',
          title: `${labelledModuleName(typedHolder)} already has address ${typedHolder.address}`,
          text: 'Save offers to swap the two.',
        }
      }
      onSave={save}
    >
      <Card>
        <TextField {...editor.input('label')} placeholder="Optional, such as Left inner" />
        <NumberField {...editor.input('position')} hint="Counted from the driver’s left." stepper />
        <NumberField {...editor.input('address')} hint="The number that the bar knows it by." />
      </Card>
      <Card>
        {MODES.map((mode) => (
          <NumberField
            key={mode}
            {...editor.input(HEIGHT_FIELDS[mode])}
            hint={`Initial height in ${MODE_LABELS[mode]} mode.`}
          />
        ))}
      </Card>
      {given && (
        <Button
          icon="trash-can-outline"
          label="Remove module"
          caption={modules.length === 1 ? 'A bar needs at least one' : undefined}
          disabled={modules.length === 1}
          onPress={remove}
        />
      )}
    </EditorScreen>
  );
}
