import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FailedCommand } from '@/alerts/failedCommands';
import type { AlertEvent } from '@/alerts/history';

export type { AlertEvent };

/** Only what cannot be derived from the rest of the state. Which alerts are open is in notices.ts. */
type AlertsState = {
  /** The history, newest first. */
  events: AlertEvent[];
  failedCommands: FailedCommand[];
  foldTimedOut: boolean;
  /** The faults that make no sound, by id, with the reason. */
  muted: Record<string, 'answered' | 'flickering'>;
  /** Rises by one for each short cue that is due. */
  cueCount: number;
};

const initialState: AlertsState = {
  events: [],
  failedCommands: [],
  foldTimedOut: false,
  muted: {},
  cueCount: 0,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertsChanged(state, { payload }: PayloadAction<Partial<AlertsState>>) {
      Object.assign(state, payload);
    },
    faultsAnswered({ muted }, { payload: faultIds }: PayloadAction<string[]>) {
      for (const id of faultIds) muted[id] = 'answered';
    },
    faultMayFlicker({ muted }, { payload: faultId }: PayloadAction<string>) {
      muted[faultId] ??= 'flickering';
    },
    faultUnmuted({ muted }, { payload: faultId }: PayloadAction<string>) {
      delete muted[faultId];
    },
    cueRequested(state) {
      state.cueCount += 1;
    },
  },
});

export const { alertsChanged, faultsAnswered, faultMayFlicker, faultUnmuted, cueRequested } =
  alertsSlice.actions;
