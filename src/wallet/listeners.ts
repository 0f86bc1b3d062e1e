import { isAnyOf } from '@reduxjs/toolkit';

import { entitlementsVerified } from '../shop/entitlementSlice';
import { appResumed, appStarted, clockTicked } from '../state/clockSlice';
import type { AppStartListening } from '../state/store';
import { refreshWallet } from './refreshWallet';

export function registerWalletListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, appResumed, clockTicked, entitlementsVerified),
    effect: (_action, { dispatch }) => dispatch(refreshWallet()),
  });
}
