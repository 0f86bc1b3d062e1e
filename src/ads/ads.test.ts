import { launchDevice, type EconomyDevice } from '../../test/economyDevice';
import { SAMPLE_VARIANT } from '../../test/sampleSaves';
import { pieceSolved } from '../puzzle-session/actions';
import type { PuzzleSource } from '../puzzle-session/puzzleSource';
import { DAY_MS, MINUTE_MS } from '../services/timeUnits';
import { DEFAULT_SETTINGS } from '../settings/settingsSlice';
import { purchaseProduct } from '../shop/purchases';
import { selectInkwell, selectRemainingRewardedAdCount } from '../wallet/selectors';
import { showDueInterstitial } from './interstitial';
import { AD_LOAD_TIMEOUT_MS, requestAd } from './requestAd';
import { watchRewardedAd } from './rewardedAd';

jest.useFakeTimers();

const WHEEL_SOURCE: PuzzleSource = { kind: 'wheel', dayIndex: 5 };

/** Solves `count` pieces, `intervalMs` apart. Returns the indexes of the solves that requested an ad. */
async function solvePieces(
  device: EconomyDevice,
  count: number,
  intervalMs = 5 * MINUTE_MS,
  source: PuzzleSource = WHEEL_SOURCE,
): Promise<number[]> {
  const { interstitialRequests } = device.services.ads;
  const solveIndexes: number[] = [];
  for (let solveIndex = 0; solveIndex < count; solveIndex += 1) {
    const previousRequestCount = interstitialRequests.length;
    await device.tickAfter(intervalMs);
    device.store.dispatch(pieceSolved({ source, variant: SAMPLE_VARIANT, solvedAt: 0 }));
    await device.store.dispatch(showDueInterstitial());
    if (interstitialRequests.length > previousRequestCount) solveIndexes.push(solveIndex);
  }
  return solveIndexes;
}

describe('showDueInterstitial', () => {
  it('shows an ad after every third solve', async () => {
    expect(await solvePieces(await launchDevice(), 7)).toEqual([2, 5]);
  });

  it('keeps ads at least 4 minutes apart', async () => {
    expect(await solvePieces(await launchDevice(), 7, MINUTE_MS)).toEqual([2, 6]);
  });

  it('shows no ad after a daily solve', async () => {
    const source: PuzzleSource = { kind: 'daily', date: '2027-01-14' };
    expect(await solvePieces(await launchDevice(), 4, DAY_MS, source)).toEqual([]);
  });

  it.each(['removeAds', 'passMonthly'] as const)('shows no ad with %s', async (productId) => {
    const device = await launchDevice();
    await device.store.dispatch(purchaseProduct(productId));
    expect(await solvePieces(device, 6)).toEqual([]);
  });

  it('retries a failed ad after the next solve', async () => {
    const device = await launchDevice();
    device.services.ads.behavior = 'fail';
    expect(await solvePieces(device, 4)).toEqual([2, 3]);
  });

  it('requests no second ad for the same solve', async () => {
    const device = await launchDevice();
    device.services.ads.behavior = 'fail';
    await solvePieces(device, 3);
    await device.store.dispatch(showDueInterstitial());
    expect(device.services.ads.interstitialRequests).toHaveLength(1);
  });
});

describe('watchRewardedAd', () => {
  it('adds 5 Ink above the cap, at most five times a day', async () => {
    const device = await launchDevice();
    for (let adIndex = 0; adIndex < 6; adIndex += 1) await device.store.dispatch(watchRewardedAd());
    expect(device.select(selectInkwell)).toBe(45);
  });

  it('allows five more on the next day', async () => {
    const device = await launchDevice();
    await device.store.dispatch(watchRewardedAd());
    await device.resumeAfter(DAY_MS);
    expect(device.select(selectRemainingRewardedAdCount)).toBe(5);
  });

  it('leaves the wallet unchanged when the ad fails', async () => {
    const { store, services } = await launchDevice();
    const { wallet } = store.getState();
    services.ads.behavior = 'fail';
    await store.dispatch(watchRewardedAd());
    expect(store.getState().wallet).toBe(wallet);
  });

  it('requests no personalised ad once the system permission is withdrawn', async () => {
    const settings = { ...DEFAULT_SETTINGS, trackingAllowed: true };
    const { store, services } = await launchDevice({ savedState: { settings } });
    await store.dispatch(watchRewardedAd());
    expect(services.ads.rewardedRequests[0].isTrackingAllowed).toBe(false);
  });
});

describe('requestAd', () => {
  it('fails and aborts an ad that does not start in time', async () => {
    const { ads } = (await launchDevice()).services;
    ads.behavior = 'hang';
    const result = requestAd(ads.showRewarded, false);
    await jest.advanceTimersByTimeAsync(AD_LOAD_TIMEOUT_MS);
    expect([await result, ads.rewardedRequests[0].signal.aborted]).toEqual(['failed', true]);
  });

  it('lets a started ad run past the load timeout', async () => {
    const result = requestAd(({ onStarted }) => {
      onStarted();
      return new Promise((resolve) => setTimeout(resolve, MINUTE_MS, 'earned'));
    }, false);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(await result).toBe('earned');
  });

  it('fails when the adapter rejects', async () => {
    expect(await requestAd(() => Promise.reject(new Error('no fill')), false)).toBe('failed');
  });
});
