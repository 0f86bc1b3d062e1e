import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { asyncStorage } from './asyncStorage';
import { expoHaptics } from './expoHaptics';
import { expoLocale } from './expoLocale';
import { createExpoNotifications } from './expoNotifications';
import { expoSecureStorage } from './expoSecureStorage';
import { expoTracking } from './expoTracking';
import { nativeAppState } from './nativeAppState';
import { createNativeTimePicker } from './nativeTimePicker';

export type DeviceServices = Omit<
  Services,
  'api' | 'monitoring' | 'platformSignIn' | 'billing' | 'ads'
>;

/** Creates the services that need only the phone: no server, store account or sign-in provider. */
export function createDeviceServices(): DeviceServices {
  return {
    clock: { getNow: () => Date.now() },
    storage: asyncStorage,
    secureStorage: expoSecureStorage,
    haptics: expoHaptics,
    appState: nativeAppState,
    locale: expoLocale,
    notifications: createExpoNotifications(),
    timePicker: createNativeTimePicker(),
    tracking: expoTracking,
    idGenerator: { generateId: () => randomUUID() },
  };
}
