import type * as ExpoNotifications from 'expo-notifications';

export type NotificationsModule = typeof ExpoNotifications;

/** Returns undefined where importing the module throws, as in some Expo Go builds for Android. */
export function loadNotificationsModule(): NotificationsModule | undefined {
  try {
    return require('expo-notifications');
  } catch (error) {
    console.warn('expo-notifications failed to load; reminders are unavailable', error);
    return undefined;
  }
}
