import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectProfile } from '../account/accountSlice';
import { DeletionSheet } from '../account/DeletionSheet';
import { createDeletionSummary, type DeletionSummary } from '../account/deletionSummary';
import { SignedInView } from '../account/SignedInView';
import { SignedOutView } from '../account/SignedOutView';
import { TopBar } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppSelector, useAppStore } from '../state/hooks';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const store = useAppStore();
  const profile = useAppSelector(selectProfile);
  const [deletionSummary, setDeletionSummary] = useState<DeletionSummary | null>(null);

  function startDeletion(): void {
    setDeletionSummary(createDeletionSummary(store.getState()));
  }

  function finishDeletion({ isDeleted }: { isDeleted: boolean }): void {
    setDeletionSummary(null);
    if (isDeleted) navigation.reset({ index: 0, routes: [{ name: 'Wheel' }] });
  }

  const header = <TopBar title={t('title')} onBack={() => navigation.goBack()} />;
  return (
    <>
      {profile === null ? (
        <SignedOutView header={header} onDeleteData={startDeletion} />
      ) : (
        <SignedInView profile={profile} header={header} onDeleteData={startDeletion} />
      )}
      {deletionSummary && <DeletionSheet summary={deletionSummary} onFinished={finishDeletion} />}
    </>
  );
}
