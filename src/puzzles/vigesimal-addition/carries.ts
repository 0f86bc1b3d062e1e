import { EMPTY, type Candidates } from '../../engine/model';
import { getCarryCandidates } from '../../engine/techniques/carryCells';
import { BASE, type Column } from './givens';

/** One way to complete a column. */
export interface ColumnCase {
  readonly upper: number;
  readonly lower: number;
  readonly total: number;
  readonly carryIn: number;
  readonly carryOut: number;
}

/** Returns every choice among `candidates` that makes `column` add up. */
export function listColumnCases(candidates: Candidates, column: Column): ColumnCase[] {
  const cases: ColumnCase[] = [];
  const carriesOut = getCarryCandidates(candidates, column.carryOut);
  for (const upper of candidates[column.upper]) {
    for (const lower of candidates[column.lower]) {
      for (const carryIn of getCarryCandidates(candidates, column.carryIn)) {
        const total = (upper + lower + carryIn) % BASE;
        const carryOut = Math.floor((upper + lower + carryIn) / BASE);
        if (candidates[column.total].includes(total) && carriesOut.includes(carryOut)) {
          cases.push({ upper, lower, total, carryIn, carryOut });
        }
      }
    }
  }
  return cases;
}

/** Returns the carry into `column`, or EMPTY if `values` does not hold it. */
export function getCarryIn(values: readonly number[], { carryIn }: Column): number {
  return carryIn === undefined ? 0 : (values[carryIn] ?? EMPTY);
}

/** Returns the carry that the addends of `column` force, or EMPTY if they leave it open. */
export function getForcedCarryOut(values: readonly number[], column: Column): number {
  if (values[column.upper] === EMPTY || values[column.lower] === EMPTY) return EMPTY;
  const addendSum = values[column.upper] + values[column.lower];
  if (addendSum === BASE - 1) return getCarryIn(values, column);
  return addendSum >= BASE ? 1 : 0;
}

/** Returns the entry `values`, followed by the carries that their addends force. */
export function appendForcedCarries(
  values: readonly number[],
  columns: readonly Column[],
): number[] {
  const allValues = [...values];
  for (const column of columns) {
    if (column.carryOut === undefined) continue;
    allValues[column.carryOut] = getForcedCarryOut(allValues, column);
  }
  return allValues;
}

/** Whether `column` visibly adds up. `values` includes the forced carries. */
export function isColumnComplete(values: readonly number[], column: Column): boolean {
  const terms = [values[column.upper], values[column.lower], getCarryIn(values, column)];
  if (terms.includes(EMPTY)) return false;
  const sum = terms[0] + terms[1] + terms[2];
  return values[column.total] === (column.carryOut === undefined ? sum : sum % BASE);
}
