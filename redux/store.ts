import { configureStore, type Middleware } from '@reduxjs/toolkit';

import { BarDatabase } from '@/db/barDatabase';
import { BarSession } from '@/link/barSession';
import { CatchUpClock } from '@/link/clock';
import { LinkRecorder } from '@/linkCheck/recorder';

import { announceAlerts } from './alertAnnouncer';
import { AlertSounds } from './alertSounds';
import { BackgroundWatch } from './backgroundWatch';
import { BarWriter } from './barWriter';
import { appLeftScreen, appReturned, followRadio } from './connectThunks';
import { restoreStored } from './editThunks';
import { ReportBatches } from './reportBatches';
import { handleSessionEvent } from './sessionEvents';
import {
  type AppDispatch,
  rootReducer,
  type RootState,
  type Services,
  type ThunkTools,
} from './types';

/** Returns a function that runs `task` once the present code has finished, however often it is called. */
function onceAfterwards(task: () => void): () => void {
  let queued = false;
  return () => {
    if (queued) return;
    queued = true;
    // A promise, since timers can be frozen off the screen.
    void Promise.resolve().then(() => {
      queued = false;
      task();
    });
  };
}

export function createAppStore(services: Services) {
  const { radio, storage, sounder, screen } = services;
  const clock = new CatchUpClock(services.clock);
  const link = new LinkRecorder(services.link, clock);
  const dispatch: AppDispatch = (action: Parameters<AppDispatch>[0]) => store.dispatch(action);
  const getState = (): RootState => store.getState();

  const database = new BarDatabase(storage, clock);
  const session = new BarSession(link, clock, (event) => dispatch(handleSessionEvent(event)));
  const sounds = new AlertSounds(sounder, clock, getState);
  const watch = new BackgroundWatch({ ...services, clock, session, dispatch, getState });
  const batches = new ReportBatches(clock, getState);
  const extraArgument: ThunkTools = {
    ...services,
    clock,
    link,
    database,
    session,
    writer: new BarWriter(database, session, (barIds) => dispatch(restoreStored(barIds))),
    watch,
  };

  // These cannot subscribe to the store, which tells its subscribers nothing off the screen.
  const review = onceAfterwards(() => [sounds, watch, batches].forEach((each) => each.review()));
  const reviewAfterActions: Middleware = () => (next) => (action) => {
    review();
    return next(action);
  };

  const store = configureStore({
    reducer: rootReducer,
    // The two checks walk the whole state on every STAT, which makes a development build lag.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(announceAlerts(extraArgument), reviewAfterActions),
    enhancers: (defaults) =>
      defaults({ autoBatch: { type: 'callback', queueNotification: batches.queue } }),
  });

  radio.onChange((status) => dispatch(followRadio(status)));
  screen.onChange((onScreen) => void dispatch(onScreen ? appReturned() : appLeftScreen()));
  // After the frames, so that an ACK that has just come is counted before its deadline is.
  const runDueTimers = onceAfterwards(clock.runDue);
  link.onFrame(runDueTimers);
  sounder.onProgress(runDueTimers);
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
