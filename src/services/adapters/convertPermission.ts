import type { PermissionStatus } from '../permissionStatus';

/** Android 13 reports "denied" before its first prompt, so `canAskAgain` decides, not `status`. */
export function convertPermission(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}
