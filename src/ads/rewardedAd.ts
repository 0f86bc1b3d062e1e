import { rewardedAdEnded, rewardedAdStarted } from '../shop/shopSlice';
import type { AppThunk } from '../state/store';
import { refreshWallet } from '../wallet/refreshWallet';
import { selectRemainingRewardedAdCount } from '../wallet/selectors';
import { adRewardEarned } from '../wallet/walletSlice';
import { requestAd } from './requestAd';

/** Shows a rewarded ad, within the daily limit. Resolves true if the player earned its Ink. */
export function watchRewardedAd(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { ads }) => {
    dispatch(refreshWallet());
    const state = getState();
    if (state.shop.isRewardedAdActive || selectRemainingRewardedAdCount(state) === 0) return false;

    dispatch(rewardedAdStarted());
    const result = await requestAd(
      (request) => ads.showRewarded(request),
      state.settings.trackingAllowed,
    );
    dispatch(rewardedAdEnded());
    if (result !== 'earned') return false;

    // Ink that refilled during the ad is added first, because the reward may reach the cap.
    dispatch(refreshWallet());
    dispatch(adRewardEarned());
    return true;
  };
}
