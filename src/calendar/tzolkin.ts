import { getModulo } from './modulo';

// A `dayIndex` counts from 1 Imix. A `dayNumber` counts from the era base of the Long Count.

export const TRECENA_LENGTH = 13;
export const DAY_SIGN_COUNT = 20;
export const TZOLKIN_LENGTH = 260;

const ERA_BASE_DAY_INDEX = 159;

// prettier-ignore
export const DAY_SIGN_NAMES = [
  'Imix', "Ik'", "Ak'b'al", "K'an", 'Chikchan', 'Kimi', "Manik'", 'Lamat', 'Muluk', 'Ok',
  'Chuwen', "Eb'", "B'en", 'Ix', 'Men', "Kib'", "Kab'an", "Etz'nab'", 'Kawak', 'Ajaw',
] as const;

export interface TzolkinDate {
  /** From 1 to 13. */
  readonly number: number;
  /** From 0 (Imix) to 19 (Ajaw). */
  readonly signIndex: number;
}

export function getTzolkinDate(dayIndex: number): TzolkinDate {
  return {
    number: getModulo(dayIndex, TRECENA_LENGTH) + 1,
    signIndex: getModulo(dayIndex, DAY_SIGN_COUNT),
  };
}

export function getDayIndex(dayNumber: number): number {
  return getModulo(dayNumber + ERA_BASE_DAY_INDEX, TZOLKIN_LENGTH);
}

/** Returns the number from 1 to 13 that lies `dayCount` days after `number`. */
export function addToTzolkinNumber(number: number, dayCount: number): number {
  return getModulo(number - 1 + dayCount, TRECENA_LENGTH) + 1;
}

export function addToSignIndex(signIndex: number, dayCount: number): number {
  return getModulo(signIndex + dayCount, DAY_SIGN_COUNT);
}

/** Returns the name as players read it, with typographic apostrophes. */
export function getDaySignName(signIndex: number): string {
  return DAY_SIGN_NAMES[signIndex].replaceAll("'", '’');
}

/** Returns a date such as "7 Eb’". */
export function formatTzolkinDate({ number, signIndex }: TzolkinDate): string {
  return `${number} ${getDaySignName(signIndex)}`;
}
