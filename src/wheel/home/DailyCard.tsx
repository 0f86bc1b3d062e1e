import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { daySigns } from '../../art/daySigns';
import { getTzolkinDate } from '../../calendar/tzolkin';
import { Plate } from '../../components';
import { selectIsDailyAvailable } from '../../daily/selectors';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectLocalDate } from '../../state/clockSlice';
import { useAppSelector } from '../../state/hooks';
import { getDayIndexOfDate, getDayName } from '../dayNames';
import { PlayCard } from './PlayCard';

/** Leads to the Daily once the wheel is complete. It bears today's real day sign. */
export function DailyCard(): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useAppNavigation();
  const dayIndex = getDayIndexOfDate(useAppSelector(selectLocalDate));
  const isAvailable = useAppSelector(selectIsDailyAvailable);
  return (
    <PlayCard
      overline={t('card.daily')}
      title={t('card.dailyTitle', { dayName: getDayName(dayIndex) })}
      subtitle={t(isAvailable ? 'card.dailyAvailable' : 'card.dailySolved')}
      renderPlate={(size) => (
        <Plate
          art={daySigns[getTzolkinDate(dayIndex).signIndex]}
          size={size}
          variant={isAvailable ? 'limestone' : 'gold'}
        />
      )}
      onPress={() => navigation.navigate('Daily')}
      testID="daily-card"
    />
  );
}
