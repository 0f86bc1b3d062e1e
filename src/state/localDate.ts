import dayjs from 'dayjs';

/** A calendar date in the device's time zone, as 'YYYY-MM-DD'. Sorts correctly as a string. */
export type LocalDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86_400_000;

export function getLocalDate(now: number): LocalDate {
  return dayjs(now).format(DATE_FORMAT);
}

/** Returns the days since 1970-01-01. Counting in UTC makes 23- and 25-hour days count as one. */
export function getEpochDay(date: LocalDate): number {
  const [year, month, day] = date.split('-').map(Number);
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const time = (getEpochDay(date) + dayCount) * MILLISECONDS_PER_DAY;
  return new Date(time).toISOString().slice(0, DATE_FORMAT.length);
}

/** Returns `laterDate` minus `earlierDate` in days, which is negative if they are reversed. */
export function getDayDifference(laterDate: LocalDate, earlierDate: LocalDate): number {
  return getEpochDay(laterDate) - getEpochDay(earlierDate);
}

/** Returns the epoch milliseconds of `time` ('HH:mm') on `date`, in the device's time zone. */
export function getLocalTimestamp(date: LocalDate, time = '00:00'): number {
  return dayjs(`${date}T${time}`).valueOf();
}

export function getNextLocalMidnight(now: number): number {
  return getLocalTimestamp(addDays(getLocalDate(now), 1));
}
