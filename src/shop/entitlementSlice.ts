import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { StoreEntitlements } from '../services/billing';
import { DAY_MS } from '../services/timeUnits';
import { selectNow } from '../state/clockSlice';
import type { RootState } from '../state/store';

export const OFFLINE_GRACE_MS = 3 * DAY_MS;

/** This installation's cache of the store account. It is never part of a backup. */
export const entitlementSchema = z.object({
  removeAds: z.boolean(),
  pass: z
    .object({ period: z.enum(['monthly', 'yearly']), startedAt: z.number(), expiresAt: z.number() })
    .nullable(),
  lastVerifiedAt: z.number().nullable(),
  /** Key of this installation's spent total in the ledger. A restore must not replace it. */
  installationId: z.string().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const initialEntitlement: Entitlement = {
  removeAds: false,
  pass: null,
  lastVerifiedAt: null,
  installationId: null,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: initialEntitlement,
  reducers: {
    entitlementsVerified(entitlement, action: PayloadAction<StoreEntitlements & { now: number }>) {
      entitlement.removeAds = action.payload.removeAds;
      entitlement.pass = action.payload.pass;
      entitlement.lastVerifiedAt = action.payload.now;
    },
    installationIdAssigned(entitlement, action: PayloadAction<string>) {
      entitlement.installationId = action.payload;
    },
  },
});

export const { entitlementsVerified, installationIdAssigned } = entitlementSlice.actions;

/** A reachable store removes an expired Pass, so the grace period applies only while offline. */
export function selectIsPassActive(state: RootState): boolean {
  const { pass } = state.entitlement;
  return pass !== null && selectNow(state) < pass.expiresAt + OFFLINE_GRACE_MS;
}

export function selectIsAdFree(state: RootState): boolean {
  return state.entitlement.removeAds || selectIsPassActive(state);
}
