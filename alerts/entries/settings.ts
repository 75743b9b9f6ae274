import { BAR_FUNCTIONS, FORK_FIELDS, PROFILE_FIELDS, TIMING_FIELDS } from '@/domain/choices';
import type { BarConfig } from '@/domain/schemas';
import { type Setting, settingLabel, settingsOf } from '@/domain/settings';
import type { FailedSetting } from '@/link/events';
import { listOf } from '@/utils/words';

import type { Entry } from '../entry';
import { isMaleRowOff, moduleOf } from '../failedCommands';
import { maleRowOn, maleRowTitle } from './commands';

const SETTING_KINDS: [label: string, names: readonly Setting['name'][]][] = [
  ['mode', ['mode']],
  ['responsiveness', PROFILE_FIELDS],
  ['operating times', TIMING_FIELDS],
  ['control modules', BAR_FUNCTIONS],
  ['rows', ['enabled']],
  ['cylinder heights', ['initialHeight']],
  ['fork heights', FORK_FIELDS],
];

export const SYNC_FAULT_PREFIX = 'unset ';

const labelsOf = (config: BarConfig, settings: Setting[]) =>
  listOf(
    settings.map((setting) => settingLabel(config, setting)),
    4,
  );

/** Names the kinds of which the bar answered none, and then the other settings that it lacks. */
function whatIsLacking(config: BarConfig, failed: FailedSetting[]): string {
  const unanswered = failed.filter(({ failure }) => failure?.type !== 'refused');
  const wanted = [...settingsOf(config).values()];
  const ignored = SETTING_KINDS.filter(
    ([, names]) =>
      unanswered.some(({ name, failure }) => failure && names.includes(name)) &&
      wanted.every(
        ({ name, key }) => !names.includes(name) || unanswered.some((each) => each.key === key),
      ),
  );
  const others = failed.filter(({ name }) => !ignored.some(([, names]) => names.includes(name)));
  return [
    ignored.length > 0 && `Never answered: ${listOf(ignored.map(([label]) => label))}`,
    others.length > 0 && `Not set: ${labelsOf(config, others)}`,
  ]
    .filter(Boolean)
    .join('. ');
}

const reasonsOf = (failed: FailedSetting[]) => [
  ...new Set(
    failed.flatMap(({ failure }) => (failure?.type === 'refused' && failure.reason) || []),
  ),
];

export const syncing: Entry = {
  tone: 'pending',
  find: ({ settings }) =>
    settings.syncing && { title: 'Syncing…', advice: 'Sending this phone’s settings to the bar' },
  manual: {
    meaning:
      'The app is giving the bar this phone’s settings, as it does on every connection. The controls wait, but you can still switch off.',
    endsWhen: 'every setting is confirmed or has failed.',
  },
};

export const syncIncomplete: Entry = {
  kind: 'commandRejected',
  tone: 'pending',
  find({ config, settings: { syncing, failed } }) {
    if (!config || syncing || failed.length === 0) return false;
    const reasons = reasonsOf(failed);
    return {
      title: 'Sync incomplete',
      advice: whatIsLacking(config, failed),
      ...(reasons.length > 0 && { detail: `The bar said: ${listOf(reasons, 3)}.` }),
      faults: failed.map(({ key }) => ({ id: SYNC_FAULT_PREFIX + key })),
    };
  },
  manual: {
    meaning: `The bar did not confirm some settings, so it may hold old values. The banner names
      them after “Not set”. After “Never answered” it names each kind of setting that the bar
      ignored altogether: its controller may not know that kind.`,
    whatToDo: 'Tap <b>Resend</b>. You can still switch on, but the app asks you first.',
    endsWhen: 'the bar has confirmed them all.',
  },
};

/** As `maleRowOn`, for a row that a sync could not switch off. */
export const maleRowNotSet: Entry = {
  kind: 'commandRejected',
  tone: 'alarm',
  alarm: 'whileRunning',
  noToast: true,
  showsTile: true,
  find({ config, settings: { syncing, failed } }) {
    if (!config || syncing) return false;
    const rows = failed.filter((setting) => isMaleRowOff(config, setting));
    const modules = config.modules.filter((module) =>
      rows.some((row) => moduleOf(config, row) === module),
    );
    return (
      modules.length > 0 && {
        title: maleRowTitle(modules),
        advice: `Sync incomplete. Tap Resend to switch off ${listOf(modules.map(({ position }) => position))}.`,
        faults: modules.map(({ id }) => ({ id: `${SYNC_FAULT_PREFIX}male row ${id}` })),
        modules,
      }
    );
  },
  manual: maleRowOn.manual,
};

export const notConfirmed: Entry = {
  tone: 'pending',
  find: ({ config, settings: { inDoubt } }) =>
    config !== undefined &&
    inDoubt.length > 0 && {
      title: 'Not confirmed',
      advice: `May differ on the bar: ${labelsOf(config, inDoubt)}`,
    },
  manual: {
    meaning: 'A change got no answer, so the bar may hold another value than the screen shows.',
    whatToDo: 'Tap <b>Resend</b> to give the bar the value on the screen.',
    endsWhen: 'the bar confirms that value.',
  },
};
