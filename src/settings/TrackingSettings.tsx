import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../components';
import { useServices } from '../services/useServices';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { PermissionDeniedRow } from './PermissionDeniedRow';
import { selectIsTrackingAllowed, settingsChanged } from './settingsSlice';
import { SwitchRow } from './SwitchRow';
import { usePermissionStatus } from './usePermissionStatus';

/** Tracking is on only when both the player and the system prompt allow it. */
export function TrackingSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { tracking } = useServices();
  const isAllowed = useAppSelector(selectIsTrackingAllowed);
  const [permissionStatus, setPermissionStatus] = usePermissionStatus('tracking');
  const [hasRequested, setHasRequested] = useState(false);

  async function requestTracking(): Promise<void> {
    const status = await tracking.requestPermission();
    setPermissionStatus(status);
    setHasRequested(true);
    dispatch(settingsChanged({ trackingAllowed: status === 'granted' }));
  }

  return (
    <ListGroup>
      <SwitchRow
        icon="shield-outline"
        title={t('tracking.title')}
        subtitle={t(isAllowed ? 'tracking.on' : 'tracking.off')}
        isOn={isAllowed}
        onChange={(isOn) => {
          if (isOn) void requestTracking();
          else dispatch(settingsChanged({ trackingAllowed: false }));
        }}
        testID="settings-tracking"
      />
      {hasRequested && permissionStatus === 'denied' && (
        <PermissionDeniedRow title={t('tracking.denied')} testID="tracking-denied" />
      )}
    </ListGroup>
  );
}
