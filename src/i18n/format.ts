import { getLocalTimestamp, type LocalDate } from '../state/localDate';
import type { Locale } from './locales';

const DATE_STYLES = {
  /** March 5, 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Mar 5, 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** March 5 */
  dayMonth: { day: 'numeric', month: 'long' },
  /** Friday, March 5 */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Friday, March 5, 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** March 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Fri */
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLE: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

export type DateStyle = keyof typeof DATE_STYLES;

export function formatNumber(value: number, locale: Locale): string {
  return value.toLocaleString(locale);
}

/** `date` is epoch milliseconds or a local date. */
export function formatDate(
  date: number | LocalDate,
  locale: Locale,
  style: DateStyle = 'long',
): string {
  const timestamp = typeof date === 'number' ? date : getLocalTimestamp(date, '12:00');
  return new Intl.DateTimeFormat(locale, DATE_STYLES[style]).format(timestamp);
}

/** `time` is epoch milliseconds or 'HH:mm'. */
export function formatTime(time: number | string, locale: Locale): string {
  const timestamp = typeof time === 'number' ? time : getLocalTimestamp('2001-01-01', time);
  return new Intl.DateTimeFormat(locale, TIME_STYLE).format(timestamp);
}

export function formatDateTime(timestamp: number, locale: Locale): string {
  return new Intl.DateTimeFormat(locale, { ...DATE_STYLES.medium, ...TIME_STYLE }).format(
    timestamp,
  );
}

/** Formats a remaining duration as 'm:ss' or 'h:mm:ss', rounded up to a whole second. */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
