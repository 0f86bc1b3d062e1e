import { getModulo } from './modulo';

export const HAAB_LENGTH = 365;
export const HAAB_MONTH_LENGTH = 20;

const ERA_BASE_HAAB_INDEX = 348;

// prettier-ignore
export const HAAB_MONTH_NAMES = [
  'Pop', 'Wo', 'Sip', "Sotz'", 'Sek', 'Xul', "Yaxk'in", 'Mol', "Ch'en", 'Yax',
  'Sak', 'Keh', 'Mak', "K'ank'in", 'Muwan', 'Pax', "K'ayab'", "Kumk'u", "Wayeb'",
] as const;

export interface HaabDate {
  /** From 0, the seating of the month, to 19; to 4 in Wayeb'. */
  readonly day: number;
  readonly monthIndex: number;
}

/** Returns the days since 0 Pop. */
export function getHaabIndex(dayNumber: number): number {
  return getModulo(dayNumber + ERA_BASE_HAAB_INDEX, HAAB_LENGTH);
}

export function getHaabDate(haabIndex: number): HaabDate {
  return {
    day: haabIndex % HAAB_MONTH_LENGTH,
    monthIndex: Math.floor(haabIndex / HAAB_MONTH_LENGTH),
  };
}

/** Returns the name as players read it, with typographic apostrophes. */
export function getHaabMonthName(monthIndex: number): string {
  return HAAB_MONTH_NAMES[monthIndex].replaceAll("'", '’');
}

/** Returns a date such as "8 Kumk’u". */
export function formatHaabDate({ day, monthIndex }: HaabDate): string {
  return `${day} ${getHaabMonthName(monthIndex)}`;
}
