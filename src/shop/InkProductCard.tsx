import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtIcon } from '../art/ArtIcon';
import { shopArt } from '../art/shopArt';
import { AppText, Card } from '../components';
import { radii, spacing, useIsNarrow, useIsTextLarge } from '../theme';
import { PriceButton } from './PriceButton';

interface InkProductCardProps {
  productId: 'inkPot' | 'inkChest';
  ink: number;
}

export function InkProductCard({ productId, ink }: InkProductCardProps): ReactElement {
  const { t } = useTranslation('shop');
  const isNarrow = useIsNarrow();
  const isTextLarge = useIsTextLarge();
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
            {t(`products.${productId}`)}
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
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm - 2 },
  texts: { flex: 1 },
});
