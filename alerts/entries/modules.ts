import { LINK_MS } from '@/domain/linkTimings';
import type { BarModule } from '@/domain/schemas';
import { duration, listOf } from '@/utils/words';

import { UNKNOWN_WORDS } from '../connectFailures';
import { type Entry, type Finding, missingFaultId, type Words } from '../entry';
import type { Situation } from '../situation';
import { ALERT_MS } from '../timings';

function strangeAddresses({ config, heard }: Situation): number[] {
  const listed = new Set(config?.modules.map(({ address }) => address));
  return heard.filter((address) => !listed.has(address));
}

/** The likeliest reason that a missing module does not report. `strange` counts the strange addresses. */
function diagnose(situation: Situation, strange: number, module: BarModule) {
  const nothingHeard = situation.heard.length === 0;
  if (nothingHeard && situation.link.unreadable) return 'unreadable';
  if (strange > 0 && strange === situation.heard.length) return 'address';
  if (!situation.neverHeard.includes(module)) return 'cable';
  if (nothingHeard) return 'noReports';
  return strange > 0 ? 'address' : 'cable';
}

function missingFor(
  situation: Situation,
  diagnosis: ReturnType<typeof diagnose>,
  words: (modules: BarModule[]) => Words,
): Finding | false {
  if (situation.missing.length === 0) return false;
  const strange = strangeAddresses(situation).length;
  const modules = situation.missing.filter(
    (module) => diagnose(situation, strange, module) === diagnosis,
  );
  const faults = modules.map((module) => ({ id: missingFaultId(module) }));
  return modules.length > 0 && { ...words(modules), modules, faults };
}

const positionsOf = (modules: BarModule[]) => listOf(modules.map(({ position }) => position));

function missingTitle(modules: BarModule[]): string {
  if (modules.length > 3) return `${modules.length} modules are missing`;
  return modules.length > 1
    ? `Modules ${positionsOf(modules)} are missing`
    : `Module ${positionsOf(modules)} is missing`;
}

export const moduleMissing: Entry = {
  kind: 'moduleMissing',
  tone: 'alarm',
  alarm: 'whileRunning',
  showsTile: true,
  find: (situation) =>
    missingFor(situation, 'cable', (modules) => ({
      title: missingTitle(modules),
      advice:
        modules.length > 1
          ? `Stop and check the cables of ${positionsOf(modules)}`
          : 'Stop and check its cable, or disable it',
    })),
  manual: {
    meaning: `An enabled module has been silent for ${duration(LINK_MS.moduleMissingAfter)}, or the
      bar reports it gone. The number is its position. A module that goes again within
      ${duration(ALERT_MS.flicker)} of its return sounds anew only if it stays away for
      ${duration(ALERT_MS.flickerBecomesFault)}, and you have not silenced it.`,
    whatToDo: `Stop, make the machine safe and check that module and its cable. On Control, tap the
      banner to see its tile. To work on without the module, disable it there.`,
    endsWhen: 'the module reports again, or the bar confirms it disabled.',
  },
};

export const unknownWords: Entry = {
  kind: 'moduleMissing',
  tone: 'alarm',
  alarm: 'whileRunning',
  growsFrom: ['barSilent'],
  find(situation) {
    const words = { title: UNKNOWN_WORDS, advice: 'Open Link check, and share its report.' };
    const { status, silent, unreadable } = situation.link;
    return (
      missingFor(situation, 'unreadable', () => words) ||
      (status === 'connected' && silent && unreadable && words)
    );
  },
  manual: {
    meaning:
      'The bar sends lines, but the app cannot read them. The cables are not at fault: the controller speaks another protocol, or its radio is set to another speed.',
    whatToDo:
      'Open <b>Link check</b> in the menu, and use <b>Share report</b> to send it to the bar’s maker or your dealer.',
    endsWhen: 'the bar sends reports that the app can read.',
  },
};

export const noModuleReported: Entry = {
  kind: 'moduleMissing',
  tone: 'alarm',
  alarm: 'whileRunning',
  find: (situation) =>
    missingFor(situation, 'noReports', () => ({
      title: 'No module has reported yet',
      advice: 'The controller answers, but tells of no module. Open Link check.',
    })),
  manual: {
    meaning:
      'The controller answers, but it has reported no module as present since you connected. The app cannot watch the rows.',
    whatToDo:
      'See that the modules have power. If they have, open <b>Link check</b> in the menu and share its report with the bar’s maker.',
    endsWhen: 'a module reports.',
  },
};

export const otherAddresses: Entry = {
  kind: 'moduleMissing',
  tone: 'alarm',
  alarm: 'whileRunning',
  find: (situation) =>
    missingFor(situation, 'address', (modules) => ({
      title: 'The bar reports other addresses',
      advice: `${missingTitle(modules)}. Heard instead: ${listOf(strangeAddresses(situation), 4)}. Tap Use the modules found in Advanced settings.`,
    })),
  manual: {
    meaning:
      'Modules in your list have not reported, while the bar reports hardware addresses that are not in it. The list is probably wrong, and the cables fine.',
    whatToDo:
      'Switch off. In <b>Advanced settings</b>, tap <b>Use the modules found</b>, or correct each address under <b>Modules</b>.',
    endsWhen: 'every enabled module reports.',
  },
};

export const unlistedSwitchedOff: Entry = {
  tone: 'pending',
  dismissible: true,
  find: ({ unlisted, config }) =>
    config !== undefined &&
    unlisted.length > 0 && {
      title: 'Unlisted module switched off',
      advice: `No module of this bar has address ${listOf(unlisted)}`,
    },
  manual: {
    meaning:
      'The bar has a module at an address that is not in your list. The app disabled it, so that it does not work unseen.',
    whatToDo: 'If you need it, add it with that address under <b>Modules</b> in Advanced settings.',
    endsWhen: 'a module has that address, or you tap <b>Dismiss</b>.',
  },
};
