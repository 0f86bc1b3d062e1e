import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { daySigns } from '../../art/daySigns';
import { Chip } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { getTrecenaName } from '../dayNames';
import { selectCurrentTrecena, selectUpcomingAct } from '../selectors';
import { getAct, getFirstTrecena, getTrecenaSignIndex } from '../wheelLayout';
import { useActOpening } from './useActOpening';

interface StatusChipProps {
  onSelectTrecena: (trecena: number) => void;
}

function UpcomingActChip({
  act,
  onSelectTrecena,
}: StatusChipProps & { act: number }): ReactElement {
  const { summary } = useActOpening(act);
  return (
    <Chip
      label={summary}
      icon="lock-closed-outline"
      onPress={() => onSelectTrecena(getFirstTrecena(act))}
      testID="wheel-chip"
    />
  );
}

/** Says when the next act opens if it awaits a date, and otherwise which trecena is open. */
export function StatusChip({ onSelectTrecena }: StatusChipProps): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useAppNavigation();
  const trecena = useAppSelector(selectCurrentTrecena);
  const upcomingAct = useAppSelector(selectUpcomingAct);

  if (trecena === undefined) {
    const openArticle = (): void => navigation.navigate('Article', { articleId: 'dayCount' });
    return (
      <Chip
        label={t('chip.complete')}
        icon={daySigns[0]}
        iconColor="goldText"
        onPress={openArticle}
        testID="wheel-chip"
      />
    );
  }
  if (upcomingAct === getAct(trecena) + 1) {
    return <UpcomingActChip act={upcomingAct} onSelectTrecena={onSelectTrecena} />;
  }
  return (
    <Chip
      label={t('chip.trecenaOpen', { sign: getTrecenaName(trecena) })}
      icon={daySigns[getTrecenaSignIndex(trecena)]}
      iconColor="primary"
      onPress={() => onSelectTrecena(trecena)}
      testID="wheel-chip"
    />
  );
}
