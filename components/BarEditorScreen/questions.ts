// What is asked before a bar or its modules go. Each question names what goes.
import { FUNCTION_LABELS } from '@/domain/choices';
import { functionsOf } from '@/domain/modules';
import type { BarConfig, BarModule } from '@/domain/schemas';
import type { Question } from '@/hooks/useConfirm';
import { countOf, listOf } from '@/utils/words';

export const deleteQuestion = ({ bar }: BarConfig): Question => ({
  title: `Delete ${bar.name}?`,
  text: `Its ${countOf(bar.moduleCount, 'module')}, heights, times and other settings will be deleted from this phone. This cannot be undone.`,
  confirmLabel: 'Delete',
  danger: true,
});

export function removalQuestion(config: BarConfig, going: BarModule[]): Question {
  const positions = going.map(({ position }) => position);
  const named = going.length > 2 ? `${positions[0]} to ${positions.at(-1)}` : listOf(positions);
  const orphans = functionsOf(config, going).map((name) => FUNCTION_LABELS[name]);
  const heir = config.modules.find((module) => !going.includes(module));
  const heirFacts = [heir?.label, `address ${heir?.address}`].filter(Boolean).join(', ');
  const handover =
    orphans.length > 0 ? ` ${listOf(orphans)} will move to module 1 (${heirFacts}).` : '';
  return {
    title: `Remove ${going.length > 1 ? 'modules' : 'module'} ${named}?`,
    text: `${going.length > 1 ? 'Their addresses' : 'Its address'} and heights will be deleted.${handover}`,
    confirmLabel: 'Remove',
    danger: true,
  };
}

export function resizeQuestion(config: BarConfig, moduleCount: number): Question {
  const added = moduleCount - config.modules.length;
  if (added < 0) return removalQuestion(config, config.modules.slice(moduleCount));
  return {
    title: `Add ${countOf(added, 'module')}?`,
    text: 'New modules go at the end of the bar, with the next free addresses and default heights.',
    confirmLabel: 'Add',
  };
}
