import { FUNCTION_LABELS } from '@/domain/choices';
import { LINK_MS } from '@/domain/linkTimings';
import type { BarModule } from '@/domain/schemas';
import { duration, listOf } from '@/utils/words';

import type { Entry, Explanation, Fault, Finding } from '../entry';
import type { AskedSetting, FailedCommand } from '../failedCommands';
import type { Situation } from '../situation';
import { OWN_STOP } from './power';

const REFUSED = 'Bar refused a command';
const UNANSWERED = 'Bar did not respond';
const UNSAVED = 'Rows not switched';
const COMMAND_LABELS = { ...FUNCTION_LABELS, powerOn: 'Power on', powerOff: 'Power off' };

export const commandFaultId = (kindOrKey: string): string => `command ${kindOrKey}`;

function causeOf({ refusal, unsaved }: FailedCommand): string {
  if (unsaved) return 'could not save';
  return refusal === null ? 'no answer' : refusal || 'no reason given';
}

function titleOf({ refusal, unsaved }: FailedCommand): string {
  if (unsaved) return UNSAVED;
  return refusal === null ? UNANSWERED : REFUSED;
}

const faultsOf = ({ kind, settings, attempt }: FailedCommand): Fault[] =>
  (kind === 'setting' ? settings.map(({ key }) => key) : [kind]).map((subject) => ({
    id: commandFaultId(subject),
    attempt,
  }));

const modulesOf = ({ config }: Situation, settings: AskedSetting[]) =>
  config?.modules.filter(({ id }) => settings.some(({ moduleId }) => moduleId === id)) ?? [];

function describe(situation: Situation, command: FailedCommand): Finding {
  const { kind, settings } = command;
  const labels = kind === 'setting' ? settings.map(({ label }) => label) : [COMMAND_LABELS[kind]];
  return {
    title: titleOf(command),
    advice: `${listOf(labels, 2)}: ${causeOf(command)}. Try again.`,
    faults: faultsOf(command),
    modules: modulesOf(
      situation,
      settings.filter(({ row }) => row),
    ),
  };
}

const failedOfKind = ({ failedCommands }: Situation, ...kinds: FailedCommand['kind'][]) =>
  failedCommands.filter(({ kind }) => kinds.includes(kind));

/** The failed batches, cut down to the chosen settings. */
const failedSettings = (situation: Situation, chosen: (setting: AskedSetting) => boolean) =>
  situation.failedCommands
    .map((command) => ({ ...command, settings: command.settings.filter(chosen) }))
    .filter(({ settings }) => settings.length > 0);

const sparesMaleRow = ({ row, asked }: AskedSetting) => row?.male === true && asked === 0;

const FAILED_COMMAND: Explanation = {
  meaning: `The bar said no to your change, or did not answer it within
    ${duration(LINK_MS.giveUpAfter)}. The banner names the change, and the bar’s reason if it gave
    one. The control goes back to its last confirmed value. With no answer, the bar may have made
    the change all the same. “${UNSAVED}” means that the phone could not store the change, and so
    did not send it.`,
  alsoShownAs: [UNSAVED],
  whatToDo: 'Look at the bar, then try again. If it keeps refusing, pass its reason to the maker.',
  endsWhen: 'the same change succeeds, or you tap <b>Dismiss</b>.',
  sound: 'the alarm for Power, and for a row of a running bar. Otherwise one short cue.',
};

export const powerOffRefused: Entry = {
  kind: 'commandRejected',
  tone: 'alarm',
  alarm: 'always',
  dismissible: true,
  find: (situation) =>
    failedOfKind(situation, 'powerOff')
      .filter(({ refusal }) => refusal !== null)
      .map((command) => ({
        title: 'Bar refused to switch off',
        advice: `${OWN_STOP}. Power off: ${causeOf(command)}.`,
        faults: faultsOf(command),
      })),
  manual: {
    meaning: 'The bar got Power off and said no. The app keeps sending it.',
    whatToDo: `${OWN_STOP}. Keep everyone clear.`,
    endsWhen: 'the bar confirms that it is off, or you tap <b>Dismiss</b>.',
  },
};

export const powerFailed: Entry = {
  kind: 'commandRejected',
  tone: 'alarm',
  // A driver who has tapped Power on looks at the rows, and must hear that the bar did not start.
  alarm: 'always',
  dismissible: true,
  find: (situation) => [
    ...failedOfKind(situation, 'powerOff')
      .filter(({ refusal }) => refusal === null)
      .map((command) => ({
        ...describe(situation, command),
        advice: `${OWN_STOP}. Power off: ${causeOf(command)}.`,
      })),
    ...failedOfKind(situation, 'powerOn').map((command) => describe(situation, command)),
  ],
  manual: FAILED_COMMAND,
};

export function maleRowTitle(modules: BarModule[]): string {
  const positions = listOf(modules.map(({ position }) => position));
  if (modules.length > 3) return `${modules.length} male rows are not off`;
  return modules.length > 1
    ? `Male rows ${positions} are not off`
    : `Male row ${positions} is not off`;
}

export const maleRowOn: Entry = {
  kind: 'commandRejected',
  tone: 'alarm',
  alarm: 'whileRunning',
  dismissible: true,
  showsTile: true,
  find(situation) {
    const commands = failedSettings(situation, sparesMaleRow);
    const [latest] = commands;
    if (!latest) return false;
    const modules = modulesOf(
      situation,
      commands.flatMap(({ settings }) => settings),
    );
    const rows =
      modules.length > 3 ? `Rows ${listOf(modules.map(({ position }) => position))}. ` : '';
    const cause = latest.refusal === null ? titleOf(latest) : `Bar refused: ${causeOf(latest)}`;
    return {
      title: maleRowTitle(modules),
      advice: `${rows}Stop and tap Apply pattern. ${cause}.`,
      faults: commands.flatMap(faultsOf),
      modules,
    };
  },
  manual: {
    meaning:
      'The planting pattern puts this module over a male row, and the bar has not confirmed it off. Cutting a male row spoils the pollination.',
    whatToDo:
      'Stop before you enter the rows. Tap <b>Apply pattern</b> or <b>Resend</b>, whichever Control shows.',
    endsWhen: 'the bar confirms the module off, or the module is no longer over a male row.',
  },
};

export const rowFailed: Entry = {
  kind: 'commandRejected',
  tone: 'alarm',
  alarm: 'whileRunning',
  dismissible: true,
  showsTile: true,
  find: (situation) =>
    failedSettings(situation, (setting) => setting.row !== null && !sparesMaleRow(setting)).map(
      (command) => describe(situation, command),
    ),
  manual: FAILED_COMMAND,
};

export const commandFailed: Entry = {
  kind: 'commandRejected',
  tone: 'alarm',
  dismissible: true,
  find: (situation) =>
    [...failedOfKind(situation, 'fold', 'unfold'), ...failedSettings(situation, ({ row }) => !row)]
      .sort((a, b) => b.attempt - a.attempt)
      .map((command) => describe(situation, command)),
  manual: FAILED_COMMAND,
};

export const foldTimeout: Entry = {
  kind: 'foldTimeout',
  tone: 'alarm',
  alarm: 'whileRunning',
  dismissible: true,
  find: ({ foldTimedOut }) =>
    foldTimedOut && {
      title: 'Folding not confirmed',
      advice: 'Look at the wings before you drive on.',
    },
  manual: {
    meaning: `The bar did not report the end of a fold or unfold within
      ${duration(LINK_MS.foldReportWithin)}. The app does not know where the wings are.`,
    whatToDo:
      'Look at the wings before you drive. If all is clear, hold <b>Fold</b> or <b>Unfold</b> again.',
    endsWhen: 'the bar reports its wings, or you tap <b>Dismiss</b>.',
  },
};
