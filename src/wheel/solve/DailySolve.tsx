import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { icons } from '../../art/icons';
import { Icon } from '../../components';
import { selectDailyRecord, selectStreak } from '../../daily/selectors';
import { formatDate } from '../../i18n/format';
import { useLocale } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectLocalDate } from '../../state/clockSlice';
import { useAppSelector } from '../../state/hooks';
import type { LocalDate } from '../../state/localDate';
import { goldRamp } from '../../theme';
import { getDayIndexOfDate } from '../dayNames';
import { ProgressRow } from './ProgressRow';
import { SolveLayout } from './SolveLayout';

/** Gilds the real day sign of `date` and shows the streak. */
export function DailySolve({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('wheel');
  const locale = useLocale();
  const navigation = useAppNavigation();
  const record = useAppSelector((state) => selectDailyRecord(state, date));
  const streak = useAppSelector(selectStreak);
  const isToday = useAppSelector(selectLocalDate) === date;
  if (!record) throw new Error(`No daily record for date "${date}"`);

  const showDaily = (): void => navigation.popTo('Daily');
  return (
    <SolveLayout
      source={{ kind: 'daily', date }}
      dayIndex={getDayIndexOfDate(date)}
      typeId={record.typeId}
      overline={t('solve.dailyOverline', { date: formatDate(date, locale, 'dayMonth') })}
      progress={
        <ProgressRow
          picture={<Icon icon={icons.streak} size={36} color={goldRamp.main} />}
          title={streak > 0 ? t('solve.streak', { count: streak }) : t('solve.noStreak')}
          detail={t(isToday ? 'solve.nextDailyTomorrow' : 'solve.nextDailyReady')}
        />
      }
      action={{ label: t('solve.showDaily'), onPress: showDaily }}
      onClose={showDaily}
    />
  );
}
