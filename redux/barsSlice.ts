import { createSlice, type PayloadAction, prepareAutoBatched } from '@reduxjs/toolkit';

import type { DamagedBar } from '@/db/barRecords';
import type { BarConfig } from '@/domain/schemas';

export type { DamagedBar };

export const damagedBarName = ({ name }: DamagedBar): string => name ?? 'Unnamed bar';

type BarsState = {
  phase: 'loading' | 'ready' | 'unreadable';
  /** Runs ahead of storage by the edits that are being saved. */
  configs: Record<string, BarConfig>;
  damaged: DamagedBar[];
  /** A write has failed, and none has succeeded since. */
  storageFailing: boolean;
};

const initialState: BarsState = {
  phase: 'loading',
  configs: {},
  damaged: [],
  storageFailing: false,
};

function replaceConfig(state: BarsState, { payload }: PayloadAction<BarConfig>) {
  state.configs[payload.bar.id] = payload;
}

export const barsSlice = createSlice({
  name: 'bars',
  initialState,
  reducers: {
    barsLoaded(_state, { payload }: PayloadAction<(BarConfig | DamagedBar)[]>) {
      const loaded: BarsState = { ...initialState, phase: 'ready', configs: {}, damaged: [] };
      for (const entry of payload) {
        if ('bar' in entry) loaded.configs[entry.bar.id] = entry;
        else loaded.damaged.push(entry);
      }
      return loaded;
    },
    barsUnreadable(state) {
      state.phase = 'unreadable';
    },
    writeEnded(state, { payload: succeeded }: PayloadAction<boolean>) {
      state.storageFailing = !succeeded;
    },
    barChanged: replaceConfig,
    // ACKs come in bursts, so the screen takes their flags in batches.
    flagsChanged: { prepare: prepareAutoBatched<BarConfig>(), reducer: replaceConfig },
    barsAdded(state, { payload }: PayloadAction<{ configs: BarConfig[]; replacing: string[] }>) {
      for (const config of payload.configs) state.configs[config.bar.id] = config;
      state.damaged = state.damaged.filter(({ id }) => !payload.replacing.includes(id));
    },
    barRemoved(state, { payload: barId }: PayloadAction<string>) {
      delete state.configs[barId];
      state.damaged = state.damaged.filter(({ id }) => id !== barId);
    },
  },
});

export const {
  barsLoaded,
  barsUnreadable,
  writeEnded,
  barChanged,
  flagsChanged,
  barsAdded,
  barRemoved,
} = barsSlice.actions;
