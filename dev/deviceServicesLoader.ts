import { Platform } from 'react-native';

import type { DeviceServices } from '../src/services/adapters/deviceServices';

/** Only the chosen module is evaluated: some phone adapters throw on import in a browser. */
export function loadDeviceServices(): DeviceServices {
  return Platform.OS === 'web'
    ? require('./stand-ins/browserServices').createBrowserServices()
    : require('../src/services/adapters/deviceServices').createDeviceServices();
}
