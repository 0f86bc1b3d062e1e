import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { daySigns } from '../art/daySigns';
import { icons } from '../art/icons';
import { AppText, Icon, Plate, type PlateVariant } from '../components';
import { formatDate } from '../i18n/format';
import { useLocale } from '../i18n/useLocale';
import { selectLocalDate } from '../state/clockSlice';
import { useAppSelector } from '../state/hooks';
import { addDays } from '../state/localDate';
import { spacing, useIsNarrow, useIsWide, useTheme } from '../theme';
import { getMayaDate } from './mayaDate';
import {
  selectDailyRecords,
  selectDailyStatus,
  selectStreak,
  selectUnfinishedYesterdayRecord,
} from './selectors';
import { getStreakThrough } from './streak';
import { getWeekDays, type WeekDay, type WeekDayStatus } from './week';

const PLATE_VARIANTS: Record<WeekDayStatus, PlateVariant> = {
  solved: 'gold',
  open: 'outlined',
  missed: 'dim',
  upcoming: 'dim',
};

function usePlateSize(): number {
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();
  if (isWide) return 62;
  return isNarrow ? 38 : 44;
}

function WeekDayPlate({ day, isToday }: { day: WeekDay; isToday: boolean }): ReactElement {
  const { t } = useTranslation('daily');
  const locale = useLocale();
  const plateSize = usePlateSize();
  const { dayName, signIndex } = getMayaDate(day.date);
  const date = formatDate(day.date, locale, 'weekdayDayMonth');
  return (
    <View
      accessible
      accessibilityLabel={t(`week.${day.status}`, { date, dayName })}
      style={styles.day}
    >
      <View style={day.status === 'upcoming' && styles.upcoming}>
        <Plate art={daySigns[signIndex]} size={plateSize} variant={PLATE_VARIANTS[day.status]} />
      </View>
      <AppText
        variant={isToday ? 'captionBold' : 'caption'}
        color={isToday ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={1.1}
      >
        {isToday ? t('week.today') : formatDate(day.date, locale, 'weekday')}
      </AppText>
    </View>
  );
}

/** The streak, and this week's days under their real day signs. */
export function StreakWeek(): ReactElement {
  const { t } = useTranslation('daily');
  const { colors } = useTheme();
  const today = useAppSelector(selectLocalDate);
  const records = useAppSelector(selectDailyRecords);
  const streak = useAppSelector(selectStreak);
  const status = useAppSelector((state) => selectDailyStatus(state, today));
  const hasUnfinishedYesterday = useAppSelector(selectUnfinishedYesterdayRecord) !== undefined;

  function getPrompt(): string {
    if (hasUnfinishedYesterday)
      return t('streak.rescue', { length: getStreakThrough(records, addDays(today, -1)) });
    if (status === 'solved') return t('streak.kept');
    if (streak === 0) return t('streak.start');
    return t('streak.extend', { length: getStreakThrough(records, today) });
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.streak}>
          <Icon
            icon={icons.streak}
            size={24}
            color={streak > 0 ? colors.primary : colors.textMuted}
          />
          <AppText variant="heading" accessibilityRole="header" style={styles.streakLabel}>
            {streak > 0 ? t('streak.length', { count: streak }) : t('streak.none')}
          </AppText>
        </View>
        {status !== 'locked' && (
          <AppText variant="caption" color={status === 'solved' ? 'goldText' : 'textMuted'}>
            {getPrompt()}
          </AppText>
        )}
      </View>
      <View style={styles.week}>
        {getWeekDays(records, today).map((day) => (
          <WeekDayPlate key={day.date} day={day} isToday={day.date === today} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  streak: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  streakLabel: { flexShrink: 1 },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
  upcoming: { opacity: 0.55 },
});
