// What the Bar editor asks. A question about removing something names what goes.
import { FUNCTION_LABELS } from '@/domain/choices';
import { functionsOf } from '@/domain/modules';
import type { BarConfig, BarModule } from '@/domain/schemas';
import type { Question } from '@/hooks/useConfirm';
import { countOf, listOf } from '@/utils/words';

export const SAVE_BEFORE_COPY: Question = {
  title: 'Save your changes first?',
  text: 'A backup or a duplicate holds only what is saved.',
  confirmLabel: 'Save and go on',
};

export const deleteQuestion = ({ bar }: BarConfig): Question => ({
  title: `Delete ${bar.name}?`,
  text: `Its ${countOf(bar.moduleCount, 'module')}, heights, times and other settings will be deleted from this phone. This cannot be undone.`,
  confirmLabel: 'Delete',
  danger: true,
});

/** Says which functions fall back to `heir`, the module that will be first. Empty if none does. */
export function handoverWarning(
  config: BarConfig,
  going: BarModule[],
  heir: { label?: string; address: number } | undefined,
): string {
  const orphans = functionsOf(config, going).map((name) => FUNCTION_LABELS[name]);
  const heirFacts = [heir?.label, `address ${heir?.address}`].filter(Boolean).join(', ');
  return orphans.length > 0 ? `${listOf(orphans)} will move to module 1 (${heirFacts}).` : '';
}

export function removalQuestion(config: BarConfig, going: BarModule[]): Question {
  const positions = going.map(({ position }) => position);
  const named = going.length > 2 ? `${positions[0]} to ${positions.at(-1)}` : listOf(positions);
  const heir = config.modules.find((module) => !going.includes(module));
  return {
    title: `Remove ${going.length > 1 ? 'modules' : 'module'} ${named}?`,
    text: `${going.length > 1 ? 'Their addresses' : 'Its address'} and heights will be deleted. ${handoverWarning(config, going, heir)}`.trim(),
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
