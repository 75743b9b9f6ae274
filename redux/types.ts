import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { BarDatabase } from '@/db/barDatabase';
import type { KeyValueStore } from '@/db/keyValueStore';
import type { BarLink } from '@/link/barLink';
import type { BarSession } from '@/link/barSession';
import type { Clock } from '@/link/clock';
import type { Radio } from '@/link/radio';
import type { LinkRecorder } from '@/linkCheck/recorder';
import type { PhoneServices } from '@/phone/services';
import type { ShowToast } from '@/utils/toastQueue';

import { alertsSlice } from './alertsSlice';
import type { BackgroundWatch } from './backgroundWatch';
import { barsSlice } from './barsSlice';
import type { BarWriter } from './barWriter';
import { importSlice } from './importSlice';
import { liveSlice } from './liveSlice';
import { phoneSlice } from './phoneSlice';
import { radioSlice } from './radioSlice';
import { setupSlice } from './setupSlice';

export const rootReducer = combineSlices(
  barsSlice,
  liveSlice,
  alertsSlice,
  radioSlice,
  setupSlice,
  importSlice,
  phoneSlice,
);

/** The outside world, as the store is handed it. */
export type Services = PhoneServices & {
  link: BarLink;
  radio: Radio;
  storage: KeyValueStore;
  clock: Clock;
  feedback: { toast: ShowToast };
};

export type ThunkTools = Services & {
  link: LinkRecorder;
  database: BarDatabase;
  session: BarSession;
  writer: BarWriter;
  watch: BackgroundWatch;
};

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkTools, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
