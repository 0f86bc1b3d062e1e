import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtIcon } from '../art/ArtIcon';
import { shopArt } from '../art/shopArt';
import { AppText, Card } from '../components';
import { radii, spacing, useIsNarrow, useIsTextLarge, useIsWide } from '../theme';
import { PriceButton } from './PriceButton';

interface InkProductCardProps {
  productId: 'inkPot' | 'inkChest';
  ink: number;
}

export function InkProductCard({ productId, ink }: InkProductCardProps): ReactElement {
  const { t } = useTranslation('shop');
  const isNarrow = useIsNarrow();
  const isTextLarge = useIsTextLarge();
  const isWide = useIsWide();
  const name = t(`products.${productId}`);

  if (isWide) {
    return (
      <Card style={styles.wideCard}>
        <ArtIcon art={shopArt[productId]} size={156} />
        <View style={styles.texts}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="display" color="ink">
            +{ink}
          </AppText>
          <PriceButton productId={productId} style={styles.widePrice} />
        </View>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={!isTextLarge && styles.summary}>
        <ArtIcon art={shopArt[productId]} size={isNarrow ? 52 : 60} />
        <View style={!isTextLarge && styles.texts}>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={isTextLarge ? 1.6 : 1.2}
          >
            {name}
          </AppText>
          <AppText variant="title" color="ink">
            +{ink}
          </AppText>
        </View>
      </View>
      <PriceButton productId={productId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.lg,
  },
  wideCard: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  widePrice: { marginTop: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm - 2 },
  texts: { flex: 1 },
});
