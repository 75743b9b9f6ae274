import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { Note } from '@/components/forms/Note';
import { LinkAndMenu } from '@/components/shell/LinkAndMenu';
import type { ModuleProps } from '@/components/shell/RouteParams';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Card } from '@/components/ui/Card';
import { Button } from '@/components/ui/Button';
import { GAP, targets } from '@/components/ui/theme';
import { type Mode, MODE_LABELS } from '@/domain/choices';
import { setAllInitialHeights, setInitialHeight } from '@/domain/edits';
import { heightField } from '@/domain/forms';
import { moduleName } from '@/domain/modules';
import { useAppDispatch } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import { useEditor } from '@/hooks/useEditor';
import { saveEdit } from '@/redux/saveThunks';

import { HeightEditor } from './HeightEditor';
import { ModuleFacts } from './ModuleFacts';
import { Neighbours } from './Neighbours';

export function ModuleScreen({ config: { bar, modules }, module }: ModuleProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const editor = useEditor(bar.id, {
    tire: heightField(bar, module, 'tire'),
    knife: heightField(bar, module, 'knife'),
  });

  // The screen follows the bar's mode, unless that would hide a height that is not saved yet.
  const [{ mode, barMode }, setShown] = useState({ mode: bar.mode, barMode: bar.mode });
  const show = (shown: Mode) => setShown({ mode: shown, barMode: bar.mode });
  if (barMode !== bar.mode) show(editor.hasChanges ? mode : bar.mode);

  // Saving stays here, since the next step is often the next module.
  const save = () =>
    editor.submit(
      ({ [mode]: heightMm }) =>
        dispatch(saveEdit(bar.id, setInitialHeight(module.id, mode, heightMm))),
      { staysOpen: true },
    );

  const copyToAll = () =>
    editor.submit(
      async ({ [mode]: heightMm }) => {
        const agreed = await confirm({
          title: `Copy ${heightMm} mm to all ${modules.length} modules?`,
          text: `This replaces and saves each module’s ${MODE_LABELS[mode]} height. The other mode keeps its own.`,
          confirmLabel: 'Copy',
        });
        return agreed ? dispatch(saveEdit(bar.id, setAllInitialHeights(mode, heightMm))) : null;
      },
      {
        staysOpen: true,
        titleFor: (failed) => `Copied to ${modules.length - failed} of ${modules.length}`,
      },
    );

  const headerEnd = useMemo(() => <LinkAndMenu barId={bar.id} />, [bar.id]);

  return (
    <EditorScreen
      title={moduleName(module)}
      subtitle={module.label ? `${bar.name} · ${module.label}` : bar.name}
      headerEnd={headerEnd}
      editor={editor}
      onSave={save}
    >
      <Card style={styles.card}>
        <HeightEditor key={mode} {...editor.input(mode)} mode={mode} module={module} />
        {mode !== bar.mode && (
          <Note
            role="status"
            tone="pending"
            icon="information-outline"
            title={`The bar is back in ${MODE_LABELS[bar.mode]} mode`}
            text={`This is still the ${MODE_LABELS[mode]} height.`}
          />
        )}
        {mode !== bar.mode && !editor.hasChanges && (
          <Button
            label={`Show the ${MODE_LABELS[bar.mode]} height`}
            onPress={() => show(bar.mode)}
          />
        )}
        {modules.length > 1 && (
          <AfterFirstPaint room={styles.copy}>
            <Button icon="content-copy" label="Copy to all modules" onPress={copyToAll} />
          </AfterFirstPaint>
        )}
      </Card>
      <AfterFirstPaint>
        <ModuleFacts barId={bar.id} module={module} />
        <Neighbours
          barId={bar.id}
          left={modules[module.position - 2]}
          right={modules[module.position]}
        />
      </AfterFirstPaint>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  copy: { minHeight: targets.glove },
});
