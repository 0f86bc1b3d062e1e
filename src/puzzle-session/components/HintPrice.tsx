import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { icons } from '../../art/icons';
import { AppText, Icon } from '../../components';
import { useTheme } from '../../theme';
import type { HintOffer } from '../useHintOffers';

/** An Ink amount, "free", or a tick for a level that is already paid. */
export function HintPrice({ price }: Pick<HintOffer, 'price'>): ReactElement {
  const { t } = useTranslation('puzzleSession');
  const { colors } = useTheme();
  if (price === 'paid') return <Icon icon="checkmark-circle" size={18} color={colors.ink} />;
  return (
    <View style={styles.price}>
      {price > 0 && <Icon icon={icons.inkDrop} size={14} color={colors.ink} />}
      <AppText
        variant={price > 0 ? 'bodyBold' : 'captionBold'}
        color="ink"
        maxFontSizeMultiplier={1.3}
      >
        {price > 0 ? price : t('hints.free')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});
