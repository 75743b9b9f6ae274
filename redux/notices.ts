// What the status row says, derived from the live state and the open alerts.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { FoldState } from '@/domain/choices';
import type { BarModule } from '@/domain/schemas';
import { moduleSettingKey, type Setting, settingLabel } from '@/domain/settings';
import { countOf, listOf } from '@/utils/words';

import { selectLinkedConfig } from './selectors';
import type { RootState } from './types';

export type Notice = {
  tone: 'calm' | 'pending' | 'alarm';
  title: string;
  advice: string;
  dismissible?: boolean;
  /** Calm, but not all is known. */
  unsure?: boolean;
};

const FOLD_LABELS: Record<FoldState, string> = {
  folded: 'Folded',
  unfolding: 'Unfolding…',
  unfolded: 'Unfolded',
  folding: 'Folding…',
  unknown: 'Wings unknown',
};

export const selectOpenAlerts = createSelector(
  [(state: RootState) => state.alerts.events],
  (events) => events.filter(({ cleared }) => !cleared),
);

/** The enabled ones. The list keeps its identity while heights change. */
export const selectMissingModules = createSelector(
  [
    (state: RootState) => selectLinkedConfig(state)?.modules,
    (state: RootState) => state.live.modules,
  ],
  (modules = [], reports) =>
    modules.filter(({ enabled, address }) => enabled && reports[address]?.presence === 'missing'),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function missingNotice(modules: BarModule[]): Notice {
  const positions = listOf(modules.map(({ position }) => position));
  if (modules.length === 1) {
    return {
      tone: 'alarm',
      title: `Module ${positions} is missing`,
      advice: 'Stop and check its cable, or disable it',
    };
  }
  return {
    tone: 'alarm',
    title:
      modules.length > 3
        ? `${modules.length} modules are missing`
        : `Modules ${positions} are missing`,
    advice: `Stop and check the cables of ${positions}`,
  };
}

function labelsOf(state: RootState, settings: Setting[]): string {
  const config = selectLinkedConfig(state);
  return config
    ? listOf(
        settings.map((setting) => settingLabel(config, setting)),
        4,
      )
    : '';
}

const caution = (title: string, advice: string, dismissible = false): Notice => ({
  tone: 'pending',
  title,
  advice,
  dismissible,
});

/** Everything that needs the operator's attention, the most urgent first. */
export const selectNotices = createSelector(
  [
    selectOpenAlerts,
    selectMissingModules,
    ({ live }: RootState) => live.link.status,
    ({ live }: RootState) => live.power,
    ({ live }: RootState) => live.settings.syncing,
    (state: RootState) => labelsOf(state, state.live.settings.failed),
    (state: RootState) => labelsOf(state, state.live.settings.inDoubt),
    ({ live }: RootState) => listOf(live.unlisted),
  ],
  (alerts, missing, status, power, syncing, failed, doubtful, unlisted): Notice[] => {
    const newestMissing = alerts.find(({ moduleId }) => moduleId);
    const alarms = (...subjects: (string | undefined)[]) =>
      alerts
        .filter(({ subject }) => subjects.includes(subject))
        .map(({ moduleId, subject, title, advice }): Notice =>
          moduleId
            ? missingNotice(missing)
            : { tone: 'alarm', title, advice, dismissible: subject !== 'link' },
        );
    const notices: (Notice | false)[] = [
      ...alarms('link'),
      power.inDoubt && {
        tone: 'alarm',
        title: 'The bar may be running',
        advice: 'Use the machine’s own stop',
      },
      ...alarms('command', 'fold', newestMissing?.subject),
      status === 'reconnecting' &&
        caution('Link dropped', 'The bar switches off when the link is back'),
      status === 'checking' &&
        caution('Checking the link…', 'Controls return when the bar answers'),
      syncing && caution('Syncing…', 'Sending this phone’s settings to the bar'),
      failed !== '' && caution('Sync incomplete', `Not set: ${failed}`),
      doubtful !== '' && caution('Not confirmed', `May differ on the bar: ${doubtful}`),
      power.wasOn &&
        power.confirmed === 'off' &&
        caution('Switched off after reconnecting', 'Check the bar, then switch it on again', true),
      unlisted !== '' &&
        caution(
          'Unlisted module switched off',
          `No module of this bar has address ${unlisted}`,
          true,
        ),
    ];
    return notices.filter((notice) => notice !== false);
  },
);

function calmStatus(state: RootState): Notice {
  const { power, fold, settings, modules: reports } = state.live;
  const { bar, modules = [] } = selectLinkedConfig(state) ?? {};
  const enabled = modules.filter(
    ({ address }) => settings.confirmed[moduleSettingKey('enabled', address)] === 1,
  );
  const reporting = modules.filter(
    ({ address }) => reports[address]?.presence === 'present',
  ).length;
  const powerLabel = power.requested
    ? `Switching ${power.requested}…`
    : { on: 'Running', off: 'Switched off', unknown: 'Power unknown' }[power.confirmed];
  return {
    tone: 'calm',
    ...(bar?.foldingType !== 'none' && fold.state === 'unknown' && { unsure: true }),
    title: bar?.foldingType === 'none' ? powerLabel : `${powerLabel} · ${FOLD_LABELS[fold.state]}`,
    advice:
      bar?.foldingType === 'manual' && fold.state !== 'unfolded'
        ? 'Manual folding: move the wings by hand'
        : `${enabled.length} of ${countOf(modules.length, 'module')} enabled, ${reporting === modules.length ? 'all' : reporting} reporting`,
  };
}

/** Builds a new object each time: compare it shallowly. */
export const selectStatus = (state: RootState): Notice =>
  selectNotices(state)[0] ?? calmStatus(state);
