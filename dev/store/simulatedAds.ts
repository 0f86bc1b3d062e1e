import type { AdRequest, Ads } from '../../src/services/ads';
import type { SimulatorState } from './simulatorState';

export function createSimulatedAds(state: SimulatorState): Ads {
  /** Resolves true if the ad was watched to its end. */
  async function showAd(kind: 'rewarded' | 'interstitial', request: AdRequest): Promise<boolean> {
    await state.ready;
    const { adBehavior } = state.getSnapshot();
    if (adBehavior === 'hang') return new Promise(() => undefined);
    if (adBehavior === 'fail' || request.signal.aborted) return false;

    request.onStarted();
    const isComplete = await new Promise<boolean>((onClose) => {
      state.updateSnapshot({
        prompt: { kind, isPersonalised: request.isTrackingAllowed, onClose },
      });
    });
    state.updateSnapshot({ prompt: null });
    return isComplete;
  }

  return {
    showRewarded: async (request) => ((await showAd('rewarded', request)) ? 'earned' : 'failed'),
    showInterstitial: async (request) =>
      (await showAd('interstitial', request)) ? 'shown' : 'failed',
  };
}
