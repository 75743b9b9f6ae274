import { createSlice, type PayloadAction, prepareAutoBatched } from '@reduxjs/toolkit';

import type { FoundDevice } from '@/link/barLink';
import {
  type FoldReport,
  type LinkReport,
  NO_LINK,
  NOTHING_CONFIRMED,
  type PowerReport,
  type PresenceReport,
  type SettingsReport,
  UNKNOWN_FOLD,
  UNKNOWN_POWER,
} from '@/link/events';

export type { LinkStatus, PowerReport, PresenceReport } from '@/link/events';

export type Device = Pick<FoundDevice, 'id' | 'name'>;

/** What the bar has told us. None of it is stored, so a restart shows none of it as current. */
type LiveState = {
  /** The bar of the latest session, also after it has ended. */
  barId: string | null;
  device: Device | null;
  link: LinkReport;
  power: PowerReport;
  fold: FoldReport;
  settings: SettingsReport;
  /** By address. */
  modules: Record<number, PresenceReport>;
  /** The addresses that report present, in rising order, whether a module has them or not. */
  heard: number[];
  volts: number | null;
  /** Addresses that were switched off for belonging to no module, until the notice is dismissed. */
  unlisted: number[];
  /** By bar: the addresses that the operator has taken off it or has been told of. They get no notice. */
  knownUnlisted: Record<string, number[]>;
};

const initialState: LiveState = {
  barId: null,
  device: null,
  link: NO_LINK,
  power: UNKNOWN_POWER,
  fold: UNKNOWN_FOLD,
  settings: NOTHING_CONFIRMED,
  modules: {},
  heard: [],
  volts: null,
  unlisted: [],
  knownUnlisted: {},
};

type ModuleNews = { address: number; report: PresenceReport };

function merge(state: LiveState, { payload }: PayloadAction<Partial<LiveState>>) {
  Object.assign(state, payload);
}

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    liveChanged: merge,
    addressesRetired(
      { knownUnlisted },
      { payload }: PayloadAction<{ barId: string; addresses: number[] }>,
    ) {
      knownUnlisted[payload.barId] = [
        ...new Set([...(knownUnlisted[payload.barId] ?? []), ...payload.addresses]),
      ];
    },
    unlistedSwitchedOff(
      { barId, unlisted, knownUnlisted },
      { payload: address }: PayloadAction<number>,
    ) {
      if (barId === null || knownUnlisted[barId]?.includes(address)) return;
      (knownUnlisted[barId] ??= []).push(address);
      unlisted.push(address);
    },
    // The bar sets the pace of these two, so the screen takes them in batches.
    barReported: { prepare: prepareAutoBatched<Partial<LiveState>>(), reducer: merge },
    moduleReported: {
      prepare: prepareAutoBatched<ModuleNews>(),
      reducer(state, { payload }: PayloadAction<ModuleNews>) {
        const { address, report } = payload;
        const present = report.presence === 'present';
        const wasPresent = state.modules[address]?.presence === 'present';
        state.modules[address] = report;
        if (present && !wasPresent) state.heard = [...state.heard, address].sort((a, b) => a - b);
        if (wasPresent && !present) state.heard = state.heard.filter((each) => each !== address);
      },
    },
  },
});

export const { liveChanged, addressesRetired, unlistedSwitchedOff, barReported, moduleReported } =
  liveSlice.actions;
