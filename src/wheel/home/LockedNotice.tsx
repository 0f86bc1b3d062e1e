import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { stripMarkup } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectNextDayIndex } from '../../progress/selectors';
import { useAppSelector } from '../../state/hooks';
import { getDayName, getTrecenaName } from '../dayNames';
import { selectIsActAwaitingDate } from '../selectors';
import { getAct } from '../wheelLayout';
import { NoticeCard } from './NoticeCard';
import { useActOpening } from './useActOpening';

interface LockedNoticeProps {
  trecena: number;
  onClose?: () => void;
}

/** Says why `trecena` is locked, by its act's date or by the trecena before it, and what to play. */
export function LockedNotice({ trecena, onClose }: LockedNoticeProps): ReactElement {
  const { t } = useTranslation('wheel');
  const navigation = useAppNavigation();
  const act = getAct(trecena);
  const opening = useActOpening(act);
  const isAwaitingDate = useAppSelector((state) => selectIsActAwaitingDate(state, act));
  const dayIndex = useAppSelector(selectNextDayIndex);

  const action =
    dayIndex === undefined
      ? { label: t('notice.playDaily'), onPress: () => navigation.navigate('Daily') }
      : {
          label: t('notice.continue', { dayName: getDayName(dayIndex) }),
          onPress: () => navigation.navigate('Puzzle', { source: { kind: 'wheel', dayIndex } }),
        };
  return (
    <NoticeCard
      trecena={trecena}
      isLocked
      title={isAwaitingDate ? stripMarkup(opening.summary) : t('notice.lockedTitle')}
      detail={
        isAwaitingDate
          ? opening.detail
          : t('notice.lockedDetail', { sign: getTrecenaName(trecena - 1) })
      }
      action={action}
      onClose={onClose}
      testID="locked-notice"
    />
  );
}
