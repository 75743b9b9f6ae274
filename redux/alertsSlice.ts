import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const ALERTS_KEPT = 50;

export type AlertEvent = {
  id: number;
  barId: string;
  kind: 'linkLost' | 'moduleMissing' | 'commandRejected' | 'foldTimeout';
  /** What it is about. A subject has one open alert at most. */
  subject: string;
  moduleId: string | null;
  title: string;
  advice: string;
  /** Wall time. */
  at: number;
  cleared: boolean;
};

const initialState = { lastId: 0, /** Newest first. */ events: [] as AlertEvent[] };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    /** A `repeat` takes the place of the subject's latest alert, so that it cannot fill the history. */
    alertRaised(
      state,
      { payload }: PayloadAction<Omit<AlertEvent, 'id' | 'cleared'> & { repeat: boolean }>,
    ) {
      const { repeat, ...alert } = payload;
      const { events } = state;
      const latest = events.find(({ subject }) => subject === alert.subject);
      if (latest) latest.cleared = true;
      if (latest && repeat) events.splice(events.indexOf(latest), 1);
      state.lastId += 1;
      events.unshift({ ...alert, id: state.lastId, cleared: false });
      // An open alert is never the one to go.
      if (events.length > ALERTS_KEPT)
        events.splice(events.map(({ cleared }) => cleared).lastIndexOf(true), 1);
    },
    alertCleared(state, { payload: id }: PayloadAction<number>) {
      const alert = state.events.find((event) => event.id === id);
      if (alert) alert.cleared = true;
    },
  },
});

export const { alertRaised, alertCleared } = alertsSlice.actions;
