// Which alerts are open. They are derived from the state, so that none can outlive its cause.
import { createSelector, createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { type CalmFacts, calmMark, calmWords } from '@/alerts/calmStatus';
import { isAlert, type Notice, noticesOf } from '@/alerts/catalogue';
import { commandFaultId } from '@/alerts/entries/commands';
import { missingFaultId } from '@/alerts/entry';
import type { Situation } from '@/alerts/situation';
import { moduleSettingKey, settingsOf } from '@/domain/settings';

import { selectUnwatched } from './phoneSlice';
import { selectLinkedBarId, selectLinkedConfig } from './selectors';
import type { RootState } from './types';

/** Its result keeps its identity while the parts are the same, as they are after most STATs. */
const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
  argsMemoize: lruMemoize,
});

/** The modules that raise an alert. One that the driver disables stays until the bar confirms it. */
export const selectMissingModules = createStableSelector(
  [
    (state: RootState) => selectLinkedConfig(state)?.modules,
    ({ live }: RootState) => live.modules,
    ({ live }: RootState) => live.settings.confirmed,
    ({ alerts }: RootState) => alerts.events,
  ],
  (modules = [], reports, confirmed, events) =>
    modules.filter((module) => {
      if (reports[module.address]?.presence !== 'missing') return false;
      if (module.enabled) return true;
      return (
        confirmed[moduleSettingKey('enabled', module.address)] !== 0 &&
        events.some(({ faultIds }) => faultIds.includes(missingFaultId(module)))
      );
    }),
);

const selectNeverHeard = createStableSelector(
  [selectMissingModules, ({ live }: RootState) => live.modules],
  (missing, reports) =>
    missing.filter(({ address }) => {
      const report = reports[address];
      return report?.presence === 'missing' && report.seenAt === null;
    }),
);

export const selectSituation = lruMemoize(
  (state: RootState): Situation => ({
    config: selectLinkedConfig(state),
    link: state.live.link,
    power: state.live.power,
    settings: state.live.settings,
    missing: selectMissingModules(state),
    neverHeard: selectNeverHeard(state),
    heard: state.live.heard,
    unlisted: state.live.unlisted,
    failedCommands: state.alerts.failedCommands,
    foldTimedOut: state.alerts.foldTimedOut,
    storageFailing: state.bars.storageFailing,
    unwatched: selectUnwatched(state),
  }),
  { resultEqualityCheck: shallowEqual },
);

/** Everything that needs the driver's attention, the most urgent first. */
export const selectNotices = createStableSelector([selectSituation], noticesOf);

export const selectOpenAlerts = createSelector([selectNotices], (notices) =>
  notices.filter(isAlert),
);

/** Whether the driver has answered this fault with a change that is still on its way to the bar. */
function isBeingMended({ config, missing, failedCommands }: Situation, faultId: string): boolean {
  return (
    missing.some((module) => !module.enabled && missingFaultId(module) === faultId) ||
    failedCommands
      .flatMap(({ settings }) => settings)
      .some(
        ({ key, asked, kept }) =>
          commandFaultId(key) === faultId &&
          asked !== kept &&
          asked === (config && settingsOf(config).get(key)?.value),
      )
  );
}

export const selectAlarmSounding = (state: RootState): boolean =>
  selectOpenAlerts(state).some(
    ({ sound, faults }) =>
      sound === 'alarm' &&
      faults.some(
        ({ id }) => !state.alerts.muted[id] && !isBeingMended(selectSituation(state), id),
      ),
  );

/** One short cue is due each time that this rises. */
export const selectCueCount = ({ alerts }: RootState): number => alerts.cueCount;

function selectCalmFacts(state: RootState): CalmFacts {
  const { power, fold, settings, heard } = state.live;
  const { bar, modules = [] } = selectLinkedConfig(state) ?? {};
  const count = (test: (address: number) => boolean) =>
    modules.filter(({ address }) => test(address)).length;
  const switchOf = (address: number) => settings.confirmed[moduleSettingKey('enabled', address)];
  return {
    power,
    foldingType: bar?.foldingType ?? 'none',
    foldState: fold.state,
    modules: {
      listed: modules.length,
      enabled: count((address) => switchOf(address) === 1),
      pending: count((address) => switchOf(address) === undefined),
      reporting: count((address) => heard.includes(address)),
    },
  };
}

export type Status = { tone: Notice['tone'] | 'calm'; title: string; advice: string };

/** What the status row says. It builds a new object each time: compare it shallowly. */
export function selectStatus(state: RootState): Status {
  const [notice] = selectNotices(state);
  if (!notice) return { tone: 'calm', ...calmWords(selectCalmFacts(state)) };
  return { tone: notice.tone, title: notice.title, advice: notice.advice };
}

export const selectStatusLook = (state: RootState) =>
  selectNotices(state)[0]?.tone ?? calmMark(selectCalmFacts(state));

/** A bar is linked, or the phone itself is in trouble. */
export const selectHasStatus = (state: RootState): boolean =>
  selectLinkedBarId(state) !== null || state.bars.storageFailing;
