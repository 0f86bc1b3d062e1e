import type { AdRequest } from '../services/ads';

export const AD_LOAD_TIMEOUT_MS = 6_000;

/** Runs `showAd`. Resolves 'failed' if it rejects or the ad does not start within the timeout. */
export async function requestAd<Result>(
  showAd: (request: AdRequest) => Promise<Result>,
  isTrackingAllowed: boolean,
): Promise<Result | 'failed'> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), AD_LOAD_TIMEOUT_MS);
  const timeout = new Promise<'failed'>((resolve) => {
    controller.signal.addEventListener('abort', () => resolve('failed'));
  });
  const onStarted = (): void => clearTimeout(timer);
  try {
    return await Promise.race([
      showAd({ isTrackingAllowed, signal: controller.signal, onStarted }),
      timeout,
    ]);
  } catch {
    return 'failed';
  } finally {
    clearTimeout(timer);
  }
}
