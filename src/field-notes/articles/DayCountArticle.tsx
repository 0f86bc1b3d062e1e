import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { daySigns } from '../../art/daySigns';
import { getDaySignName } from '../../calendar/tzolkin';
import { AppText, Plate, RichText } from '../../components';
import { getMayaDate } from '../../daily/mayaDate';
import { selectLocalDate } from '../../state/clockSlice';
import { useAppSelector } from '../../state/hooks';
import { spacing, useIsCompact, useIsWide } from '../../theme';
import { DayRings } from '../illustrations/DayRings';
import { Provenance } from '../Provenance';
import { ArticleSection } from './ArticleSection';

const SOURCES = [
  'S. G. Morley, An Introduction to the Study of the Maya Hieroglyphs (1915)',
  'H. Kettunen & C. Helmke, Introduction to Maya Hieroglyphs (2011)',
];

function useRingsSize(): number {
  const isCompact = useIsCompact();
  const isWide = useIsWide();
  if (isWide) return 480;
  return isCompact ? 240 : 310;
}

export function DayCountArticle(): ReactElement {
  const { t } = useTranslation('fieldNotes', { keyPrefix: 'dayCount' });
  const isWide = useIsWide();
  const ringsSize = useRingsSize();
  const { number, signIndex, dayName } = getMayaDate(useAppSelector(selectLocalDate));
  const glosses = t('glosses', { returnObjects: true });
  return (
    <>
      <View style={styles.figure}>
        <DayRings number={number} signIndex={signIndex} size={ringsSize} />
        <RichText color="textMuted" boldColor="primary">
          {t('today', { dayName })}
        </RichText>
      </View>
      <ArticleSection title={t('cycles.title')} body={t('cycles.body')} />
      <ArticleSection title={t('signs.title')} body={t('signs.body')} />
      <View style={styles.signs}>
        {daySigns.map((art, index) => (
          <View key={index} accessible style={[styles.sign, isWide && styles.wideSign]}>
            <Plate
              art={art}
              size={isWide ? 72 : 52}
              variant={index === signIndex ? 'jade' : 'limestone'}
            />
            <AppText variant="captionBold" align="center" maxFontSizeMultiplier={1.3}>
              {getDaySignName(index)}
            </AppText>
            <AppText variant="small" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
              {glosses[index]}
            </AppText>
          </View>
        ))}
      </View>
      <ArticleSection title={t('name.title')} body={t('name.body')} />
      <Provenance invented={t('invented')} sources={SOURCES} />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: spacing.sm },
  signs: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  sign: { width: '25%', alignItems: 'center', gap: 1 },
  wideSign: { width: '20%' },
});
