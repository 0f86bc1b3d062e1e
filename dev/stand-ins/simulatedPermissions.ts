import type { Notifications, ScheduledNotification } from '../../src/services/notifications';
import type { PermissionStatus } from '../../src/services/permissionStatus';
import type { Tracking } from '../../src/services/tracking';

export interface SimulatedPermission {
  permissionStatus: PermissionStatus;
  /** What the player answers when the prompt is shown. */
  promptAnswer: PermissionStatus;
}

export type SimulatedTracking = Tracking & SimulatedPermission;

export interface SimulatedNotifications extends Notifications, SimulatedPermission {
  scheduled: ScheduledNotification[];
  /** Simulates a tap on a notification. */
  openNotification(): void;
}

function showPrompt(permission: SimulatedPermission): PermissionStatus {
  if (permission.permissionStatus === 'undetermined') {
    permission.permissionStatus = permission.promptAnswer;
  }
  return permission.permissionStatus;
}

export function createSimulatedTracking(): SimulatedTracking {
  const tracking: SimulatedTracking = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    getPermissionStatus: async () => tracking.permissionStatus,
    requestPermission: async () => showPrompt(tracking),
  };
  return tracking;
}

export function createSimulatedNotifications(): SimulatedNotifications {
  const listeners = new Set<() => void>();
  const notifications: SimulatedNotifications = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    scheduled: [],
    getPermissionStatus: async () => notifications.permissionStatus,
    requestPermission: async () => showPrompt(notifications),
    async replaceScheduled(scheduled) {
      notifications.scheduled = scheduled;
    },
    subscribeToOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openNotification: () => listeners.forEach((listener) => listener()),
  };
  return notifications;
}
