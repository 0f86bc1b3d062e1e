import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TZOLKIN_LENGTH } from '../../calendar/tzolkin';
import { AppText, RichText, stripMarkup, textStyles } from '../../components';
import { selectSolvedDayIndexes } from '../../progress/selectors';
import { useAppSelector } from '../../state/hooks';
import { fontFamilies, fontSizes, spacing } from '../../theme';
import { getTrecenaName } from '../dayNames';
import { selectCurrentTrecena, selectOpenTrecena } from '../selectors';
import { formatAct, getAct } from '../wheelLayout';
import { MAX_FONT_SCALE } from './constants';

function useOverline(solvedCount: number): string {
  const { t } = useTranslation('wheel');
  const trecena = useAppSelector(selectCurrentTrecena);
  const isOpen = useAppSelector(selectOpenTrecena) !== null;
  if (trecena === undefined) return t('header.complete');
  if (solvedCount === 0) return t('header.fresh');
  if (!isOpen) return t('header.actsComplete', { act: formatAct(getAct(trecena) - 1) });
  return t('header.current', { act: formatAct(getAct(trecena)), sign: getTrecenaName(trecena) });
}

/** The game's name on a fresh wheel; afterwards the count of restored days. */
export function WheelHeading(): ReactElement {
  const { t } = useTranslation('wheel');
  const solvedCount = useAppSelector(selectSolvedDayIndexes).length;
  const overline = useOverline(solvedCount);
  return (
    <View style={styles.heading} accessible accessibilityRole="header">
      <AppText
        variant="overline"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {overline}
      </AppText>
      {solvedCount === 0 ? (
        <AppText variant="display" align="center" allowFontScaling={false}>
          {t('header.appName')}
        </AppText>
      ) : (
        <RichText
          variant="prose"
          align="center"
          boldColor="goldText"
          boldStyle={textStyles.display}
          allowFontScaling={false}
          style={styles.count}
          testID="wheel-count"
        >
          {t(solvedCount === TZOLKIN_LENGTH ? 'header.countComplete' : 'header.count', {
            solvedCount,
          })}
        </RichText>
      )}
    </View>
  );
}

/** The heading of a small screen, which sits in the top bar. */
export function CompactWheelHeading(): ReactElement {
  const { t } = useTranslation('wheel');
  const solvedCount = useAppSelector(selectSolvedDayIndexes).length;
  if (solvedCount === 0) {
    return (
      <AppText
        variant="title"
        align="center"
        accessibilityRole="header"
        allowFontScaling={false}
        numberOfLines={1}
      >
        {t('header.appName')}
      </AppText>
    );
  }
  return (
    <RichText
      variant="prose"
      align="right"
      boldColor="goldText"
      boldStyle={textStyles.title}
      allowFontScaling={false}
      accessibilityRole="header"
      accessibilityLabel={stripMarkup(t('header.count', { solvedCount }))}
      style={styles.compactCount}
      testID="wheel-count"
    >
      {t('header.countShort', { solvedCount })}
    </RichText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
  count: {
    fontFamily: fontFamilies.serif,
    fontSize: fontSizes.lg,
    lineHeight: textStyles.display.lineHeight,
    height: textStyles.display.lineHeight + 2,
  },
  compactCount: { lineHeight: textStyles.title.lineHeight },
});
