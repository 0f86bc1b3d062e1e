import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ListGroup, ListRow } from '../components';
import { formatTime } from '../i18n/format';
import { useLocale } from '../i18n/useLocale';
import { useServices } from '../services/useServices';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { createThemedStyles, radii, spacing } from '../theme';
import { PermissionDeniedRow } from './PermissionDeniedRow';
import { selectReminderTime, settingsChanged } from './settingsSlice';
import { SwitchRow } from './SwitchRow';
import { usePermissionStatus } from './usePermissionStatus';

const DEFAULT_REMINDER_TIME = '20:00';

/** The reminder stays on after a denied prompt, so it starts once the system settings allow it. */
export function ReminderSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'reminders']);
  const locale = useLocale();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { notifications, timePicker } = useServices();
  const reminderTime = useAppSelector(selectReminderTime);
  const [permissionStatus, setPermissionStatus] = usePermissionStatus('notifications');
  const isBlocked = permissionStatus !== null && permissionStatus !== 'granted';

  async function setReminderEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      setPermissionStatus(await notifications.requestPermission(t('reminders:channelName')));
    }
    dispatch(settingsChanged({ reminderTime: isEnabled ? DEFAULT_REMINDER_TIME : null }));
  }

  async function pickReminderTime(initialTime: string): Promise<void> {
    const pickedTime = await timePicker.pickTime(initialTime);
    if (pickedTime !== null) dispatch(settingsChanged({ reminderTime: pickedTime }));
  }

  return (
    <ListGroup>
      <SwitchRow
        icon="notifications-outline"
        title={t('reminder.title')}
        subtitle={t('reminder.subtitle')}
        isOn={reminderTime !== null}
        onChange={(isOn) => void setReminderEnabled(isOn)}
        testID="settings-reminder"
      />
      {reminderTime !== null && isBlocked && (
        <PermissionDeniedRow title={t('reminder.denied')} testID="reminder-denied" />
      )}
      {reminderTime !== null && (
        <ListRow
          icon="time-outline"
          title={t('reminder.time')}
          accessibilityLabel={t('reminder.timeLabel', { time: formatTime(reminderTime, locale) })}
          onPress={() => void pickReminderTime(reminderTime)}
          trailing={
            <View style={styles.time}>
              <AppText variant="bodyBold">{formatTime(reminderTime, locale)}</AppText>
            </View>
          }
          testID="settings-reminder-time"
        />
      )}
    </ListGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  time: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));
