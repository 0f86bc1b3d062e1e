import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

import { getLocalDate, type LocalDate } from './localDate';

export interface ClockState {
  now: number;
  localDate: LocalDate;
}

export const appStarted = createAction<{ now: number }>('clock/appStarted');
export const appResumed = createAction<{ now: number }>('clock/appResumed');
/** Dispatched every 15 seconds and at local midnight while the app is in the foreground. */
export const clockTicked = createAction<{ now: number }>('clock/clockTicked');

export const isClockAction = isAnyOf(appStarted, appResumed, clockTicked);

export function createClockState(now: number): ClockState {
  return { now, localDate: getLocalDate(now) };
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: createClockState(0),
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isClockAction, (_state, action) => createClockState(action.payload.now));
  },
  selectors: {
    selectNow: (clock) => clock.now,
    selectLocalDate: (clock) => clock.localDate,
  },
});

export const { selectNow, selectLocalDate } = clockSlice.selectors;
