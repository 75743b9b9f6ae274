import { useNavigation } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { ImportChoice } from '@/domain/backup/importChoice';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { type Question, useConfirm } from '@/hooks/useConfirm';
import { type DamagedBar, damagedBarName } from '@/redux/barsSlice';
import { importChosenBars } from '@/redux/importThunks';
import { goBack } from '@/utils/navigation';
import { countOf, listOf } from '@/utils/words';

const replaceQuestion = (replaced: DamagedBar[]): Question => ({
  title: `Replace ${listOf(replaced.map(damagedBarName), 3)}?`,
  text: 'The damaged settings will be deleted from this phone. This cannot be undone.',
  confirmLabel: 'Replace',
  danger: true,
});

export function AddBarsButton({ choice }: { choice: ImportChoice }) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const damaged = useAppSelector(({ bars }) => bars.damaged);
  const count = choice.included.filter(Boolean).length;

  async function add() {
    const replaced = damaged.filter(({ id }) => choice.replacing.includes(id));
    if (replaced.length > 0 && !(await confirm(replaceQuestion(replaced)))) return;
    // A long import goes on if the user leaves the screen.
    if ((await dispatch(importChosenBars())) && navigation.isFocused()) goBack();
  }

  return (
    <Button
      tone="primary"
      label={count > 0 ? `Add ${countOf(count, 'bar')}` : 'No bar chosen'}
      disabled={count === 0}
      style={styles.button}
      onPress={add}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
