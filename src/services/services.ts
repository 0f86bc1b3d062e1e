import type { Ads } from './ads';
import type { Api } from './api/api';
import type { AppState } from './appState';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { DeviceLocale } from './deviceLocale';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { Monitoring } from './monitoring';
import type { Notifications } from './notifications';
import type { PlatformSignIn } from './platformSignIn';
import type { SecureStorage } from './secureStorage';
import type { Storage } from './storage';
import type { TimePicker } from './timePicker';
import type { Tracking } from './tracking';

/** Everything that the app needs from outside JavaScript. The entry point supplies it. */
export interface Services {
  clock: Clock;
  storage: Storage;
  secureStorage: SecureStorage;
  haptics: Haptics;
  appState: AppState;
  locale: DeviceLocale;
  notifications: Notifications;
  timePicker: TimePicker;
  tracking: Tracking;
  idGenerator: IdGenerator;
  monitoring: Monitoring;
  api: Api;
  platformSignIn: PlatformSignIn;
  billing: Billing;
  ads: Ads;
}
