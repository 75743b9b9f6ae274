import { router } from 'expo-router';
import { useState } from 'react';

import { BarCopyCard } from '@/components/Backup/BarCopyCard';
import { BarPreview } from '@/components/BarDrawing/BarPreview';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { NumberField } from '@/components/forms/NumberField';
import { TextField } from '@/components/forms/TextField';
import type { BarProps } from '@/components/shell/RouteParams';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { colors } from '@/components/ui/theme';
import { type BarDetails, DEFAULT_BAR } from '@/domain/defaults';
import { readForm } from '@/domain/formFields';
import { barFields } from '@/domain/forms';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import { useEditor } from '@/hooks/useEditor';
import { usePowerOffFirst } from '@/hooks/usePowerOffFirst';
import { addBar, deleteBar, newId, saveBarDetails } from '@/redux/barThunks';
import { selectConfigs } from '@/redux/selectors';
import { pairingLabel } from '@/utils/words';

import { PairButton } from './PairButton';
import { deleteQuestion, resizeQuestion, SAVE_BEFORE_COPY } from './questions';

const NEW_BAR: BarDetails = { ...DEFAULT_BAR, name: '', deviceId: null, deviceName: null };

/** Adds a bar if it is given none. If it stays open after that, it goes on to edit the same bar. */
export function BarEditorScreen({ config: given }: Partial<BarProps>) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const powerOffFirst = usePowerOffFirst();
  const [barId] = useState(() => given?.bar.id ?? newId());
  const configs = useAppSelector(selectConfigs);
  const config = configs.find(({ bar }) => bar.id === barId);
  const otherNames = configs.flatMap(({ bar }) => (bar.id === barId ? [] : bar.name));
  const stored = config?.bar ?? NEW_BAR;
  const fields = barFields(stored, otherNames);
  const editor = useEditor(barId, fields);
  const shown = { ...stored, ...readForm(fields, editor.texts).values };

  async function save(details: BarDetails) {
    if (!config) return dispatch(addBar(details, barId));
    const resized = details.moduleCount !== stored.moduleCount;
    const pairedAnew = details.deviceId !== stored.deviceId;
    if (resized && !(await confirm(resizeQuestion(config, details.moduleCount)))) return null;
    const action = resized ? 'change its modules' : 'pair another device';
    if ((resized || pairedAnew) && !(await powerOffFirst(barId, action))) return null;
    return dispatch(saveBarDetails(barId, details));
  }

  const saveBeforeCopy = async () =>
    !editor.hasChanges ||
    ((await confirm(SAVE_BEFORE_COPY)) && editor.submit(save, { staysOpen: true }));

  async function remove() {
    if (!config || !(await confirm(deleteQuestion(config)))) return;
    if (!(await powerOffFirst(barId, 'delete it'))) return;
    editor.close();
    await dispatch(deleteBar(barId));
  }

  return (
    <EditorScreen
      title={given ? 'Edit bar' : 'New bar'}
      subtitle={config ? stored.name : 'Name it and count its modules'}
      headerEnd={
        given && (
          <IconButton
            icon="trash-can-outline"
            label="Delete bar"
            color={colors.error}
            onPress={remove}
          />
        )
      }
      editor={editor}
      onSave={() => editor.submit(save)}
    >
      <Card>
        <TextField {...editor.input('name')} placeholder="For example, North bar" />
        <NumberField {...editor.input('moduleCount')} stepper />
        <ChoiceField {...editor.input('foldingType')} />
        <BarPreview moduleCount={shown.moduleCount} foldingType={shown.foldingType} />
      </Card>
      <Card unpadded>
        <Row badge="bluetooth" title="Paired device" details={[pairingLabel(shown)]}>
          <PairButton
            barId={barId}
            onPaired={({ id, name }) => editor.fill({ deviceId: id, deviceName: name ?? '' })}
          />
        </Row>
      </Card>
      {given && (
        <BarCopyCard
          barId={barId}
          beforeCopy={saveBeforeCopy}
          onDuplicated={(copyId) =>
            router.replace({ pathname: '/edit-bar', params: { barId: copyId } })
          }
        />
      )}
    </EditorScreen>
  );
}
