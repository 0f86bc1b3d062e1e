import { getDayNumber } from '../calendar/gregorian';
import {
  formatTzolkinDate,
  getDayIndex,
  getDaySignName,
  getTzolkinDate,
} from '../calendar/tzolkin';
import type { LocalDate } from '../state/localDate';
import { getTrecenaSignIndex } from './wheelLayout';

/** Returns a name such as "7 Eb’". */
export function getDayName(dayIndex: number): string {
  return formatTzolkinDate(getTzolkinDate(dayIndex));
}

export function getTrecenaName(trecena: number): string {
  return getDaySignName(getTrecenaSignIndex(trecena));
}

/** Returns the position in the Tzolk'in of the real day `date`. */
export function getDayIndexOfDate(date: LocalDate): number {
  const [year, month, day] = date.split('-').map(Number);
  return getDayIndex(getDayNumber({ year, month, day }));
}
