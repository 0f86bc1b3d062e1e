import { addDays, getEpochDay, type LocalDate } from '../state/localDate';
import { isDailySolved, type DailyRecords } from './dailyRecords';

const DAYS_PER_WEEK = 7;
/** Epoch day 0 is a Thursday, which has this index in a week that starts on Monday. */
const EPOCH_WEEKDAY_INDEX = 3;

export type WeekDayStatus = 'solved' | 'open' | 'missed' | 'upcoming';

export interface WeekDay {
  readonly date: LocalDate;
  readonly status: WeekDayStatus;
}

function getWeekDayStatus(records: DailyRecords, date: LocalDate, today: LocalDate): WeekDayStatus {
  if (isDailySolved(records, date)) return 'solved';
  if (date === today) return 'open';
  return date < today ? 'missed' : 'upcoming';
}

/** Returns Monday to Sunday of the week that contains `today`. */
export function getWeekDays(records: DailyRecords, today: LocalDate): WeekDay[] {
  const monday = addDays(today, -((getEpochDay(today) + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK));
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDays(monday, index);
    return { date, status: getWeekDayStatus(records, date, today) };
  });
}
