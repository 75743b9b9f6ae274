// What the status row says while nothing is wrong.
import type { FoldingType, FoldState } from '@/domain/choices';
import type { PowerReport } from '@/link/events';
import { countOf } from '@/utils/words';

import type { Explanation, Words } from './entry';

const POWER_WORDS = {
  on: 'Running',
  off: 'Switched off',
  unknown: 'Power unknown',
  switchingOn: 'Switching on…',
  switchingOff: 'Switching off…',
};

const FOLD_WORDS: Record<FoldState, string> = {
  folded: 'Folded',
  unfolding: 'Unfolding…',
  unfolded: 'Unfolded',
  folding: 'Folding…',
  unknown: 'Wings unknown',
};

const BY_HAND = 'Manual folding: move the wings by hand';

export type CalmFacts = {
  power: PowerReport;
  foldingType: FoldingType;
  foldState: FoldState;
  modules: { listed: number; enabled: number; pending: number; reporting: number };
};

function powerStateOf({ requested, confirmed }: PowerReport): keyof typeof POWER_WORDS {
  if (!requested) return confirmed;
  return requested === 'on' ? 'switchingOn' : 'switchingOff';
}

const withWings = (powerWord: string, foldState: FoldState) =>
  `${powerWord} · ${FOLD_WORDS[foldState]}`;

/** A module whose switch is pending must not pass for one that is off. */
function moduleCounts({ listed, enabled, pending, reporting }: CalmFacts['modules']): string {
  const heard = `${reporting === listed ? 'all' : reporting} reporting`;
  return `${enabled} of ${countOf(listed, 'module')} enabled, ${pending > 0 ? `${pending} pending` : heard}`;
}

export function calmWords({ power, foldingType, foldState, modules }: CalmFacts): Words {
  const powerWord = POWER_WORDS[powerStateOf(power)];
  return {
    title: foldingType === 'none' ? powerWord : withWings(powerWord, foldState),
    advice: foldingType === 'manual' && foldState !== 'unfolded' ? BY_HAND : moduleCounts(modules),
  };
}

export type CalmMark = 'running' | 'off' | 'switching' | 'unsure';

/** Only a bar that is known to run, with its wings known, earns the green tick. */
export function calmMark({ power, foldingType, foldState }: CalmFacts): CalmMark {
  if (power.requested) return 'switching';
  if (power.confirmed === 'off') return 'off';
  const wingsUnknown = foldingType !== 'none' && foldState === 'unknown';
  return power.confirmed === 'unknown' || wingsUnknown ? 'unsure' : 'running';
}

const wholeTitles = (...foldStates: FoldState[]) =>
  foldStates.flatMap((state) => Object.values(POWER_WORDS).map((word) => withWings(word, state)));

/** The manual's entries for the words above, and for the link badge. */
export const STATUS_EXPLANATIONS: Record<
  string,
  Explanation & { titles: string[]; foundBy?: string[] }
> = {
  connected: {
    titles: ['Connected'],
    meaning: 'The badge at the top of Control says that the bar answers the app’s checks.',
  },
  running: {
    titles: [POWER_WORDS.on, moduleCounts({ listed: 8, enabled: 7, pending: 0, reporting: 8 })],
    foundBy: [moduleCounts({ listed: 8, enabled: 7, pending: 1, reporting: 8 })],
    meaning:
      'The bar has confirmed Power on. The second line counts the modules that it has confirmed enabled, and those that report. A module that it counts as pending may be on or off.',
  },
  switchedOff: {
    titles: [POWER_WORDS.off],
    meaning: 'The bar has confirmed Power off. It removes no tassels.',
  },
  switching: {
    titles: [POWER_WORDS.switchingOn, POWER_WORDS.switchingOff],
    meaning:
      'You have tapped Power, and the bar has not confirmed it yet. Before it switches on, the app may send all settings again.',
    whatToDo: 'Treat the bar as running until it shows as switched off.',
  },
  powerUnknown: {
    titles: [POWER_WORDS.unknown],
    meaning: 'The bar has confirmed neither on nor off on this connection.',
    whatToDo: 'Treat the bar as running. Switch it off to be sure.',
  },
  wings: {
    titles: [FOLD_WORDS.unfolded, FOLD_WORDS.folded],
    foundBy: wholeTitles('unfolded', 'folded'),
    meaning: 'The bar has reported where its wings are.',
  },
  wingsMoving: {
    titles: [FOLD_WORDS.unfolding, FOLD_WORDS.folding],
    foundBy: wholeTitles('unfolding', 'folding'),
    meaning: 'The bar has taken the command, and has not yet reported the end of the movement.',
    whatToDo: 'Watch the wings, and keep everyone clear.',
  },
  wingsUnknown: {
    titles: [FOLD_WORDS.unknown],
    foundBy: wholeTitles('unknown'),
    meaning:
      'The bar has not reported its wings on this connection, or a movement was cut short. They may stand anywhere.',
    whatToDo:
      'Look at the wings. With the power on, hold <b>Fold</b> or <b>Unfold</b> to bring them to an end.',
  },
  manualFolding: {
    titles: [BY_HAND],
    meaning: 'This bar’s folding type is Manual, and it has not reported its wings unfolded.',
  },
};
