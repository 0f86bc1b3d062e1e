import type { Ads } from '../ads';

/** The production adapter while no ad network is integrated: every ad fails. */
export function createUnavailableAds(): Ads {
  return {
    showRewarded: async () => 'failed',
    showInterstitial: async () => 'failed',
  };
}
