import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useRewardedAd } from '../ads/useRewardedAd';
import { icons } from '../art/icons';
import { AppText, Icon, PressableBase } from '../components';
import { spacing, useTheme } from '../theme';
import { REWARDED_AD_INK } from './inkRules';

/** The low-Ink sheet's two ways to get Ink at once: a rewarded ad and the Shop. */
export function LowInkOffers({ onOpenShop }: { onOpenShop: () => void }): ReactElement {
  const { t } = useTranslation('wallet');
  const { colors } = useTheme();
  const ad = useRewardedAd();
  return (
    <>
      <PressableBase
        accessibilityLabel={ad.accessibilityLabel}
        accessibilityHint={ad.caption}
        aria-busy={ad.isLoading}
        isDisabled={ad.isExhausted}
        onPress={() => void ad.watchAd()}
        faceColor={colors.primary}
        baseColor={colors.primaryBase}
        faceStyle={styles.face}
        testID="low-ink-watch-ad"
      >
        {ad.isLoading ? (
          <ActivityIndicator color={colors.onPrimary} style={styles.spinner} />
        ) : (
          <Icon icon="play-circle-outline" size={26} color={colors.onPrimary} />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyBold" color="onPrimary">
            {t('lowInk.watchAd')}
          </AppText>
          <AppText variant="caption" color="onPrimary">
            {ad.caption}
          </AppText>
        </View>
        <View style={styles.reward}>
          <Icon icon={icons.inkDrop} size={18} color={colors.onPrimary} />
          <AppText variant="button" color="onPrimary">
            +{REWARDED_AD_INK}
          </AppText>
        </View>
      </PressableBase>
      <PressableBase
        accessibilityLabel={t('lowInk.shop')}
        onPress={onOpenShop}
        borderColor={colors.border}
        faceStyle={styles.face}
        testID="low-ink-shop"
      >
        <Icon icon={icons.inkPot} size={26} color={colors.text} />
        <View style={styles.texts}>
          <AppText variant="bodyBold">{t('lowInk.shop')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('lowInk.shopNote')}
          </AppText>
        </View>
        <Icon icon="chevron-forward" size={18} color={colors.textMuted} />
      </PressableBase>
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 54,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  spinner: { width: 26 },
  texts: { flex: 1 },
  reward: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
