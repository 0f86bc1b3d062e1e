import type { PermissionStatus } from './permissionStatus';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  firesAt: number;
}

/** Local notifications. `channelName` is the translated name shown in Android's settings. */
export interface Notifications {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(channelName: string): Promise<PermissionStatus>;
  /** Cancels every scheduled notification, then schedules `notifications`. */
  replaceScheduled(notifications: ScheduledNotification[], channelName: string): Promise<void>;
  /**
   * Calls `listener` when the player taps a notification, including one that launched the app.
   * Returns the unsubscriber.
   */
  subscribeToOpen(listener: () => void): () => void;
}
