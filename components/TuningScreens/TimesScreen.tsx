import { EditorScreen } from '@/components/forms/EditorScreen';
import { NumberField } from '@/components/forms/NumberField';
import type { BarProps } from '@/components/shell/RouteParams';
import { Card } from '@/components/ui/Card';
import { Key } from '@/components/ui/Key';
import { PURPOSES, TIMING_FIELDS } from '@/domain/choices';
import { DEFAULT_TIMINGS } from '@/domain/defaults';
import { changeTimings } from '@/domain/edits';
import { asTyped, timingsForm } from '@/domain/forms';
import { LIMITS } from '@/domain/limits';
import { useAppDispatch } from '@/hooks/store';
import { useEditor } from '@/hooks/useEditor';
import { usePendingKeys } from '@/hooks/usePending';
import { saveEdit } from '@/redux/editThunks';

export function TimesScreen({ config: { bar, timings } }: BarProps) {
  const dispatch = useAppDispatch();
  const { form, fill, saveWith } = useEditor(timingsForm, { defaultValues: asTyped(timings) });
  const pending = usePendingKeys(bar.id, TIMING_FIELDS);
  return (
    <EditorScreen
      title="Operating times"
      subtitle={bar.name}
      {...saveWith((values) => dispatch(saveEdit(bar.id, changeTimings(values))))}
    >
      <Card>
        {TIMING_FIELDS.map((name) => (
          <NumberField
            key={name}
            control={form.control}
            name={name}
            limit={LIMITS[name]}
            hint={PURPOSES[name]}
            pending={pending.includes(name)}
          />
        ))}
      </Card>
      <Key
        icon="restore"
        label="Reset to defaults"
        onPress={() => fill(asTyped(DEFAULT_TIMINGS))}
      />
    </EditorScreen>
  );
}
