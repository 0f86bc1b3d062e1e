import { createApiMonitoring } from '../src/services/adapters/apiMonitoring';
import { createHttpApi } from '../src/services/api/httpApi';
import type { Services } from '../src/services/services';
import { createFakeApi, type FakeApi } from './api/fakeApi';
import { FakeServer } from './api/fakeServer';
import { loadDeviceServices } from './deviceServicesLoader';
import type { DevOptions } from './devOptions';
import { createDevPlatformSignIn } from './sign-in/devPlatformSignIn';
import { createAdjustableClock, type AdjustableClock } from './stand-ins/adjustableClock';
import { createFailableStorage, type FailableStorage } from './stand-ins/failableStorage';
import { createDevStore, type DevStore } from './store/devStore';

export interface DevServices extends Services {
  clock: AdjustableClock;
  storage: FailableStorage;
}

export interface DevEnvironment {
  options: DevOptions;
  services: DevServices;
  /** Undefined when the app uses a real server. */
  fakeApi: FakeApi | undefined;
  devStore: DevStore;
}

export function createDevEnvironment(options: DevOptions): DevEnvironment {
  const { apiUrl, issuerUrl, languageTag, startTime } = options;
  const device = loadDeviceServices();
  const clock = createAdjustableClock(device.clock, startTime);
  const devStore = createDevStore(clock);
  const fakeServer = new FakeServer({
    getNow: clock.getNow,
    onCodeSent: (email, code) => console.info(`Sign-in code for ${email}: ${code}`),
  });
  const fakeApi = apiUrl === '' ? createFakeApi(fakeServer) : undefined;
  const api = fakeApi ?? createHttpApi(apiUrl);

  const services: DevServices = {
    ...device,
    clock,
    storage: createFailableStorage(device.storage),
    locale: languageTag === undefined ? device.locale : { getLanguageTags: () => [languageTag] },
    api,
    monitoring: createApiMonitoring(api),
    platformSignIn: createDevPlatformSignIn({ issuerUrl }),
    billing: devStore.billing,
    ads: devStore.ads,
  };
  return { options, services, fakeApi, devStore };
}
