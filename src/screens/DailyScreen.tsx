import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { icons } from '../art/icons';
import { AppText, EnterView, IconButton, RichText, Screen, TopBar } from '../components';
import { DailyAction } from '../daily/DailyAction';
import { DailyCard } from '../daily/DailyCard';
import { DailyMonument } from '../daily/DailyMonument';
import { getMayaDate } from '../daily/mayaDate';
import { LINTEL, STELA, type Monument } from '../daily/monuments';
import { selectUnfinishedYesterdayRecord } from '../daily/selectors';
import { StreakWeek } from '../daily/StreakWeek';
import { useDailyAssignment } from '../daily/useDailyAssignment';
import { YesterdayRow } from '../daily/YesterdayRow';
import { HorizonSection } from '../field-notes/HorizonSection';
import { useContentWidth } from '../field-notes/useContentWidth';
import { formatDate } from '../i18n/format';
import { useLocale } from '../i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { selectLocalDate } from '../state/clockSlice';
import { useAppSelector } from '../state/hooks';
import { addDays } from '../state/localDate';
import { MAX_CONTENT_WIDTH, spacing, useIsCompact, useIsTextLarge } from '../theme';

/** Below this height the stela's captions are smaller than 12 pt. */
const MIN_STELA_HEIGHT = 310;
const MAX_STELA_HEIGHT = 680;
const MIN_LINTEL_HEIGHT = 192;
/** The height of everything but the monument, at the default font size. */
const CONTENT_HEIGHT = 402;
const YESTERDAY_ROW_HEIGHT = 72;
const LONG_COUNT_HEIGHT = 32;

/** Returns the stela if the window has room for it, and otherwise the lintel. */
function useMonument(hasYesterdayRow: boolean): { monument: Monument; height: number } {
  const { top, bottom } = useSafeAreaInsets();
  const contentWidth = useContentWidth(MAX_CONTENT_WIDTH);
  const usedHeight = top + bottom + CONTENT_HEIGHT + (hasYesterdayRow ? YESTERDAY_ROW_HEIGHT : 0);
  const freeHeight = useWindowDimensions().height - usedHeight;
  if (freeHeight >= MIN_STELA_HEIGHT) {
    return { monument: STELA, height: Math.min(MAX_STELA_HEIGHT, freeHeight) };
  }
  const fullWidthHeight = (contentWidth * LINTEL.viewBox.height) / LINTEL.viewBox.width;
  const height = Math.max(MIN_LINTEL_HEIGHT, Math.min(fullWidthHeight, freeHeight));
  return { monument: LINTEL, height };
}

export function DailyScreen({ navigation }: ScreenProps<'Daily'>): ReactElement {
  const { t } = useTranslation('daily');
  const locale = useLocale();
  const isCompact = useIsCompact();
  // The main action moves to the footer where the card would be out of view.
  const isActionInFooter = useIsTextLarge() || isCompact;
  const today = useAppSelector(selectLocalDate);
  const yesterdayRecord = useAppSelector(selectUnfinishedYesterdayRecord);
  const { monument, height } = useMonument(yesterdayRecord !== undefined);
  useDailyAssignment(today);

  const { dayName, longCount } = getMayaDate(today);
  const action = <DailyAction date={today} />;
  const header = (
    <TopBar
      onBack={() => navigation.goBack()}
      overline={t('overline', {
        date: formatDate(today, locale, isCompact ? 'dayMonth' : 'weekdayDayMonth'),
      })}
      trailing={
        <IconButton
          icon={icons.fieldNotes}
          accessibilityLabel={t('aboutDate')}
          onPress={() => navigation.navigate('Article', { articleId: 'dayCount' })}
        />
      }
    >
      <AppText
        variant={isCompact ? 'headline' : 'display'}
        align="center"
        accessibilityRole="header"
      >
        {dayName}
      </AppText>
    </TopBar>
  );

  return (
    <Screen
      header={header}
      footer={isActionInFooter && action}
      contentStyle={styles.content}
      testID="daily-screen"
    >
      <HorizonSection horizonY={LONG_COUNT_HEIGHT + height}>
        <RichText
          color="textMuted"
          boldColor="text"
          maxFontSizeMultiplier={1.3}
          style={styles.longCount}
        >
          {t('longCount', { longCount })}
        </RichText>
        <View
          accessible
          accessibilityRole="image"
          accessibilityLabel={t('stelaLabel', { longCount, dayName })}
        >
          <DailyMonument monument={monument} date={today} height={height} />
        </View>
      </HorizonSection>
      <StreakWeek />
      <EnterView style={[styles.cards, isActionInFooter && styles.compactCards]}>
        <DailyCard date={today}>{!isActionInFooter && action}</DailyCard>
        {yesterdayRecord && (
          <YesterdayRow date={addDays(today, -1)} typeId={yesterdayRecord.typeId} />
        )}
      </EnterView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  longCount: { height: LONG_COUNT_HEIGHT },
  cards: { gap: spacing.md, marginTop: spacing.md },
  // Only one card is in view, and yesterday's has no button in the footer.
  compactCards: { flexDirection: 'column-reverse', marginTop: spacing.sm },
});
