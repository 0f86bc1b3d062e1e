import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText, Button, Card, Icon, type IconSource } from '../components';
import { useLocale } from '../i18n/useLocale';
import { selectLocalDate } from '../state/clockSlice';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { createThemedStyles, spacing, useIsNarrow, useTheme } from '../theme';
import { backUpNow, restoreBackup } from './backupCommands';
import { selectLastBackupAt } from './backupStatusSlice';
import { describeTimestamp } from './describeTimestamp';
import { selectIsBackupBlocked, selectSync } from './syncSlice';

const BADGE_SIZE = 44;

function useStatusText(): string {
  const { t } = useTranslation('backup');
  const locale = useLocale();
  const today = useAppSelector(selectLocalDate);
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  const { operation, conflict, failure, isCloudCheckNeeded } = useAppSelector(selectSync);

  if (operation) return t(operation.kind === 'restore' ? 'status.restoring' : 'status.backingUp');
  if (conflict !== null || failure?.code === 'newerSchema') return t('status.paused');
  if (lastBackupAt === null) return t(isCloudCheckNeeded ? 'status.unknown' : 'status.none');
  const { day, values } = describeTimestamp(lastBackupAt, today, locale);
  return t(`status.lastBackup.${day}`, values);
}

/** The account's name, the time of its last backup, and the two backup commands. */
export function BackupCard({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('backup');
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const statusText = useStatusText();
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  const isBusy = useAppSelector(selectSync).operation !== null;
  const isBlocked = useAppSelector(selectIsBackupBlocked);
  const idleIcon: IconSource = lastBackupAt === null ? 'cloud-outline' : 'cloud-done-outline';

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <View style={styles.badge}>
          {isBusy ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon
              icon={isBlocked ? 'cloud-offline-outline' : idleIcon}
              size={24}
              color={isBlocked ? colors.textMuted : colors.primary}
            />
          )}
        </View>
        <View style={styles.fill}>
          <AppText
            variant={isNarrow ? 'bodyBold' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            ellipsizeMode="middle"
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.4}
            accessibilityLiveRegion="polite"
            testID="backup-status"
          >
            {statusText}
          </AppText>
        </View>
      </View>
      <View style={styles.commands}>
        <Button
          size="small"
          label={t('backUpNow')}
          accessibilityLabel={t('backUpNow')}
          isDisabled={isBusy}
          onPress={() => void dispatch(backUpNow())}
          style={styles.command}
          testID="back-up-now"
        />
        <Button
          size="small"
          variant="secondary"
          label={t('restore')}
          accessibilityLabel={t('restoreLabel')}
          isDisabled={isBusy}
          onPress={() => void dispatch(restoreBackup())}
          style={styles.command}
          testID="restore-backup"
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 12, marginBottom: spacing.xs },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  fill: { flex: 1 },
  commands: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  command: { flexGrow: 1, minWidth: '45%' },
}));
