import { installationIdAssigned } from '../shop/entitlementSlice';
import type { AppThunk, RootState } from '../state/store';
import { INK_PRICES } from './inkRules';
import { refreshWallet } from './refreshWallet';
import {
  selectBottledInk,
  selectFreeExplainCount,
  selectInkwell,
  selectIsLanternActive,
} from './selectors';
import { freeExplainUsed, inkSpent } from './walletSlice';

export type InkAction = keyof typeof INK_PRICES;

export interface PriceContext {
  isPractice: boolean;
}

/** Inkwell plus bottled Ink. */
export function selectInkBalance(state: RootState): number {
  return selectInkwell(state) + selectBottledInk(state);
}

export function selectInkPrice(
  state: RootState,
  action: InkAction,
  { isPractice }: PriceContext,
): number {
  switch (action) {
    case 'wrongSeal':
    case 'look':
      return isPractice || selectIsLanternActive(state) ? 0 : INK_PRICES[action];
    case 'explain':
      return selectFreeExplainCount(state) > 0 ? 0 : INK_PRICES.explain;
    case 'reveal':
      return INK_PRICES.reveal;
  }
}

function ensureInstallationId(): AppThunk<string> {
  return (dispatch, getState, { idGenerator }) => {
    const installationId = getState().entitlement.installationId ?? idGenerator.generateId();
    dispatch(installationIdAssigned(installationId));
    return installationId;
  };
}

/** Charges the price of `action`, or the whole balance if that is less. Returns the Ink taken. */
export function chargeInk(action: InkAction, context: PriceContext): AppThunk<number> {
  return (dispatch, getState) => {
    dispatch(refreshWallet());
    const state = getState();
    if (action === 'explain' && selectFreeExplainCount(state) > 0) {
      dispatch(freeExplainUsed());
      return 0;
    }

    const ink = Math.min(selectInkPrice(state, action, context), selectInkBalance(state));
    if (ink === 0) return 0;
    dispatch(inkSpent({ ink, installationId: dispatch(ensureInstallationId()) }));
    // Starts the refill interval if the inkwell has just dropped below its cap.
    dispatch(refreshWallet());
    return ink;
  };
}
