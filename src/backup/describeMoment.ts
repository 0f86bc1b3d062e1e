import { formatDate, formatTime } from '../i18n/format';
import type { Locale } from '../i18n/locales';
import { addDays, getLocalDate, type LocalDate } from '../state/localDate';

export interface MomentDescription {
  /** Selects the sentence: "today at …", "yesterday at …" or the one with a date. */
  day: 'today' | 'yesterday' | 'other';
  values: { date: string; time: string };
}

export function describeMoment(
  moment: number,
  today: LocalDate,
  locale: Locale,
): MomentDescription {
  const date = getLocalDate(moment);
  const values = { date: formatDate(moment, locale, 'medium'), time: formatTime(moment, locale) };
  if (date === today) return { day: 'today', values };
  return { day: date === addDays(today, -1) ? 'yesterday' : 'other', values };
}
