import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type PhoneState = {
  onScreen: boolean;
  /** The phone's leave to go on running off the screen. It is asked for while the bar may run. */
  background: 'released' | 'asking' | 'held' | 'refused';
  /** The bar has been out of touch for so long that the phone no longer stays awake for it. */
  gaveUp: boolean;
  testingAlarm: boolean;
};

const initialState: PhoneState = {
  onScreen: true,
  background: 'released',
  gaveUp: false,
  testingAlarm: false,
};

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    phoneChanged(state, { payload }: PayloadAction<Partial<PhoneState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    /** The bar may be running, and the phone does not let the app watch it. */
    selectUnwatched: ({ onScreen, background }) => !onScreen && background === 'refused',
  },
});

export const { phoneChanged } = phoneSlice.actions;
export const { selectUnwatched } = phoneSlice.selectors;
