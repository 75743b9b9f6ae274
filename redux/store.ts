import { configureStore } from '@reduxjs/toolkit';

import { BarDatabase } from '@/db/barDatabase';
import { BarSession } from '@/link/barSession';
import { Timer } from '@/link/clock';

import { AlertSounds } from './alertSounds';
import { BarWriter } from './barWriter';
import { followRadio } from './connectThunks';
import { restoreStored } from './editThunks';
import { handleSessionEvent } from './sessionEvents';
import { type AppThunk, rootReducer, type Services, type ThunkTools } from './types';

/** What the bar reports is drawn in batches. Gestures and alerts are drawn at once. */
const REPORTS_DRAWN_EVERY_MS = 100;

export function createAppStore(services: Services) {
  const { link, radio, storage, clock } = services;
  const run = (thunk: AppThunk): void => store.dispatch(thunk);
  const database = new BarDatabase(storage);
  const session = new BarSession(link, clock, (event) => run(handleSessionEvent(event)));
  const extraArgument: ThunkTools = {
    ...services,
    database,
    session,
    writer: new BarWriter(database, session, (barIds) => run(restoreStored(barIds))),
    sounds: new AlertSounds(services.sounder, clock),
    missingModules: { gathering: new Timer(clock), lastAlertAt: new Map() },
  };
  const store = configureStore({
    reducer: rootReducer,
    // The two checks walk the whole state on every STAT, which makes a development build lag.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    enhancers: (defaults) =>
      defaults({ autoBatch: { type: 'timer', timeout: REPORTS_DRAWN_EVERY_MS } }),
  });
  radio.onChange((status) => run(followRadio(status)));
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
