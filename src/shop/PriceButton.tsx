import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, Icon, PressableBase } from '../components';
import type { ProductId } from '../services/billing';
import { spacing, useIsWide, useTheme } from '../theme';
import { useOffer } from './useOffer';

export const PRICE_BUTTON_WIDTH = 76;
export const REGULAR_PRICE_BUTTON_HEIGHT = 54;

interface PriceButtonProps {
  productId: ProductId;
  caption?: string;
  /** A tablet always shows the regular size. */
  size?: 'regular' | 'small';
  isPrimary?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Buys `productId`. Shows the store's price, or why there is none. */
export function PriceButton({
  productId,
  caption,
  size = 'small',
  isPrimary = false,
  style,
}: PriceButtonProps): ReactElement {
  const { t } = useTranslation('shop');
  const { colors } = useTheme();
  const offer = useOffer(productId);
  const isWide = useIsWide();
  const isSmall = size === 'small' && !isWide;
  const isFilled = isPrimary && offer.displayPrice !== undefined;
  const contentColor = isFilled ? 'onPrimary' : 'text';
  const isBusy = offer.status === 'loading' || offer.status === 'purchasing';

  return (
    <PressableBase
      accessibilityLabel={offer.accessibilityLabel}
      accessibilityHint={caption}
      aria-busy={isBusy}
      isDisabled={offer.isDisabled}
      onPress={offer.purchase}
      faceColor={isFilled ? colors.primary : colors.surfaceRaised}
      baseColor={isFilled ? colors.primaryBase : colors.base}
      borderColor={isFilled ? undefined : colors.border}
      faceStyle={[styles.face, !isSmall && styles.regularFace]}
      style={[styles.button, style]}
      testID={`buy-${productId}`}
    >
      <View style={styles.price}>
        {isBusy && <ActivityIndicator color={colors[contentColor]} />}
        {offer.status === 'unavailable' && (
          <Icon icon="cloud-offline-outline" size={20} color={colors.text} />
        )}
        {offer.status === 'pending' && (
          <AppText variant="captionBold" color={contentColor} maxFontSizeMultiplier={1.3}>
            {t('price.pending')}
          </AppText>
        )}
        {offer.status === 'available' && (
          <AppText
            variant={isSmall ? 'bodyBold' : 'button'}
            color={contentColor}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {offer.displayPrice}
          </AppText>
        )}
      </View>
      {caption !== undefined && (
        <AppText
          variant={isSmall ? 'small' : 'caption'}
          color={isFilled ? 'onPrimary' : 'textMuted'}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </AppText>
      )}
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: PRICE_BUTTON_WIDTH },
  face: { minHeight: 40, paddingHorizontal: spacing.sm - 2, paddingVertical: 2 },
  regularFace: { minHeight: REGULAR_PRICE_BUTTON_HEIGHT },
  price: { minHeight: 21, justifyContent: 'center' },
});
