import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { RootState } from '../state/store';

/** `email` is null for a platform account that shares no address. */
export const profileSchema = z.object({ email: z.string().nullable() });
export type Profile = z.infer<typeof profileSchema>;

const signOutReasonSchema = z.enum(['sessionExpired', 'accountDeleted']);
export type SignOutReason = z.infer<typeof signOutReasonSchema>;

/** The session token is not part of this record; see `sessionStorage.ts`. */
export const accountSchema = z.object({
  profile: profileSchema.nullable(),
  /** Why the last session ended, if the player did not end it on this device. */
  signOutReason: signOutReasonSchema.nullable(),
});
export type AccountState = z.infer<typeof accountSchema>;

const initialState: AccountState = { profile: null, signOutReason: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<Profile>) => ({
      profile: action.payload,
      signOutReason: null,
    }),
    signedOut: (_state, action: PayloadAction<{ reason: SignOutReason | null }>) => ({
      profile: null,
      signOutReason: action.payload.reason,
    }),
  },
});

export const { signedIn, signedOut } = accountSlice.actions;

export function selectProfile(state: RootState): Profile | null {
  return state.account.profile;
}

export function selectIsSignedIn(state: RootState): boolean {
  return state.account.profile !== null;
}

export function selectSignOutReason(state: RootState): SignOutReason | null {
  return state.account.signOutReason;
}
