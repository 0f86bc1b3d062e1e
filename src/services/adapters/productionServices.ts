import { createHttpApi } from '../api/httpApi';
import { createOfflineApi } from '../api/offlineApi';
import type { Services } from '../services';
import { createApiMonitoring } from './apiMonitoring';
import { createPlatformSignIn } from './createPlatformSignIn';
import { createDeviceServices } from './deviceServices';
import { createUnavailableAds } from './unavailableAds';
import { createUnavailableBilling } from './unavailableBilling';

interface ProductionConfig {
  /** Without it, every request fails as offline. */
  apiUrl: string | undefined;
  googleWebClientId: string | undefined;
}

export function createProductionServices({
  apiUrl,
  googleWebClientId,
}: ProductionConfig): Services {
  const api = apiUrl ? createHttpApi(apiUrl) : createOfflineApi();
  return {
    ...createDeviceServices(),
    api,
    monitoring: createApiMonitoring(api),
    platformSignIn: createPlatformSignIn({ googleWebClientId }),
    billing: createUnavailableBilling(),
    ads: createUnavailableAds(),
  };
}
