import { useWatch } from 'react-hook-form';

import { BarPreview } from '@/components/BarDrawing/BarPreview';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import type { BarProps } from '@/components/shell/RouteParams';
import { Card } from '@/components/ui/Card';
import { IconKey } from '@/components/ui/IconKey';
import { Row } from '@/components/ui/Row';
import { colors } from '@/components/ui/theme';
import { FOLDING_LABELS, FOLDING_TYPES } from '@/domain/choices';
import { type BarDetails, DEFAULT_BAR } from '@/domain/defaults';
import { barForm } from '@/domain/forms';
import { LIMITS } from '@/domain/limits';
import { useAppDispatch } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import { useEditor } from '@/hooks/useEditor';
import { usePowerOffFirst } from '@/hooks/usePowerOffFirst';
import { addBar, deleteBar, saveBarDetails } from '@/redux/barThunks';
import type { Device } from '@/redux/liveSlice';
import { pairingLabel } from '@/utils/words';

import { PairKey } from './PairKey';
import { deleteQuestion, resizeQuestion } from './questions';

const NEW_BAR: BarDetails = { ...DEFAULT_BAR, name: '', deviceId: null, deviceName: null };
const FOLDING_OPTIONS = FOLDING_TYPES.map((value) => ({ value, label: FOLDING_LABELS[value] }));

/** Adds a bar if it is given none. */
export function BarEditorScreen({ config }: Partial<BarProps>) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const powerOffFirst = usePowerOffFirst();
  const { name, moduleCount, foldingType, deviceId, deviceName } = config?.bar ?? NEW_BAR;
  const { form, saveWith, close } = useEditor(barForm, {
    defaultValues: { name, moduleCount: `${moduleCount}`, foldingType, deviceId, deviceName },
  });
  const { control } = form;
  const typed = { ...form.getValues(), ...useWatch({ control }) };

  async function save(details: BarDetails) {
    if (!config) return dispatch(addBar(details));
    const resized = details.moduleCount !== moduleCount;
    if (resized && !(await confirm(resizeQuestion(config, details.moduleCount)))) return false;
    if (resized || details.deviceId !== deviceId) {
      if (
        !(await powerOffFirst(
          config.bar.id,
          resized ? 'change its modules' : 'pair another device',
        ))
      )
        return false;
    }
    return dispatch(saveBarDetails(config.bar.id, details));
  }

  async function remove() {
    if (!config || !(await confirm(deleteQuestion(config)))) return;
    if (!(await powerOffFirst(config.bar.id, 'delete it'))) return;
    close();
    await dispatch(deleteBar(config.bar.id));
  }

  function pair(device: Device) {
    form.setValue('deviceId', device.id, { shouldDirty: true });
    form.setValue('deviceName', device.name, { shouldDirty: true });
  }

  return (
    <EditorScreen
      title={config ? 'Edit bar' : 'New bar'}
      subtitle={config ? name : 'Name it and count its modules'}
      headerEnd={
        config && (
          <IconKey
            icon="trash-can-outline"
            label="Delete bar"
            color={colors.alarm}
            onPress={remove}
          />
        )
      }
      {...saveWith(save)}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="For example, North bar"
        />
        <NumberField control={control} name="moduleCount" limit={LIMITS.moduleCount} stepper />
        <ChoiceField
          control={control}
          name="foldingType"
          label="Folding type"
          options={FOLDING_OPTIONS}
        />
        <BarPreview
          moduleCount={barForm.shape.moduleCount.safeParse(typed.moduleCount).data ?? moduleCount}
          foldingType={typed.foldingType}
        />
      </Card>
      <Card flush>
        <Row badge="bluetooth" title="Paired device" details={[pairingLabel(typed)]}>
          <PairKey barId={config?.bar.id ?? null} onPaired={pair} />
        </Row>
      </Card>
    </EditorScreen>
  );
}
