import { getTzolkinDate, TRECENA_LENGTH, TZOLKIN_LENGTH } from '../calendar/tzolkin';

/** Days are indexed from 0; trecenas and acts are numbered from 1. */

export const TRECENA_COUNT = TZOLKIN_LENGTH / TRECENA_LENGTH;
export const TRECENAS_PER_ACT = 5;

export const TRECENAS: readonly number[] = Array.from(
  { length: TRECENA_COUNT },
  (_, index) => index + 1,
);
export const ACTS: readonly number[] = [1, 2, 3, 4];

export function getTrecena(dayIndex: number): number {
  return Math.floor(dayIndex / TRECENA_LENGTH) + 1;
}

export function getAct(trecena: number): number {
  return Math.ceil(trecena / TRECENAS_PER_ACT);
}

export function getFirstTrecena(act: number): number {
  return (act - 1) * TRECENAS_PER_ACT + 1;
}

export function getFirstDayIndex(trecena: number): number {
  return (trecena - 1) * TRECENA_LENGTH;
}

export function getTrecenaDayIndexes(trecena: number): number[] {
  return Array.from({ length: TRECENA_LENGTH }, (_, offset) => getFirstDayIndex(trecena) + offset);
}

/** A trecena bears the sign of its first day. */
export function getTrecenaSignIndex(trecena: number): number {
  return getTzolkinDate(getFirstDayIndex(trecena)).signIndex;
}

export function countSolvedDays(trecena: number, solvedDayIndexes: readonly number[]): number {
  return solvedDayIndexes.filter((dayIndex) => getTrecena(dayIndex) === trecena).length;
}

export function formatAct(act: number): string {
  return ['I', 'II', 'III', 'IV'][act - 1];
}
