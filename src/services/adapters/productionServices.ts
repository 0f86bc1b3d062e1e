import { createHttpApi } from '../api/httpApi';
import type { Services } from '../services';
import { createApiMonitoring } from './apiMonitoring';
import { createPlatformSignIn } from './createPlatformSignIn';
import { createDeviceServices } from './deviceServices';
import { createUnavailableAds } from './unavailableAds';
import { createUnavailableBilling } from './unavailableBilling';

interface ProductionConfig {
  apiUrl: string;
  googleWebClientId: string | undefined;
}

export function createProductionServices({
  apiUrl,
  googleWebClientId,
}: ProductionConfig): Services {
  const api = createHttpApi(apiUrl);
  return {
    ...createDeviceServices(),
    api,
    monitoring: createApiMonitoring(api),
    platformSignIn: createPlatformSignIn({ googleWebClientId }),
    billing: createUnavailableBilling(),
    ads: createUnavailableAds(),
  };
}
