import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EditorScreen } from '@/components/forms/EditorScreen';
import { LinkBadge } from '@/components/shell/LinkBadge';
import { MenuKey } from '@/components/shell/MenuKey';
import type { ModuleProps } from '@/components/shell/RouteParams';
import { Card } from '@/components/ui/Card';
import { Key } from '@/components/ui/Key';
import { GAP } from '@/components/ui/theme';
import { HEIGHT_FIELDS, MODE_LABELS } from '@/domain/choices';
import { setAllInitialHeights, setInitialHeight } from '@/domain/edits';
import { heightForm } from '@/domain/forms';
import { moduleName } from '@/domain/modules';
import type { Edit } from '@/domain/schemas';
import { useAppDispatch } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import { useEditor } from '@/hooks/useEditor';
import { saveEdit } from '@/redux/editThunks';

import { HeightEditor } from './HeightEditor';
import { ModuleFacts } from './ModuleFacts';

export function ModuleScreen({ config: { bar, modules }, module }: ModuleProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { form, saveWith } = useEditor(heightForm(bar.mode), {
    defaultValues: { heightMm: `${module[HEIGHT_FIELDS[bar.mode]]}` },
  });

  async function store(heightMm: number, edit: Edit) {
    const kept = await dispatch(saveEdit(bar.id, edit));
    if (kept) form.reset({ heightMm: `${heightMm}` });
  }

  // Saving stays here, since the next step is often the next module.
  async function save({ heightMm }: { heightMm: number }) {
    await store(heightMm, setInitialHeight(module.id, bar.mode, heightMm));
    return false;
  }

  const copyToAll = form.handleSubmit(async ({ heightMm }) => {
    const agreed = await confirm({
      title: `Copy ${heightMm} mm to all ${modules.length} modules?`,
      text: `This replaces and saves each module’s ${MODE_LABELS[bar.mode]} height. The other mode keeps its own.`,
      confirmLabel: 'Copy',
    });
    if (agreed) await store(heightMm, setAllInitialHeights(bar.mode, heightMm));
  });

  function neighbourKey(offset: 1 | -1) {
    const neighbour = modules[module.position - 1 + offset];
    return (
      <View style={styles.half}>
        {neighbour && (
          <Key
            label={moduleName(neighbour)}
            icon={offset > 0 ? 'chevron-right' : 'chevron-left'}
            iconAfter={offset > 0}
            onPress={() =>
              router.replace({
                pathname: '/module',
                params: { barId: bar.id, moduleId: neighbour.id },
              })
            }
          />
        )}
      </View>
    );
  }

  return (
    <EditorScreen
      title={moduleName(module)}
      subtitle={module.label ? `${bar.name} · ${module.label}` : bar.name}
      headerEnd={
        <>
          <LinkBadge barId={bar.id} />
          <MenuKey />
        </>
      }
      {...saveWith(save)}
    >
      <Card style={styles.card}>
        <HeightEditor control={form.control} bar={bar} module={module} />
        {modules.length > 1 && (
          <Key icon="content-copy" label="Copy to all modules" onPress={() => void copyToAll()} />
        )}
      </Card>
      <ModuleFacts barId={bar.id} module={module} />
      <View style={styles.neighbours}>
        {neighbourKey(-1)}
        {neighbourKey(1)}
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  neighbours: { flexDirection: 'row', gap: GAP },
  half: { flex: 1 },
});
