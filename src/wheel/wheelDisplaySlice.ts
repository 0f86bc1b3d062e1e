import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { TZOLKIN_LENGTH } from '../calendar/tzolkin';
import { pieceSolved } from '../puzzle-session/actions';

const dayIndexesSchema = z.array(z.int().min(0).lt(TZOLKIN_LENGTH));

export const wheelDisplaySchema = z.object({
  /** Solved days whose gilding animation each screen has yet to play. */
  pendingDayIndexes: z.object({ wheel: dayIndexesSchema, trecena: dayIndexesSchema }),
  /** The latest act whose opening the player has acknowledged. */
  announcedAct: z.int().min(1).max(4),
});

export type WheelDisplay = z.infer<typeof wheelDisplaySchema>;
export type GildingScreen = keyof WheelDisplay['pendingDayIndexes'];

const initialState: WheelDisplay = {
  pendingDayIndexes: { wheel: [], trecena: [] },
  announcedAct: 1,
};

export const wheelDisplaySlice = createSlice({
  name: 'wheelDisplay',
  initialState,
  reducers: {
    gildingShown(
      state,
      action: PayloadAction<{ screen: GildingScreen; dayIndexes: readonly number[] }>,
    ) {
      const { screen, dayIndexes } = action.payload;
      const { pendingDayIndexes } = state;
      const isStillPending = (dayIndex: number): boolean => !dayIndexes.includes(dayIndex);
      // A day that is gold on the Wheel must not turn back to stone when its Trecena opens.
      pendingDayIndexes.trecena = pendingDayIndexes.trecena.filter(isStillPending);
      if (screen === 'wheel') {
        pendingDayIndexes.wheel = pendingDayIndexes.wheel.filter(isStillPending);
      }
    },
    actAnnounced(state, action: PayloadAction<number>) {
      state.announcedAct = Math.max(state.announcedAct, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(pieceSolved, (state, { payload: { source } }) => {
      if (source.kind !== 'wheel') return;
      for (const dayIndexes of Object.values(state.pendingDayIndexes)) {
        if (!dayIndexes.includes(source.dayIndex)) dayIndexes.push(source.dayIndex);
      }
    });
  },
  selectors: {
    selectPendingDayIndexes: (state, screen: GildingScreen) => state.pendingDayIndexes[screen],
    selectAnnouncedAct: (state) => state.announcedAct,
  },
});

export const { gildingShown, actAnnounced } = wheelDisplaySlice.actions;
export const { selectPendingDayIndexes, selectAnnouncedAct } = wheelDisplaySlice.selectors;
