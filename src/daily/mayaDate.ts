import { getDayNumber } from '../calendar/gregorian';
import { formatLongCount, getLongCountDigits } from '../calendar/longCount';
import {
  formatTzolkinDate,
  getDayIndex,
  getTzolkinDate,
  type TzolkinDate,
} from '../calendar/tzolkin';
import type { LocalDate } from '../state/localDate';

export interface MayaDate extends TzolkinDate {
  /** For example "6 Kab’an". */
  readonly dayName: string;
  /** For example "13.0.14.4.17". */
  readonly longCount: string;
  readonly longCountDigits: readonly number[];
}

/** Returns the real Tzolk'in and Long Count dates of a local date. */
export function getMayaDate(date: LocalDate): MayaDate {
  const [year, month, day] = date.split('-').map(Number);
  const dayNumber = getDayNumber({ year, month, day });
  const tzolkinDate = getTzolkinDate(getDayIndex(dayNumber));
  return {
    ...tzolkinDate,
    dayName: formatTzolkinDate(tzolkinDate),
    longCount: formatLongCount(dayNumber),
    longCountDigits: getLongCountDigits(dayNumber),
  };
}
