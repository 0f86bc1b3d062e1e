import { addDays, getLocalDate, getLocalTimestamp, type LocalDate } from '../state/localDate';

/** A player who does not open the app for this many days gets no further reminders. */
const REMINDER_DAY_COUNT = 14;

export interface ReminderDate {
  date: LocalDate;
  firesAt: number;
}

/** Returns the coming occurrences of `time` ('HH:mm'), except on dates whose daily is solved. */
export function getReminderDates(
  time: string,
  now: number,
  isDateSolved: (date: LocalDate) => boolean,
): ReminderDate[] {
  const today = getLocalDate(now);
  return Array.from({ length: REMINDER_DAY_COUNT }, (_, dayOffset) => addDays(today, dayOffset))
    .map((date) => ({ date, firesAt: getLocalTimestamp(date, time) }))
    .filter(({ date, firesAt }) => firesAt > now && !isDateSolved(date));
}
