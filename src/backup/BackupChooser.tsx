import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon, Sheet, TextButton } from '../components';
import { useLocale } from '../i18n/useLocale';
import { selectLocalDate } from '../state/clockSlice';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { spacing, useIsCompact, useTheme } from '../theme';
import { chooseCopy, postponeChoice, type CopyChoice } from './backupCommands';
import type { CloudCopy } from './backupPayload';
import { CopyOption } from './CopyOption';
import { describeTimestamp } from './describeTimestamp';
import { countExclusiveDays } from './mergeCopies';

/** Screens that may show a day which the cloud copy has not opened or solved. */
const DAY_ROUTE_NAMES: readonly string[] = ['Trecena', 'Puzzle', 'Solve'];

interface BackupChooserProps {
  cloudCopy: CloudCopy;
  isVisible: boolean;
  onHidden: () => void;
}

/** Asks which of two copies to keep. The one with more gold days is preselected. */
export function BackupChooser({
  cloudCopy,
  isVisible,
  onHidden,
}: BackupChooserProps): ReactElement {
  const { t } = useTranslation('backup');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const locale = useLocale();
  const isCompact = useIsCompact();
  const today = useAppSelector(selectLocalDate);
  // Read once, so that the sheet does not show the result of the choice while it closes.
  const [local] = useState({ solvedPieces: useAppSelector((state) => state.solvedPieces) });
  const cloud = cloudCopy.payload;

  const localOnlyCount = countExclusiveDays(local, cloud);
  const cloudOnlyCount = countExclusiveDays(cloud, local);
  const [choice, setChoice] = useState<'local' | 'cloud'>(
    cloudOnlyCount > localOnlyCount ? 'cloud' : 'local',
  );
  const lostDayCount = choice === 'cloud' ? localOnlyCount : cloudOnlyCount;
  const lossText = t(choice === 'cloud' ? 'chooser.onlyLocal' : 'chooser.onlyCloud', {
    count: lostDayCount,
  });

  const localDayIndexes = Object.keys(local.solvedPieces).map(Number);
  const solveTimes = Object.values(local.solvedPieces).map((piece) => piece.solvedAt);
  const lastSolve =
    solveTimes.length > 0 ? describeTimestamp(Math.max(...solveTimes), today, locale) : null;
  const lastSave = describeTimestamp(cloudCopy.updatedAt, today, locale);

  const buttonSize = isCompact ? 'small' : 'regular';
  const keepLabel = t(choice === 'cloud' ? 'chooser.keepCloud' : 'chooser.keepLocal');
  const combineLabel = t('chooser.keepBoth', { dayCount: localDayIndexes.length + cloudOnlyCount });
  const postpone = (): void => void dispatch(postponeChoice());

  function applyChoice(copyChoice: CopyChoice): void {
    // A tap on the closing sheet must not answer a newer conflict.
    if (!isVisible) return;
    // The root navigator has no state until the first navigation.
    const isDayShown = navigation
      .getState()
      ?.routes.some(({ name }) => DAY_ROUTE_NAMES.includes(name));
    if (copyChoice === 'cloud' && isDayShown) {
      navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Wheel' }] }));
    }
    void dispatch(chooseCopy(copyChoice));
  }

  const footer = (
    <>
      <Button
        size={buttonSize}
        label={keepLabel}
        accessibilityLabel={keepLabel}
        onPress={() => applyChoice(choice)}
        testID="keep-copy"
      />
      {localOnlyCount > 0 && cloudOnlyCount > 0 && (
        <Button
          size={buttonSize}
          variant="secondary"
          icon="git-merge-outline"
          label={combineLabel}
          accessibilityLabel={combineLabel}
          onPress={() => applyChoice('both')}
          testID="combine-copies"
        />
      )}
      <TextButton
        color="textMuted"
        label={t('chooser.later')}
        accessibilityLabel={t('chooser.later')}
        onPress={postpone}
        testID="decide-later"
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={postpone}
      onHidden={onHidden}
      footer={footer}
      testID="backup-chooser"
    >
      <AppText variant={isCompact ? 'heading' : 'title'} align="center" accessibilityRole="header">
        {t('chooser.title')}
      </AppText>
      <AppText variant={isCompact ? 'caption' : 'body'} color="textMuted" align="center">
        {t('chooser.body')}
      </AppText>
      <View style={styles.options} accessibilityRole="radiogroup">
        <CopyOption
          title={t('chooser.local')}
          icon="phone-portrait-outline"
          caption={
            lastSolve
              ? t(`chooser.solved.${lastSolve.day}`, lastSolve.values)
              : t('chooser.nothingSolved')
          }
          solvedDayIndexes={localDayIndexes}
          isSelected={choice === 'local'}
          onSelect={() => setChoice('local')}
          testID="local-copy"
        />
        <CopyOption
          title={t('chooser.cloud')}
          icon="cloud-outline"
          caption={t(`chooser.saved.${lastSave.day}`, lastSave.values)}
          solvedDayIndexes={Object.keys(cloud.solvedPieces).map(Number)}
          isSelected={choice === 'cloud'}
          onSelect={() => setChoice('cloud')}
          testID="cloud-copy"
        />
      </View>
      <View style={styles.consequence} aria-live="polite">
        <Icon
          icon={lostDayCount > 0 ? 'alert-circle' : 'checkmark-circle'}
          size={18}
          color={lostDayCount > 0 ? colors.error : colors.primary}
        />
        <AppText
          variant="caption"
          color={lostDayCount > 0 ? 'error' : 'textMuted'}
          style={styles.consequenceText}
        >
          {lostDayCount > 0 ? lossText : t('chooser.nothingLost')}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm, marginVertical: 12 },
  consequence: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  consequenceText: { flexShrink: 1 },
});
