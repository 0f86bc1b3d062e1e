import { useTranslation } from 'react-i18next';

import { useHaptics } from '../services/useHaptics';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { REWARDED_AD_INK, REWARDED_ADS_PER_DAY } from '../wallet/inkRules';
import { selectRemainingRewardedAdCount } from '../wallet/selectors';
import { watchRewardedAd } from './rewardedAd';

export interface RewardedAdControl {
  accessibilityLabel: string;
  /** The button's second line. */
  caption: string;
  isLoading: boolean;
  isExhausted: boolean;
  watchAd(): Promise<void>;
}

/** The state and the action of a "Watch an ad" button. A failed ad shows no message. */
export function useRewardedAd(): RewardedAdControl {
  const { t } = useTranslation('wallet');
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const remaining = useAppSelector(selectRemainingRewardedAdCount);
  const isLoading = useAppSelector((state) => state.shop.isRewardedAdActive);

  function getCaption(): string {
    if (remaining === 0) return t('rewardedAd.exhausted');
    if (isLoading) return t('rewardedAd.loading');
    return t('rewardedAd.remaining', { remaining, limit: REWARDED_ADS_PER_DAY });
  }

  async function watchAd(): Promise<void> {
    if (isLoading) return;
    const isEarned = await dispatch(watchRewardedAd());
    if (isEarned) haptics.play('success');
  }

  return {
    accessibilityLabel: t('lowInk.watchAdLabel', { ink: REWARDED_AD_INK }),
    caption: getCaption(),
    isLoading,
    isExhausted: remaining === 0,
    watchAd,
  };
}
