import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { ProductId } from '../services/billing';
import { purchaseGranted } from '../shop/actions';
import { advanceDailyCounter, dailyCounterSchema } from './dailyCounter';
import {
  FIELD_KIT_INK,
  INK_CHEST_INK,
  INK_POT_INK,
  REWARDED_AD_INK,
  STANDARD_REFILL,
  type RefillPlan,
} from './inkRules';
import { refillInkwell } from './inkwell';
import { advanceLantern, extendLantern } from './lantern';
import { getBottledInk, hasGrant, ledgerSchema } from './ledger';

export const walletSchema = z.object({
  inkwell: z.int().nonnegative(),
  lastRefillAt: z.number().nullable(),
  ledger: ledgerSchema,
  lanternUntil: z.number().nullable(),
  lanternCheckedAt: z.number().nullable().default(null),
  freeExplains: dailyCounterSchema,
  rewardedAds: dailyCounterSchema,
});

export type Wallet = z.infer<typeof walletSchema>;

export const initialWallet: Wallet = {
  inkwell: STANDARD_REFILL.cap,
  lastRefillAt: null,
  ledger: { grants: {}, spentByInstallation: {} },
  lanternUntil: null,
  lanternCheckedAt: null,
  freeExplains: { date: null, usedCount: 0 },
  rewardedAds: { date: null, usedCount: 0 },
};

const BOTTLED_INK_BY_PRODUCT: Partial<Record<ProductId, number>> = {
  inkPot: INK_POT_INK,
  inkChest: INK_CHEST_INK,
};

export const walletSlice = createSlice({
  name: 'wallet',
  initialState: initialWallet,
  reducers: {
    walletAdvanced(
      wallet,
      action: PayloadAction<{ now: number; today: string; plan: RefillPlan }>,
    ) {
      const { now, today, plan } = action.payload;
      Object.assign(wallet, refillInkwell(wallet, plan, now), advanceLantern(wallet, now));
      wallet.freeExplains = advanceDailyCounter(wallet.freeExplains, today);
      wallet.rewardedAds = advanceDailyCounter(wallet.rewardedAds, today);
    },
    /** Takes `ink` from the inkwell first, then from bottled Ink. Neither goes below 0. */
    inkSpent(wallet, action: PayloadAction<{ ink: number; installationId: string }>) {
      const { ink, installationId } = action.payload;
      const fromInkwell = Math.min(ink, wallet.inkwell);
      const fromBottles = Math.min(ink - fromInkwell, getBottledInk(wallet.ledger));
      wallet.inkwell -= fromInkwell;
      if (fromBottles > 0) {
        const { spentByInstallation } = wallet.ledger;
        spentByInstallation[installationId] =
          (spentByInstallation[installationId] ?? 0) + fromBottles;
      }
    },
    freeExplainUsed(wallet) {
      wallet.freeExplains.usedCount += 1;
    },
    adRewardEarned(wallet) {
      wallet.inkwell += REWARDED_AD_INK;
      wallet.rewardedAds.usedCount += 1;
    },
    fieldKitGranted(wallet, action: PayloadAction<{ grantKey: string }>) {
      wallet.ledger.grants[action.payload.grantKey] = FIELD_KIT_INK;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(purchaseGranted, (wallet, action) => {
      const { transaction, now } = action.payload;
      if (hasGrant(wallet.ledger, transaction.id)) return;
      wallet.ledger.grants[transaction.id] = BOTTLED_INK_BY_PRODUCT[transaction.productId] ?? 0;
      if (transaction.productId === 'lantern') Object.assign(wallet, extendLantern(wallet, now));
    });
  },
});

export const { walletAdvanced, inkSpent, freeExplainUsed, adRewardEarned, fieldKitGranted } =
  walletSlice.actions;
