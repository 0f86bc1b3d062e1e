import { Platform } from 'react-native';

import type { Notifications, ScheduledNotification } from '../notifications';
import { convertPermission } from './convertPermission';
import { loadNotificationsModule, type NotificationsModule } from './notificationsLoader';

const CHANNEL_ID = 'daily-reminder';

export function createExpoNotifications(): Notifications {
  // Overlapping replacements run in turn; otherwise one could cancel half of the other's schedule.
  let lastReplacement: Promise<void> = Promise.resolve();

  return {
    async getPermissionStatus() {
      const library = loadNotificationsModule();
      return library ? convertPermission(await library.getPermissionsAsync()) : 'denied';
    },

    async requestPermission(channelName) {
      const library = loadNotificationsModule();
      if (!library) {
        return 'denied';
      }
      // Android 13 shows its prompt only once a channel exists.
      await createChannel(library, channelName);
      return convertPermission(await library.requestPermissionsAsync());
    },

    replaceScheduled(notifications, channelName) {
      const replace = (): Promise<void> => replaceSchedule(notifications, channelName);
      lastReplacement = lastReplacement.then(replace, replace);
      return lastReplacement;
    },

    subscribeToOpen(listener) {
      const library = loadNotificationsModule();
      if (!library) {
        return () => undefined;
      }
      const handleResponse = (): void => {
        library.clearLastNotificationResponse();
        listener();
      };
      const subscription = library.addNotificationResponseReceivedListener(handleResponse);
      if (library.getLastNotificationResponse()) {
        handleResponse();
      }
      return () => subscription.remove();
    },
  };
}

async function createChannel(library: NotificationsModule, name: string): Promise<void> {
  if (Platform.OS === 'android') {
    await library.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: library.AndroidImportance.DEFAULT,
    });
  }
}

async function replaceSchedule(
  notifications: ScheduledNotification[],
  channelName: string,
): Promise<void> {
  const library = loadNotificationsModule();
  if (!library) {
    return;
  }
  await library.cancelAllScheduledNotificationsAsync();
  if (notifications.length > 0) {
    await createChannel(library, channelName);
  }
  for (const { id, title, body, firesAt } of notifications) {
    await library.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      // A trigger without `type` fires immediately.
      trigger: {
        type: library.SchedulableTriggerInputTypes.DATE,
        date: firesAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}
