/** The Julian Day Number of the era base in the Goodman–Martínez–Thompson correlation. */
const CORRELATION = 584_283;
const UNIX_EPOCH_JULIAN_DAY = 2_440_588;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Proleptic Gregorian, with astronomical year numbering and months from 1. */
export interface GregorianDate {
  readonly year: number;
  readonly month: number;
  readonly day: number;
}

export function getDayNumber({ year, month, day }: GregorianDate): number {
  // Date.UTC would read the years 0 to 99 as 1900 to 1999.
  const timestamp = new Date(0).setUTCFullYear(year, month - 1, day);
  return timestamp / MILLISECONDS_PER_DAY + UNIX_EPOCH_JULIAN_DAY - CORRELATION;
}
