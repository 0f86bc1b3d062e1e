import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtIcon } from '../art/ArtIcon';
import { shopArt } from '../art/shopArt';
import { AppText, Icon } from '../components';
import { spacing, useIsNarrow, useIsTextLarge, useIsWide, useTheme } from '../theme';
import { FIELD_KIT_INK, FREE_EXPLAINS_PER_DAY, PASS_REFILL } from '../wallet/inkRules';

function Benefit({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  const isWide = useIsWide();
  return (
    <View style={[styles.benefit, isWide && styles.wideBenefit]}>
      <Icon icon="checkmark" size={isWide ? 24 : 17} color={colors.primary} />
      <AppText variant={isWide ? 'bodyLarge' : 'caption'} style={styles.benefitText}>
        {text}
      </AppText>
    </View>
  );
}

/** The name, picture and benefits of the Pass. */
export function PassSummary(): ReactElement {
  const { t } = useTranslation('shop');
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();
  const isTextLarge = useIsTextLarge();
  const benefits = [
    t('pass.inkwell', { cap: PASS_REFILL.cap }),
    t('pass.explains', { hints: FREE_EXPLAINS_PER_DAY }),
    t('pass.fieldKit', { ink: FIELD_KIT_INK }),
    t('pass.noAds'),
  ].map((text) => <Benefit key={text} text={text} />);
  const title = (
    <AppText variant={isWide ? 'display' : 'title'} accessibilityRole="header" style={styles.title}>
      {t('pass.title')}
    </AppText>
  );

  if (isNarrow || isTextLarge) {
    return (
      <View style={styles.narrowSummary}>
        <View style={isTextLarge ? styles.stackedTitle : styles.summary}>
          {title}
          <ArtIcon art={shopArt.expeditionPass} size={isTextLarge ? 96 : 64} />
        </View>
        {benefits}
      </View>
    );
  }
  return (
    <View style={styles.summary}>
      <View style={[styles.texts, isWide && styles.wideTexts]}>
        {title}
        {benefits}
      </View>
      <ArtIcon art={shopArt.expeditionPass} size={isWide ? 250 : 108} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  narrowSummary: { gap: 3, marginTop: -spacing.sm },
  stackedTitle: { flexDirection: 'column-reverse' },
  title: { flexShrink: 1 },
  texts: { flex: 1, gap: 3, paddingLeft: 2 },
  wideTexts: { gap: spacing.sm + 2 },
  benefit: { flexDirection: 'row', gap: 5 },
  wideBenefit: { gap: spacing.sm },
  benefitText: { flex: 1 },
});
