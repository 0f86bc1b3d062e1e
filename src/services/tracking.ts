import type { PermissionStatus } from './permissionStatus';

/** App Tracking Transparency. Android has no such prompt and reports `granted`. */
export interface Tracking {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
