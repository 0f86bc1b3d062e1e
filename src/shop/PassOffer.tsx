import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, TextButton } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppSelector } from '../state/hooks';
import { spacing } from '../theme';
import { PriceButton } from './PriceButton';
import { getYearlySavingPercent } from './yearlySaving';

/** The two Pass prices with their renewal terms. */
export function PassOffer(): ReactElement {
  const { t } = useTranslation('shop');
  const navigation = useAppNavigation();
  const percent = useAppSelector((state) => getYearlySavingPercent(state.shop.products));
  return (
    <View>
      <View style={styles.prices}>
        <PriceButton
          productId="passMonthly"
          size="regular"
          caption={t('pass.monthly')}
          style={styles.price}
        />
        <PriceButton
          productId="passYearly"
          size="regular"
          isPrimary
          caption={percent > 0 ? t('pass.yearlySaving', { percent }) : t('pass.yearly')}
          style={styles.price}
        />
      </View>
      <AppText variant="small" color="textMuted" align="center">
        {t('pass.renewal')}
      </AppText>
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map((documentId) => (
          <TextButton
            key={documentId}
            size="small"
            label={t(`pass.${documentId}`)}
            accessibilityLabel={t(`pass.${documentId}`)}
            onPress={() => navigation.navigate('Document', { documentId })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  price: { flex: 1 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
  },
});
