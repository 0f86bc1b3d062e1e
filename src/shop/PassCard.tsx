import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtIcon } from '../art/ArtIcon';
import { shopArt } from '../art/shopArt';
import { AppText, Card, Icon } from '../components';
import { useAppSelector } from '../state/hooks';
import { radii, spacing, useIsNarrow, useIsTextLarge, useTheme } from '../theme';
import { FIELD_KIT_INK, FREE_EXPLAINS_PER_DAY, PASS_REFILL } from '../wallet/inkRules';
import { selectIsPassActive } from './entitlementSlice';
import { PassOffer } from './PassOffer';
import { PassStatus } from './PassStatus';
import { SkyFill } from './SkyFill';

export function PassCard(): ReactElement {
  const { t } = useTranslation('shop');
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const isTextLarge = useIsTextLarge();
  const activePass = useAppSelector((state) =>
    selectIsPassActive(state) ? state.entitlement.pass : null,
  );
  const benefits = [
    t('pass.inkwell', { cap: PASS_REFILL.cap }),
    t('pass.explains', { hints: FREE_EXPLAINS_PER_DAY }),
    t('pass.fieldKit', { ink: FIELD_KIT_INK }),
    t('pass.noAds'),
  ];
  const title = (
    <AppText variant="title" accessibilityRole="header" style={styles.title}>
      {t('pass.title')}
    </AppText>
  );
  const benefitRows = benefits.map((benefit) => (
    <View key={benefit} style={styles.benefit}>
      <Icon icon="checkmark" size={17} color={colors.primary} />
      <AppText variant="caption" style={styles.benefitText}>
        {benefit}
      </AppText>
    </View>
  ));

  return (
    <Card borderColor="primary" style={styles.card} testID="pass-card">
      <SkyFill radius={radii.xl - 1} />
      {isNarrow || isTextLarge ? (
        <View style={styles.narrowSummary}>
          <View style={isTextLarge ? styles.stackedTitle : styles.summary}>
            {title}
            <ArtIcon art={shopArt.expeditionPass} size={isTextLarge ? 96 : 64} />
          </View>
          {benefitRows}
        </View>
      ) : (
        <View style={styles.summary}>
          <View style={styles.texts}>
            {title}
            {benefitRows}
          </View>
          <ArtIcon art={shopArt.expeditionPass} size={108} />
        </View>
      )}
      {activePass ? <PassStatus pass={activePass} /> : <PassOffer />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  narrowSummary: { gap: 3, marginTop: -spacing.sm },
  stackedTitle: { flexDirection: 'column-reverse' },
  title: { flexShrink: 1 },
  texts: { flex: 1, gap: 3, paddingLeft: 2 },
  benefit: { flexDirection: 'row', gap: 5 },
  benefitText: { flex: 1 },
});
