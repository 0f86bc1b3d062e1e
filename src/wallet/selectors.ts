import { selectIsPassActive } from '../shop/entitlementSlice';
import { selectNow } from '../state/clockSlice';
import type { RootState } from '../state/store';
import {
  FREE_EXPLAINS_PER_DAY,
  PASS_REFILL,
  REWARDED_ADS_PER_DAY,
  STANDARD_REFILL,
  type RefillPlan,
} from './inkRules';
import { getBottledInk } from './ledger';

export function selectInkwell(state: RootState): number {
  return state.wallet.inkwell;
}

export function selectBottledInk(state: RootState): number {
  return getBottledInk(state.wallet.ledger);
}

export function selectRefillPlan(state: RootState): RefillPlan {
  return selectIsPassActive(state) ? PASS_REFILL : STANDARD_REFILL;
}

export function selectLanternUntil(state: RootState): number | null {
  return state.wallet.lanternUntil;
}

export function selectIsLanternActive(state: RootState): boolean {
  const { lanternUntil } = state.wallet;
  return lanternUntil !== null && selectNow(state) < lanternUntil;
}

export function selectFreeExplainCount(state: RootState): number {
  if (!selectIsPassActive(state)) return 0;
  return Math.max(0, FREE_EXPLAINS_PER_DAY - state.wallet.freeExplains.usedCount);
}

export function selectRemainingRewardedAdCount(state: RootState): number {
  return Math.max(0, REWARDED_ADS_PER_DAY - state.wallet.rewardedAds.usedCount);
}
