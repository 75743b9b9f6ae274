import { createSlice, type PayloadAction, prepareAutoBatched } from '@reduxjs/toolkit';

import type { FoundDevice, LinkFailure } from '@/link/barLink';
import type { RadioStatus } from '@/link/radio';

export type { SystemSetting } from '@/link/radio';

type Scan = {
  phase: 'idle' | 'running' | 'ended';
  /** It lists every device in reach, not only the likely bars. */
  all: boolean;
  /** On the monotonic clock. */
  endsAt: number | null;
  /** In the order found, so that no row moves under a thumb. */
  devices: FoundDevice[];
  failure: LinkFailure | null;
};

const NO_SCAN: Scan = { phase: 'idle', all: false, endsAt: null, devices: [], failure: null };

const initialState = {
  /** Null until the app first needs the radio: asking raises the system's prompt. */
  status: null as RadioStatus | null,
  scan: NO_SCAN,
};

export const radioSlice = createSlice({
  name: 'radio',
  initialState,
  reducers: {
    radioChanged(state, { payload }: PayloadAction<RadioStatus>) {
      state.status = payload;
    },
    scanStarted(state, { payload }: PayloadAction<Pick<Scan, 'endsAt' | 'all'>>) {
      state.scan = { ...NO_SCAN, phase: 'running', ...payload };
    },
    // Dozens of devices can each report several times a second, so the screen takes them in batches.
    deviceFound: {
      prepare: prepareAutoBatched<FoundDevice>(),
      reducer({ scan }, { payload }: PayloadAction<FoundDevice>) {
        const known = scan.devices.find(({ id }) => id === payload.id);
        if (known) Object.assign(known, payload);
        else scan.devices.push(payload);
      },
    },
    scanEnded({ scan }, { payload: failure }: PayloadAction<LinkFailure | null>) {
      Object.assign(scan, { phase: 'ended', endsAt: null, failure });
    },
    scanCleared(state) {
      state.scan = NO_SCAN;
    },
  },
});

export const { radioChanged, scanStarted, deviceFound, scanEnded, scanCleared } =
  radioSlice.actions;
