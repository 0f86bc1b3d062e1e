import { MINUTE_MS } from '../services/timeUnits';
import { selectIsAdFree } from '../shop/entitlementSlice';
import type { AppThunk } from '../state/store';
import { interstitialShown, opportunityUsed, type AdState } from './adStateSlice';
import { requestAd } from './requestAd';

const SOLVES_PER_INTERSTITIAL = 3;
const INTERSTITIAL_INTERVAL_MS = 4 * MINUTE_MS;

function isInterstitialDue(adState: AdState, now: number): boolean {
  const { hasOpportunity, piecesSinceInterstitial, lastInterstitialAt } = adState;
  // The absolute difference keeps a timestamp from a wrong clock from suppressing ads for good.
  const hasIntervalElapsed =
    lastInterstitialAt === null || Math.abs(now - lastInterstitialAt) >= INTERSTITIAL_INTERVAL_MS;
  return hasOpportunity && piecesSinceInterstitial >= SOLVES_PER_INTERSTITIAL && hasIntervalElapsed;
}

/** Call when the player leaves a solve. Resolves once the ad has closed or failed, or at once if none is due. */
export function showDueInterstitial(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ads, clock }) => {
    const state = getState();
    dispatch(opportunityUsed());
    if (selectIsAdFree(state) || !isInterstitialDue(state.adState, clock.getNow())) return;

    const result = await requestAd(
      (request) => ads.showInterstitial(request),
      state.settings.trackingAllowed,
    );
    if (result === 'shown') dispatch(interstitialShown({ now: clock.getNow() }));
  };
}
