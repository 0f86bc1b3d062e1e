import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifications } from './expoNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => ({ actionIdentifier: 'default' })),
  getPermissionsAsync: jest.fn(async () => ({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const REMINDER = { id: '2027-01-15', title: 'Title', body: 'Body', firesAt: 1_800_000_000_000 };

beforeEach(() => jest.clearAllMocks());

it('schedules with a typed date trigger', async () => {
  await createExpoNotifications().replaceScheduled([REMINDER], 'Reminders');

  expect(library.scheduleNotificationAsync.mock.calls[0][0].trigger).toMatchObject({
    type: 'date',
    date: REMINDER.firesAt,
  });
});

it('finishes one replacement before it starts the next', async () => {
  const notifications = createExpoNotifications();

  await Promise.all([
    notifications.replaceScheduled([REMINDER], 'Reminders'),
    notifications.replaceScheduled([], 'Reminders'),
  ]);

  const [scheduleOrder] = library.scheduleNotificationAsync.mock.invocationCallOrder;
  const [, secondCancelOrder] =
    library.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder;
  expect(scheduleOrder).toBeLessThan(secondCancelOrder);
});

it('creates a channel for the permission prompt on Android only', async () => {
  await createExpoNotifications().requestPermission('Reminders');

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('reports a permission that can still be requested as undetermined', async () => {
  expect(await createExpoNotifications().getPermissionStatus()).toBe('undetermined');
});

it('reports the notification that launched the app', () => {
  const listener = jest.fn();

  createExpoNotifications().subscribeToOpen(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
