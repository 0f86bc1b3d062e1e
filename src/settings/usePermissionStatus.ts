import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../services/permissionStatus';
import { useServices } from '../services/useServices';

/**
 * Returns a system permission's status (null until it is read) and a setter for the result of a
 * prompt. The status is read again on resume, since the player may return from the system settings.
 */
export function usePermissionStatus(
  serviceName: 'notifications' | 'tracking',
): [PermissionStatus | null, (status: PermissionStatus) => void] {
  const { appState, [serviceName]: service } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void service.getPermissionStatus().then(setStatus);
    return appState.subscribe((isActive) => {
      if (isActive) void service.getPermissionStatus().then(setStatus);
    });
  }, [appState, service]);

  return [status, setStatus];
}
