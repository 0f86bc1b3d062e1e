import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useRewardedAd } from '../ads/useRewardedAd';
import { shopArt } from '../art/shopArt';
import { AppText, Icon, ListGroup, PressableBase } from '../components';
import { formatCountdown } from '../i18n/format';
import { useAppSelector } from '../state/hooks';
import { useNow } from '../state/useNow';
import { spacing, useIsWide, useTheme } from '../theme';
import { LANTERN_DURATION_MS, LANTERN_HOURS, REWARDED_AD_INK } from '../wallet/inkRules';
import { ProgressBar } from '../wallet/ProgressBar';
import { selectIsLanternActive, selectLanternUntil } from '../wallet/selectors';
import { PRICE_BUTTON_WIDTH, PriceButton, REGULAR_PRICE_BUTTON_HEIGHT } from './PriceButton';
import { ProductRow } from './ProductRow';

function LanternTime({ endsAt }: { endsAt: number }): ReactElement {
  const { t } = useTranslation('shop');
  const remainingMs = Math.max(0, endsAt - useNow());
  return (
    <View style={styles.lanternTime}>
      <AppText variant="captionBold" color="ink">
        {t('lantern.lit', { time: formatCountdown(remainingMs) })}
      </AppText>
      <ProgressBar fraction={remainingMs / LANTERN_DURATION_MS} />
    </View>
  );
}

function LanternRow(): ReactElement {
  const { t } = useTranslation('shop');
  const isLit = useAppSelector(selectIsLanternActive);
  const lanternUntil = useAppSelector(selectLanternUntil);
  return (
    <ProductRow
      art={shopArt.lantern}
      title={t('products.lantern')}
      description={t('lantern.description')}
      details={isLit && lanternUntil !== null && <LanternTime endsAt={lanternUntil} />}
    >
      <PriceButton
        productId="lantern"
        caption={t(isLit ? 'lantern.extension' : 'lantern.duration', { hours: LANTERN_HOURS })}
      />
    </ProductRow>
  );
}

function RemoveAdsRow(): ReactElement {
  const { t } = useTranslation('shop');
  const { colors } = useTheme();
  const isOwned = useAppSelector((state) => state.entitlement.removeAds);
  return (
    <ProductRow
      art={shopArt.removeAds}
      title={t('products.removeAds')}
      description={t('removeAds.description')}
    >
      {isOwned ? (
        <View style={styles.owned}>
          <Icon icon="checkmark-circle" size={22} color={colors.primary} />
          <AppText variant="captionBold" color="primary">
            {t('price.owned')}
          </AppText>
        </View>
      ) : (
        <PriceButton productId="removeAds" />
      )}
    </ProductRow>
  );
}

function RewardedAdRow(): ReactElement {
  const { t } = useTranslation('shop');
  const { colors } = useTheme();
  const isWide = useIsWide();
  const ad = useRewardedAd();
  return (
    <ProductRow
      art={shopArt.rewardedAd}
      title={t('rewardedAd.title', { ink: REWARDED_AD_INK })}
      description={ad.caption}
    >
      <PressableBase
        accessibilityLabel={ad.accessibilityLabel}
        aria-busy={ad.isLoading}
        isDisabled={ad.isExhausted}
        onPress={() => void ad.watchAd()}
        borderColor={colors.border}
        faceStyle={[styles.watchFace, isWide && styles.wideWatchFace]}
        testID="watch-ad"
      >
        {ad.isLoading ? (
          <ActivityIndicator color={colors.text} />
        ) : (
          <AppText variant={isWide ? 'button' : 'bodyBold'} maxFontSizeMultiplier={1.3}>
            {t('rewardedAd.watch')}
          </AppText>
        )}
      </PressableBase>
    </ProductRow>
  );
}

/** The Lantern, Remove Ads and the rewarded ad. */
export function ExtrasList(): ReactElement {
  const isWide = useIsWide();
  const Group = isWide ? View : ListGroup;
  return (
    <Group style={isWide && styles.cards}>
      <LanternRow />
      <RemoveAdsRow />
      <RewardedAdRow />
    </Group>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.md },
  lanternTime: { gap: 3, marginRight: spacing.xs },
  wideWatchFace: { minHeight: REGULAR_PRICE_BUTTON_HEIGHT },
  owned: { minWidth: PRICE_BUTTON_WIDTH, alignItems: 'center' },
  watchFace: { minWidth: PRICE_BUTTON_WIDTH, minHeight: 40, paddingHorizontal: spacing.sm - 2 },
});
