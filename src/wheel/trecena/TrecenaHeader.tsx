import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TRECENA_LENGTH } from '../../calendar/tzolkin';
import { AppText, RichText } from '../../components';
import { selectSolvedDayIndexes } from '../../progress/selectors';
import { useAppSelector } from '../../state/hooks';
import { spacing, useIsCompact } from '../../theme';
import { getTrecenaName } from '../dayNames';
import { GildingWheel } from '../GildingWheel';
import { selectOpenTrecena } from '../selectors';
import { selectPendingDayIndexes } from '../wheelDisplaySlice';
import { countSolvedDays, getFirstDayIndex, getTrecena } from '../wheelLayout';
import { createHeaderViewport } from './headerViewport';
import { HeaderVignette } from './HeaderVignette';

/** The title starts this far down the picture, below the slab. */
const TITLE_POSITION = 0.77;

/** The enlarged sector of `trecena` above its name. Render it in the dark theme. */
export function TrecenaHeader({ trecena }: { trecena: number }): ReactElement {
  const { t } = useTranslation('wheel');
  const window = useWindowDimensions();
  const isCompact = useIsCompact();
  const solvedDayIndexes = useAppSelector(selectSolvedDayIndexes);
  const openTrecena = useAppSelector(selectOpenTrecena);
  const allPendingDayIndexes = useAppSelector((state) => selectPendingDayIndexes(state, 'trecena'));
  const pendingDayIndexes = useMemo(
    () => allPendingDayIndexes.filter((dayIndex) => getTrecena(dayIndex) === trecena),
    [allPendingDayIndexes, trecena],
  );
  const viewport = useMemo(() => createHeaderViewport(trecena, window), [trecena, window]);
  const height = viewport.bounds.height * viewport.scale;
  const firstDayIndex = getFirstDayIndex(trecena);

  return (
    <View style={{ minHeight: height, paddingTop: height * TITLE_POSITION }}>
      <View style={styles.picture}>
        <GildingWheel
          screen="trecena"
          viewport={viewport}
          solvedDayIndexes={solvedDayIndexes}
          pendingDayIndexes={pendingDayIndexes}
          openTrecena={openTrecena}
        />
        <HeaderVignette width={window.width} height={height + 1} />
      </View>
      <View style={styles.titles}>
        <AppText
          variant={isCompact ? 'title' : 'headline'}
          align="center"
          accessibilityRole="header"
        >
          {t('trecena.title', { sign: getTrecenaName(trecena) })}
        </AppText>
        <RichText
          variant="caption"
          color="textMuted"
          boldColor="goldText"
          align="center"
          maxFontSizeMultiplier={1.4}
          testID="trecena-count"
        >
          {t('trecena.subtitle', {
            firstDay: firstDayIndex + 1,
            lastDay: firstDayIndex + TRECENA_LENGTH,
            solvedCount: countSolvedDays(trecena, solvedDayIndexes),
          })}
        </RichText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', top: 0, left: 0 },
  titles: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
