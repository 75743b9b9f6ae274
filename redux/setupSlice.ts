// Which bar Advanced settings works on.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BarConfig } from '@/domain/schemas';

type SetupState = { barId: string | null };

const initialState: SetupState = { barId: null };

export const setupSlice = createSlice({
  name: 'setup',
  initialState,
  reducers: {
    /** The user has added, opened or picked this bar. */
    barChosen(state, { payload }: PayloadAction<string>) {
      state.barId = payload;
    },
  },
});

export const { barChosen } = setupSlice.actions;

type State = { setup: SetupState; bars: { configs: Record<string, BarConfig> } };

const touchedAt = ({ bar }: BarConfig) => Date.parse(bar.lastUsedAt ?? bar.createdAt);

/** The chosen bar. After a launch, that is the one which was used or added last. */
export const selectBarToSetUp = createSelector(
  [(state: State) => state.bars.configs, (state: State) => state.setup.barId],
  (configsById, chosenId): BarConfig | undefined => {
    const configs = Object.values(configsById);
    return (
      configs.find(({ bar }) => bar.id === chosenId) ??
      configs.sort((a, b) => touchedAt(a) - touchedAt(b)).at(-1)
    );
  },
);
