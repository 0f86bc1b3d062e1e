import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { RootState } from '../state/store';

const actOpeningSchema = z.object({ act: z.int(), opensAt: z.number() });
export type ActOpening = z.infer<typeof actOpeningSchema>;

/** The last schedule that the server returned, cached for offline use. */
export const actScheduleSchema = z.object({ openings: z.array(actOpeningSchema) });
export type ActSchedule = z.infer<typeof actScheduleSchema>;

const initialState: ActSchedule = { openings: [] };

export const actScheduleSlice = createSlice({
  name: 'actSchedule',
  initialState,
  reducers: {
    actScheduleReceived(state, action: PayloadAction<ActOpening[]>) {
      state.openings = action.payload;
    },
  },
});

export const { actScheduleReceived } = actScheduleSlice.actions;

/** Returns when `act` opens, in epoch milliseconds, or undefined if no date is known. */
export function selectActOpensAt(state: RootState, act: number): number | undefined {
  return state.actSchedule.openings.find((opening) => opening.act === act)?.opensAt;
}
