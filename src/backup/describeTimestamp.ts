import { formatDate, formatTime } from '../i18n/format';
import type { Locale } from '../i18n/locales';
import { addDays, getLocalDate, type LocalDate } from '../state/localDate';

export interface TimestampDescription {
  /** Selects the sentence: "today at …", "yesterday at …" or the one with a date. */
  day: 'today' | 'yesterday' | 'other';
  values: { date: string; time: string };
}

export function describeTimestamp(
  timestamp: number,
  today: LocalDate,
  locale: Locale,
): TimestampDescription {
  const date = getLocalDate(timestamp);
  const values = {
    date: formatDate(timestamp, locale, 'medium'),
    time: formatTime(timestamp, locale),
  };
  if (date === today) return { day: 'today', values };
  return { day: date === addDays(today, -1) ? 'yesterday' : 'other', values };
}
