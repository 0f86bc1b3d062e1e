import { z } from 'zod';

import { accountSchema, accountSlice } from '../account/accountSlice';
import { adStateSchema, adStateSlice } from '../ads/adStateSlice';
import { backupStatusSchema, backupStatusSlice } from '../backup/backupStatusSlice';
import { dailyRecordsSchema, dailyRecordsSlice } from '../daily/dailyRecordsSlice';
import { seenSolutionsSchema, seenSolutionsSlice } from '../progress/seenSolutionsSlice';
import { solvedPiecesSchema, solvedPiecesSlice } from '../progress/solvedPiecesSlice';
import { sessionsSchema, sessionsSlice } from '../puzzle-session/sessionsSlice';
import { actScheduleSchema, actScheduleSlice } from '../schedule/actScheduleSlice';
import { settingsSchema, settingsSlice } from '../settings/settingsSlice';
import { entitlementSchema, entitlementSlice } from '../shop/entitlementSlice';
import { walletSchema, walletSlice } from '../wallet/walletSlice';
import { wheelDisplaySchema, wheelDisplaySlice } from '../wheel/wheelDisplaySlice';

/** The version of the stored records and of backups. See docs/data.md before changing it. */
export const SCHEMA_VERSION = 1;

export const savedReducers = {
  solvedPieces: solvedPiecesSlice.reducer,
  dailyRecords: dailyRecordsSlice.reducer,
  sessions: sessionsSlice.reducer,
  seenSolutions: seenSolutionsSlice.reducer,
  wallet: walletSlice.reducer,
  entitlement: entitlementSlice.reducer,
  adState: adStateSlice.reducer,
  settings: settingsSlice.reducer,
  wheelDisplay: wheelDisplaySlice.reducer,
  account: accountSlice.reducer,
  backupStatus: backupStatusSlice.reducer,
  actSchedule: actScheduleSlice.reducer,
};

export type SavedSliceName = keyof typeof savedReducers;
export type SavedState = { [Name in SavedSliceName]: ReturnType<(typeof savedReducers)[Name]> };

export const SAVED_SLICE_NAMES = Object.keys(savedReducers) as SavedSliceName[];

/** A keyed slice is a `z.record`, and is stored as one record per key. */
export const savedStateSchema = z.object({
  solvedPieces: z.record(z.string(), solvedPiecesSchema),
  dailyRecords: z.record(z.string(), dailyRecordsSchema),
  sessions: z.record(z.string(), sessionsSchema),
  seenSolutions: z.record(z.string(), seenSolutionsSchema),
  wallet: walletSchema,
  entitlement: entitlementSchema,
  adState: adStateSchema,
  settings: settingsSchema,
  wheelDisplay: wheelDisplaySchema,
  account: accountSchema,
  backupStatus: backupStatusSchema,
  actSchedule: actScheduleSchema,
});

export function selectSavedState(state: SavedState): SavedState {
  return Object.fromEntries(SAVED_SLICE_NAMES.map((name) => [name, state[name]])) as SavedState;
}
