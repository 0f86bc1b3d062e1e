import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useRewardedAd } from '../ads/useRewardedAd';
import { icons } from '../art/icons';
import { AppText, Icon, PressableBase } from '../components';
import { spacing, useIsTextLarge, useTheme } from '../theme';
import { REWARDED_AD_INK } from './inkRules';

/** The low-Ink sheet's two ways to get Ink at once: a rewarded ad and the Shop. */
export function LowInkOffers({ onOpenShop }: { onOpenShop: () => void }): ReactElement {
  const { t } = useTranslation('wallet');
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const ad = useRewardedAd();
  const adColor = ad.isExhausted ? 'textMuted' : 'onPrimary';
  return (
    <>
      <PressableBase
        accessibilityLabel={ad.accessibilityLabel}
        accessibilityHint={ad.caption}
        aria-busy={ad.isLoading}
        isDisabled={ad.isExhausted}
        onPress={() => void ad.watchAd()}
        faceColor={ad.isExhausted ? colors.surface : colors.primary}
        baseColor={ad.isExhausted ? colors.surface : colors.primaryBase}
        borderColor={ad.isExhausted ? colors.border : undefined}
        style={styles.ad}
        faceStyle={styles.face}
        testID="low-ink-watch-ad"
      >
        {ad.isLoading ? (
          <ActivityIndicator color={colors[adColor]} style={styles.spinner} />
        ) : (
          !isTextLarge && <Icon icon="play-circle-outline" size={26} color={colors[adColor]} />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyBold" color={adColor}>
            {t('lowInk.watchAd')}
          </AppText>
          <AppText variant="caption" color={adColor}>
            {ad.caption}
          </AppText>
        </View>
        <View style={styles.reward}>
          <Icon icon={icons.inkDrop} size={18} color={colors[adColor]} />
          <AppText variant="button" color={adColor}>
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
        {!isTextLarge && <Icon icon={icons.inkPot} size={26} color={colors.text} />}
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
  // Stays opaque while disabled, because its caption says when ads return.
  ad: { opacity: 1 },
  spinner: { width: 26 },
  texts: { flex: 1 },
  reward: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
