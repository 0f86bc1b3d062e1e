import { useTranslation } from 'react-i18next';

import { formatDate, formatDateTime } from '../../i18n/format';
import { useLocale } from '../../i18n/useLocale';
import { selectActOpensAt } from '../../schedule/actScheduleSlice';
import { selectLocalDate } from '../../state/clockSlice';
import { useAppSelector } from '../../state/hooks';
import { getDayDifference, getLocalDate } from '../../state/localDate';
import { formatAct } from '../wheelLayout';

interface ActOpeningText {
  /** Rich text, such as "Act III opens in **12 days**". */
  summary: string;
  /** The date, or why there is none. */
  detail: string;
}

/** Describes when an act that awaits its date will open, in local calendar days. */
export function useActOpening(actNumber: number): ActOpeningText {
  const { t } = useTranslation('wheel');
  const locale = useLocale();
  const today = useAppSelector(selectLocalDate);
  const opensAt = useAppSelector((state) => selectActOpensAt(state, actNumber));
  const act = formatAct(actNumber);
  if (opensAt === undefined) {
    return { summary: t('act.dateUnknown', { act }), detail: t('act.dateUnknownDetail') };
  }

  const count = getDayDifference(getLocalDate(opensAt), today);
  if (count === 0) {
    return { summary: t('act.opensToday', { act }), detail: formatDateTime(opensAt, locale) };
  }
  return { summary: t('act.opensIn', { act, count }), detail: formatDate(opensAt, locale, 'full') };
}
