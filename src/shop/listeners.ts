import { isAnyOf } from '@reduxjs/toolkit';

import { appResumed, appStarted, clockTicked } from '../state/clockSlice';
import type { AppStartListening } from '../state/store';
import { refreshEntitlements, settleUnfinishedTransactions } from './purchases';

export function registerShopListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, appResumed),
    effect: async (_action, { dispatch }) => {
      await dispatch(refreshEntitlements());
      await dispatch(settleUnfinishedTransactions());
    },
  });

  startListening({
    actionCreator: clockTicked,
    effect: async (_action, { dispatch, getState }) => {
      const hasPendingPurchase = getState().shop.pendingProductIds.length > 0;
      if (hasPendingPurchase) await dispatch(settleUnfinishedTransactions());
    },
  });
}
