import { useState } from 'react';
import type { z } from 'zod';

import { removalQuestion } from '@/components/BarEditorScreen/questions';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import type { BarProps, ModuleProps } from '@/components/shell/RouteParams';
import { Card } from '@/components/ui/Card';
import { Key } from '@/components/ui/Key';
import { HEIGHT_FIELDS, MODE_LABELS, MODES } from '@/domain/choices';
import { asTyped, moduleForm, positionLimit } from '@/domain/forms';
import { LIMITS } from '@/domain/limits';
import { nextModule, removeModule } from '@/domain/modules';
import { moduleSettingKey } from '@/domain/settings';
import { useAppDispatch } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import { useEditor } from '@/hooks/useEditor';
import { usePending } from '@/hooks/usePending';
import { usePowerOffFirst } from '@/hooks/usePowerOffFirst';
import { saveModule } from '@/redux/barThunks';
import { saveEdit } from '@/redux/editThunks';

/** Adds a module if it is given none. */
export function ModuleEditorScreen({ config, module }: BarProps & Partial<ModuleProps>) {
  const { bar, modules } = config;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const powerOffFirst = usePowerOffFirst();
  const others = modules.filter((other) => other !== module);
  const [{ label, position, address, initialHeightTireMm, initialHeightKnifeMm }] = useState(
    module ?? nextModule(modules, ''),
  );
  const { form, saveWith, close } = useEditor(moduleForm(others), {
    defaultValues: {
      label,
      ...asTyped({ position, address, initialHeightTireMm, initialHeightKnifeMm }),
    },
  });
  const { control } = form;
  const heightPending = usePending(bar.id, moduleSettingKey('initialHeight', address));

  async function save(fields: z.output<ReturnType<typeof moduleForm>>) {
    const rewired = fields.address !== module?.address || fields.position !== module.position;
    if (rewired && !(await powerOffFirst(bar.id, 'change its modules'))) return false;
    return dispatch(saveModule(bar.id, module?.id ?? null, fields));
  }

  async function remove() {
    if (!module || !(await confirm(removalQuestion(config, [module])))) return;
    if (!(await powerOffFirst(bar.id, 'remove a module'))) return;
    close();
    await dispatch(saveEdit(bar.id, removeModule(module.id)));
  }

  return (
    <EditorScreen
      title={module ? `Edit module ${position}` : 'New module'}
      subtitle={bar.name}
      {...saveWith(save)}
    >
      <Card>
        <TextField
          control={control}
          name="label"
          label="Label"
          placeholder="Optional, such as Left inner"
        />
        <NumberField
          control={control}
          name="position"
          limit={positionLimit(others)}
          hint="Counted from the driver’s left."
          stepper
        />
        <NumberField
          control={control}
          name="address"
          limit={LIMITS.address}
          hint="The number that the bar knows it by."
        />
      </Card>
      <Card>
        {MODES.map((mode) => (
          <NumberField
            key={mode}
            control={control}
            name={HEIGHT_FIELDS[mode]}
            limit={LIMITS[HEIGHT_FIELDS[mode]]}
            hint={`Initial height in ${MODE_LABELS[mode]} mode.`}
            pending={module && heightPending && mode === bar.mode}
          />
        ))}
      </Card>
      {module && (
        <Key
          icon="trash-can-outline"
          label="Remove module"
          caption={others.length === 0 ? 'A bar needs at least one' : undefined}
          disabled={others.length === 0}
          onPress={remove}
        />
      )}
    </EditorScreen>
  );
}
