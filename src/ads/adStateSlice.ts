import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const adStateSchema = z.object({
  piecesSinceInterstitial: z.int().nonnegative(),
  lastInterstitialAt: z.number().nullable(),
  /** True from a wheel solve until its one interstitial opportunity is used. */
  hasOpportunity: z.boolean(),
});

export type AdState = z.infer<typeof adStateSchema>;

const initialAdState: AdState = {
  piecesSinceInterstitial: 0,
  lastInterstitialAt: null,
  hasOpportunity: false,
};

export const adStateSlice = createSlice({
  name: 'adState',
  initialState: initialAdState,
  reducers: {
    solveCounted(adState, action: PayloadAction<{ isDaily: boolean }>) {
      adState.piecesSinceInterstitial += 1;
      adState.hasOpportunity = !action.payload.isDaily;
    },
    opportunityUsed(adState) {
      adState.hasOpportunity = false;
    },
    interstitialShown(adState, action: PayloadAction<{ now: number }>) {
      adState.piecesSinceInterstitial = 0;
      adState.lastInterstitialAt = action.payload.now;
    },
  },
});

export const { solveCounted, opportunityUsed, interstitialShown } = adStateSlice.actions;
