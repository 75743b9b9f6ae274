// What is asked before modules get other addresses. Each question names what changes.
import { handoverWarning } from '@/components/BarEditorScreen/questions';
import { planFoundModules } from '@/domain/foundModules';
import { labelledModuleName } from '@/domain/modules';
import type { BarConfig, BarModule } from '@/domain/schemas';
import type { Question } from '@/hooks/useConfirm';
import { countOf } from '@/utils/words';

import { addressesInWords, runsOf } from './addressWords';

/** "Module 3 keeps…" or "Modules 1–4 keep…". Empty if there is no module to speak of. */
function sentenceOn(modules: BarModule[], singular: string, plural: string): string {
  const positions = runsOf(modules.map(({ position }) => position));
  if (modules.length === 0) return '';
  return modules.length > 1
    ? `Modules ${positions} ${plural}.`
    : `Module ${positions} ${singular}.`;
}

export const swapQuestion = (module: BarModule, holder: BarModule): Question => ({
  title: `Swap addresses with module ${holder.position}?`,
  text: `This module gets address ${holder.address}, and ${labelledModuleName(holder)} gets address ${module.address}. Each keeps its label and heights.`,
  confirmLabel: 'Swap addresses',
});

export function foundModulesQuestion(config: BarConfig, found: readonly number[]): Question {
  const { places, removed } = planFoundModules(config.modules, found);
  const matching = config.modules.filter(({ address }) => found.includes(address));
  const readdressed = places.flatMap(({ address, module }) =>
    module && module.address !== address ? { ...module, address } : [],
  );
  const taken = addressesInWords(readdressed.map(({ address }) => address));
  const added = places.flatMap(({ address, module }) => (module ? [] : address));
  const [first] = places;
  const lines = [
    sentenceOn(matching, 'matches, and keeps its settings', 'match, and keep their settings'),
    sentenceOn(
      readdressed,
      `gets ${taken}, and keeps its heights`,
      `get ${taken}, and keep their heights`,
    ),
    added.length > 0 && `New, with default heights: ${addressesInWords(added)}.`,
    sentenceOn(
      removed,
      'was not found, and will be removed',
      'were not found, and will be removed',
    ),
    handoverWarning(config, removed, first && { ...first.module, address: first.address }),
    'Check the order afterwards: the bar cannot tell where each module stands.',
  ];
  return {
    title: `Use the ${countOf(found.length, 'module')} found?`,
    text: lines.filter(Boolean).join('\n'),
    confirmLabel: 'Use these modules',
    danger: removed.length > 0,
  };
}
