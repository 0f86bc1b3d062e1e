import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RichText } from '../../components';
import { getMayaDate } from '../../daily/mayaDate';
import { selectLocalDate } from '../../state/clockSlice';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme';
import { HighlandIllustration } from '../illustrations/HighlandIllustration';
import { Provenance } from '../Provenance';
import { ArticleSection } from './ArticleSection';

/** Indexed like `daySigns`. */
const KICHE_SIGN_NAMES = [
  'Imox',
  'Iq’',
  'Aq’ab’al',
  'K’at',
  'Kan',
  'Kame',
  'Kej',
  'Q’anil',
  'Toj',
  'Tz’i’',
  'B’atz’',
  'E',
  'Aj',
  'I’x',
  'Tz’ikin',
  'Ajmaq',
  'No’j',
  'Tijax',
  'Kawoq',
  'Ajpu',
];

const SOURCES = [
  'Van den Akker, hdl.handle.net/1887/61632',
  'Estrada Peña, Asociación Tikal, asociaciontikal.com',
  'Asociación Pop No’j, asociacionpopnoj.blogspot.com',
];

export function LivingMayaArticle(): ReactElement {
  const { t } = useTranslation('fieldNotes', { keyPrefix: 'livingMaya' });
  const { number, signIndex, dayName } = getMayaDate(useAppSelector(selectLocalDate));
  const kicheName = `${number} ${KICHE_SIGN_NAMES[signIndex]}`;
  return (
    <>
      <View style={styles.figure}>
        <HighlandIllustration />
        <RichText variant="caption" color="textMuted" boldColor="text" align="center">
          {t('caption')}
        </RichText>
      </View>
      <ArticleSection title={t('people.title')} body={t('people.body')} />
      <ArticleSection title={t('daykeepers.title')} body={t('daykeepers.body')} />
      <ArticleSection
        title={t('sameCount.title')}
        body={t('sameCount.body', { dayName, kicheName })}
      />
      <Provenance invented={t('invented')} sources={SOURCES} />
    </>
  );
}

const styles = StyleSheet.create({ figure: { gap: spacing.sm } });
