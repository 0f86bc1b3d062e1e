import { createFilledArray } from '../../engine/arrays';
import { EMPTY, type Placement, type SolverState } from '../../engine/model';
import type { DateClues } from './dates';
import { DIGIT_COUNT, PERIOD_COUNT } from './digits';

/** A cell that holds one digit of a date, or two adjacent ones as a base-20 number. */
export interface DatePart {
  readonly cell: number;
  readonly firstPeriod: number;
  readonly digitCount: 1 | 2;
}

/** A date as the techniques see it. Its parts run from the k'atun to the k'in. */
export interface PartedDate extends DateClues {
  readonly index: number;
  readonly parts: readonly DatePart[];
}

export function joinDigitPair([high, low]: readonly number[]): number {
  return high * DIGIT_COUNT + low;
}

export function splitDigitPair(value: number): number[] {
  return [Math.floor(value / DIGIT_COUNT), value % DIGIT_COUNT];
}

function getPartDigits({ digitCount }: DatePart, value: number): number[] {
  if (value === EMPTY) return createFilledArray(digitCount, EMPTY);
  return digitCount === 1 ? [value] : splitDigitPair(value);
}

export function formatPartValue(part: DatePart, value: number): string {
  return getPartDigits(part, value).join('.');
}

export function getPartCells({ parts }: PartedDate): number[] {
  return parts.map(({ cell }) => cell);
}

/** Returns the part that holds the digit of `period`. */
export function getPart({ parts }: PartedDate, period: number): DatePart {
  return parts.filter(({ firstPeriod }) => firstPeriod <= period).slice(-1)[0];
}

export function findFirstOpenPart(state: SolverState, date: PartedDate): DatePart | undefined {
  return date.parts.find(({ cell }) => state.values[cell] === EMPTY);
}

/** Returns the four digits of `date`, EMPTY where open, as they would be after `assumption`. */
export function readDigits(state: SolverState, date: PartedDate, assumption?: Placement): number[] {
  const digits = createFilledArray(PERIOD_COUNT, EMPTY);
  for (const part of date.parts) {
    const value = assumption?.cell === part.cell ? assumption.value : state.values[part.cell];
    digits.splice(part.firstPeriod, part.digitCount, ...getPartDigits(part, value));
  }
  return digits;
}
