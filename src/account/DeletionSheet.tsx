import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon, Sheet } from '../components';
import { useAppDispatch } from '../state/hooks';
import { spacing, useIsCompact, useTheme } from '../theme';
import { WheelGraphic } from '../wheel/WheelGraphic';
import { describeFailure, type AccountFailure } from './accountFailure';
import { deleteData } from './deleteData';
import { DeletionLosses } from './DeletionLosses';
import type { DeletionSummary } from './deletionSummary';
import { Notice } from './Notice';

const NO_DAY_INDEXES: readonly number[] = [];

interface DeletionSheetProps {
  summary: DeletionSummary;
  /** Called when the sheet has left the screen. */
  onFinished: (result: { isDeleted: boolean }) => void;
}

/** The two-step confirmation of "Delete my data". It opens when it is mounted. */
export function DeletionSheet({ summary, onFinished }: DeletionSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const [step, setStep] = useState<1 | 2>(1);
  const [status, setStatus] = useState<'open' | 'deleting' | 'deleted' | 'cancelled'>('open');
  const [failure, setFailure] = useState<AccountFailure | null>(null);
  const wheelSize = isCompact ? 88 : 116;
  const hasWheels = step === 1 || !isCompact;

  async function confirmDeletion(): Promise<void> {
    setStatus('deleting');
    setFailure(null);
    const result = await dispatch(deleteData(summary.scope));
    setFailure(result);
    setStatus(result === null ? 'deleted' : 'open');
  }

  function cancelDeletion(): void {
    if (status === 'open') setStatus('cancelled');
  }

  const confirmLabel = t(status === 'deleting' ? 'deletion.deleting' : 'deletion.confirm');
  const buttonSize = isCompact ? 'small' : 'regular';
  // The buttons swap positions between the steps, so a double tap on Continue cannot delete.
  const footer = (
    <>
      {failure && (
        <Notice
          tone="error"
          title={t('deletion.failedTitle')}
          message={describeFailure(failure, t)}
        />
      )}
      {step === 2 && failure?.code !== 'sessionExpired' && (
        <Button
          variant="danger"
          size={buttonSize}
          icon="trash-outline"
          label={confirmLabel}
          accessibilityLabel={confirmLabel}
          isLoading={status === 'deleting' || status === 'deleted'}
          onPress={() => void confirmDeletion()}
          testID="confirm-deletion"
        />
      )}
      <Button
        variant={step === 1 ? 'primary' : 'secondary'}
        size={buttonSize}
        label={t('deletion.cancel')}
        accessibilityLabel={t('deletion.cancel')}
        isDisabled={status === 'deleting'}
        onPress={cancelDeletion}
        testID="cancel-deletion"
      />
      {step === 1 && (
        <Button
          variant="secondary"
          size={buttonSize}
          label={t('deletion.continue')}
          accessibilityLabel={t('deletion.continue')}
          onPress={() => setStep(2)}
          testID="continue-deletion"
        />
      )}
    </>
  );

  return (
    <Sheet
      isVisible={status === 'open' || status === 'deleting'}
      onClose={cancelDeletion}
      onHidden={() => onFinished({ isDeleted: status === 'deleted' })}
      footer={footer}
      testID="deletion-sheet"
    >
      {hasWheels && (
        <View style={styles.wheels} aria-hidden>
          <WheelGraphic size={wheelSize} solvedDayIndexes={summary.solvedDayIndexes} />
          <Icon icon="chevron-forward" size={22} color={colors.error} />
          <WheelGraphic size={wheelSize} solvedDayIndexes={NO_DAY_INDEXES} />
        </View>
      )}
      <AppText variant="overline" color="error" align="center">
        {t('deletion.step', { step })}
      </AppText>
      <AppText
        variant={isCompact ? 'heading' : 'title'}
        align="center"
        accessibilityRole="header"
        style={styles.title}
      >
        {t(step === 1 ? 'deletion.introTitle' : 'deletion.confirmTitle')}
      </AppText>
      {step === 1 ? (
        <AppText color="textMuted" align="center">
          {t(summary.scope === 'account' ? 'deletion.introAccount' : 'deletion.introLocal')}
        </AppText>
      ) : (
        <>
          <DeletionLosses summary={summary} />
          {failure === null && (
            <AppText variant="caption" color="textMuted" align="center" style={styles.warning}>
              {t('deletion.warning')}
            </AppText>
          )}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wheels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  title: { marginBottom: spacing.sm },
  warning: { marginTop: 10 },
});
