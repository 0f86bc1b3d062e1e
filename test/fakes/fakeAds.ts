import type { AdRequest, Ads } from '../../src/services/ads';

export interface FakeAds extends Ads {
  /** The outcome of every following request. A hanging ad never starts. */
  behavior: 'succeed' | 'fail' | 'hang';
  rewardedRequests: AdRequest[];
  interstitialRequests: AdRequest[];
}

export function createFakeAds(): FakeAds {
  function createResponse<Result>(request: AdRequest, result: Result): Promise<Result | 'failed'> {
    if (ads.behavior === 'hang') return new Promise(() => undefined);
    if (ads.behavior === 'fail') return Promise.resolve('failed');
    request.onStarted();
    return Promise.resolve(result);
  }

  const ads: FakeAds = {
    behavior: 'succeed',
    rewardedRequests: [],
    interstitialRequests: [],
    showRewarded(request) {
      ads.rewardedRequests.push(request);
      return createResponse(request, 'earned');
    },
    showInterstitial(request) {
      ads.interstitialRequests.push(request);
      return createResponse(request, 'shown');
    },
  };
  return ads;
}
