import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { selectNextDayIndex } from '../progress/selectors';
import { useAppSelector } from '../state/hooks';
import type { LocalDate } from '../state/localDate';
import { selectDailyStatus } from './selectors';

/** The main button of the Daily screen. */
export function DailyAction({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('daily');
  const navigation = useAppNavigation();
  const status = useAppSelector((state) => selectDailyStatus(state, date));
  const nextDayIndex = useAppSelector(selectNextDayIndex);

  function handlePress(): void {
    if (status === 'open' || status === 'inProgress') {
      navigation.navigate('Puzzle', { source: { kind: 'daily', date } });
    } else if (status === 'locked' && nextDayIndex !== undefined) {
      navigation.navigate('Puzzle', { source: { kind: 'wheel', dayIndex: nextDayIndex } });
    } else {
      navigation.popTo('Wheel');
    }
  }

  const label = t(`${status}.action`);
  return (
    <Button
      label={label}
      accessibilityLabel={label}
      variant={status === 'solved' ? 'secondary' : 'primary'}
      onPress={handlePress}
      testID="daily-action"
    />
  );
}
