import { randomUUID } from 'node:crypto';

import { createFakeApi, type FakeApi } from '../../dev/api/fakeApi';
import { FakeServer } from '../../dev/api/fakeServer';
import {
  createSimulatedNotifications,
  createSimulatedTracking,
  type SimulatedNotifications,
  type SimulatedTracking,
} from '../../dev/stand-ins/simulatedPermissions';
import type { Services } from '../../src/services/services';
import { createFakeAds, type FakeAds } from './fakeAds';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import {
  createFakeAppState,
  createFakeClock,
  createFakeHaptics,
  createFakeLocale,
  createFakeMonitoring,
  createFakeSecureStorage,
  createFakeTimePicker,
  type FakeAppState,
  type FakeClock,
  type FakeHaptics,
  type FakeLocale,
  type FakeMonitoring,
  type FakeSecureStorage,
  type FakeTimePicker,
} from './fakeDeviceServices';
import { createFakePlatformSignIn, type FakePlatformSignIn } from './fakePlatformSignIn';
import { createFakeStorage, type FakeStorage } from './fakeStorage';

export interface FakeServices extends Services {
  clock: FakeClock;
  storage: FakeStorage;
  secureStorage: FakeSecureStorage;
  haptics: FakeHaptics;
  appState: FakeAppState;
  locale: FakeLocale;
  notifications: SimulatedNotifications;
  timePicker: FakeTimePicker;
  tracking: SimulatedTracking;
  monitoring: FakeMonitoring;
  api: FakeApi;
  platformSignIn: FakePlatformSignIn;
  billing: FakeBilling;
  ads: FakeAds;
}

/** Creates the services of one fresh device. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const clock = overrides.clock ?? createFakeClock();
  return {
    clock,
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    haptics: createFakeHaptics(),
    appState: createFakeAppState(),
    locale: createFakeLocale(),
    notifications: createSimulatedNotifications(),
    timePicker: createFakeTimePicker(),
    tracking: createSimulatedTracking(),
    idGenerator: { generateId: () => randomUUID() },
    monitoring: createFakeMonitoring(),
    api: createFakeApi(new FakeServer({ getNow: () => clock.getNow() })),
    platformSignIn: createFakePlatformSignIn(),
    billing: createFakeBilling(clock),
    ads: createFakeAds(),
    ...overrides,
  };
}
