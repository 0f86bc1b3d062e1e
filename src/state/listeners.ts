import { registerAdsListeners } from '../ads/listeners';
import { registerBackupListeners } from '../backup/listeners';
import { registerDailyListeners } from '../daily/listeners';
import { registerRemindersListeners } from '../reminders/listeners';
import { registerScheduleListeners } from '../schedule/listeners';
import { registerShopListeners } from '../shop/listeners';
import { registerWalletListeners } from '../wallet/listeners';
import { registerPersistenceListeners } from './persistence/listeners';
import type { AppStartListening } from './store';

export function registerListeners(startListening: AppStartListening): void {
  registerPersistenceListeners(startListening);
  registerWalletListeners(startListening);
  registerShopListeners(startListening);
  registerAdsListeners(startListening);
  registerScheduleListeners(startListening);
  registerDailyListeners(startListening);
  registerRemindersListeners(startListening);
  registerBackupListeners(startListening);
}
