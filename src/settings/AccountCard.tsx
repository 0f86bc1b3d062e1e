import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectProfile } from '../account/accountSlice';
import { AppText, Icon, PressableBase } from '../components';
import { selectSolvedDayIndexes } from '../progress/selectors';
import { useAppSelector } from '../state/hooks';
import { radii, spacing, useIsNarrow, useIsTextLarge, useIsWide, useTheme } from '../theme';
import { WheelGraphic } from '../wheel/WheelGraphic';

function useWheelSize(): number {
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();
  if (isWide) return 460;
  return isNarrow ? 170 : 220;
}

export function AccountCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const wheelSize = useWheelSize();
  const isWide = useIsWide();
  const isTextLarge = useIsTextLarge();
  const profile = useAppSelector(selectProfile);
  const solvedDayIndexes = useAppSelector(selectSolvedDayIndexes);
  const count = solvedDayIndexes.length;

  function getSummary(): string {
    if (profile?.email) return t('account.signedInAs', { email: profile.email });
    if (profile) return t('account.signedIn');
    return count === 0 ? t('account.noDays') : t('account.localDays', { count });
  }

  const action = t(profile ? 'account.manage' : 'account.signIn');
  return (
    <PressableBase
      accessibilityLabel={t('account.title')}
      accessibilityHint={getSummary()}
      onPress={onPress}
      faceColor={colors.surface}
      borderColor={colors.border}
      radius={radii.xl}
      faceStyle={[styles.face, isWide && styles.wideFace]}
      testID="settings-account"
    >
      {!isTextLarge && (
        <View style={[styles.wheel, { right: -wheelSize * 0.33, bottom: -wheelSize * 0.46 }]}>
          <WheelGraphic size={wheelSize} solvedDayIndexes={solvedDayIndexes} />
        </View>
      )}
      <View style={[styles.texts, { marginRight: isTextLarge ? spacing.md : wheelSize * 0.67 }]}>
        <AppText variant={isWide ? 'display' : 'title'}>{t('account.title')}</AppText>
        <AppText variant={isWide ? 'bodyLarge' : 'caption'} color="textMuted">
          {getSummary()}
        </AppText>
        <View style={styles.action}>
          <AppText
            variant={isWide ? 'button' : 'bodyBold'}
            color="primary"
            style={styles.actionLabel}
          >
            {action}
          </AppText>
          <Icon icon="chevron-forward" size={16} color={colors.primary} />
        </View>
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 128, alignItems: 'stretch', overflow: 'hidden' },
  wideFace: { minHeight: 264, paddingLeft: spacing.md },
  // The rotation brings the first act, which is restored first, into the visible quarter.
  wheel: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  texts: { paddingLeft: spacing.md + 4, paddingVertical: 12 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
  actionLabel: { flexShrink: 1 },
});
