import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, TypePlate } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { usePuzzleText } from '../puzzles/usePuzzleText';
import type { LocalDate } from '../state/localDate';

/** Reopens the daily of `date`, which was left unfinished at midnight. */
export function YesterdayRow({ date, typeId }: { date: LocalDate; typeId: string }): ReactElement {
  const { t } = useTranslation('daily');
  const navigation = useAppNavigation();
  const text = usePuzzleText(typeId);
  return (
    <ListGroup>
      <ListRow
        leading={<TypePlate typeId={typeId} size={40} variant="jade" />}
        title={t('yesterday.title')}
        subtitle={t('yesterday.caption', { name: text.getText('name') })}
        onPress={() => navigation.navigate('Puzzle', { source: { kind: 'daily', date } })}
        testID="daily-yesterday"
      />
    </ListGroup>
  );
}
