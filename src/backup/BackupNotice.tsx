import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFailure, type AccountFailure } from '../account/accountFailure';
import { Notice } from '../account/Notice';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { replaceUnreadableBackup } from './backupCommands';
import { selectIsBackupDirty } from './backupStatusSlice';
import { chooserOpened, outcomeChanged, selectSync } from './syncSlice';

function FailureNotice({ failure }: { failure: AccountFailure }): ReactElement {
  const { t } = useTranslation('backup');
  const message = describeFailure(failure, useTranslation('account').t);
  const dispatch = useAppDispatch();
  const isDirty = useAppSelector(selectIsBackupDirty);

  if (failure.code === 'newerSchema') {
    return <Notice tone="info" title={t('notice.updateTitle')} message={message} />;
  }
  if (failure.code === 'unreadableBackup') {
    const onPress = (): void => void dispatch(replaceUnreadableBackup(failure.revision));
    return (
      <Notice tone="error" message={message} action={{ label: t('notice.replace'), onPress }} />
    );
  }
  return (
    <Notice tone="error" title={isDirty ? t('notice.pendingTitle') : undefined} message={message} />
  );
}

/** Explains why backup is waiting, or reports the result of the last restore. */
export function BackupNotice(): ReactElement | null {
  const { t } = useTranslation('backup');
  const dispatch = useAppDispatch();
  const { conflict, isChooserVisible, failure, outcome } = useAppSelector(selectSync);
  useEffect(() => () => void dispatch(outcomeChanged(null)), [dispatch]);

  if (failure !== null) return <FailureNotice failure={failure} />;
  if (conflict !== null && !isChooserVisible) {
    const action = { label: t('notice.choose'), onPress: () => dispatch(chooserOpened()) };
    return <Notice tone="info" message={t('notice.conflict')} action={action} />;
  }
  if (outcome === null) return null;
  return (
    <Notice tone={outcome === 'restored' ? 'success' : 'info'} message={t(`notice.${outcome}`)} />
  );
}
