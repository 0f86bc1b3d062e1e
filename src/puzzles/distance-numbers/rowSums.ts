import { EMPTY, type Candidates } from '../../engine/model';
import { getCarryCandidates } from '../../engine/techniques/carryCells';
import { FORWARD, type RowSum } from './givens';

/** One way to complete a row. `digits` holds the earlier date's, the distance's and the later's. */
export interface SumCase {
  readonly digits: readonly number[];
  readonly carryIn: number;
  readonly carryOut: number;
}

/** Returns the cells of the earlier date, the distance and the later date. */
export function getTermCells(sum: RowSum, direction: number): number[] {
  return direction === FORWARD
    ? [sum.leftCell, sum.distanceCell, sum.rightCell]
    : [sum.rightCell, sum.distanceCell, sum.leftCell];
}

export function getSumCells(sum: RowSum): number[] {
  const cells = [sum.directionCell, sum.carryInCell, sum.carryOutCell];
  return [...getTermCells(sum, FORWARD), ...cells.filter((cell) => cell !== undefined)];
}

export function getCarryIn(sum: RowSum, values: readonly number[]): number {
  return sum.carryInCell === undefined ? 0 : values[sum.carryInCell];
}

/** Returns up to `limit` ways to complete `sum` in `direction`. */
export function listSumCases(
  candidates: Candidates,
  sum: RowSum,
  direction: number,
  limit: number,
): SumCase[] {
  const [earlierCell, distanceCell, laterCell] = getTermCells(sum, direction);
  const carryOuts = getCarryCandidates(candidates, sum.carryOutCell);
  const cases: SumCase[] = [];
  for (const carryIn of getCarryCandidates(candidates, sum.carryInCell)) {
    for (const earlier of candidates[earlierCell]) {
      for (const distance of candidates[distanceCell]) {
        const total = earlier + distance + carryIn;
        const carryOut = Math.floor(total / sum.radix);
        const later = total % sum.radix;
        if (!carryOuts.includes(carryOut) || !candidates[laterCell].includes(later)) continue;
        cases.push({ digits: [earlier, distance, later], carryIn, carryOut });
        if (cases.length >= limit) return cases;
      }
    }
  }
  return cases;
}

/** Returns the carry that the placed addends force, or EMPTY. `carryIn` can be EMPTY. */
export function findCarryOut(sum: RowSum, values: readonly number[], carryIn: number): number {
  const direction = values[sum.directionCell];
  const [earlier, distance] = getTermCells(sum, direction).map((cell) => values[cell]);
  if ([direction, earlier, distance].includes(EMPTY)) return EMPTY;
  if (earlier + distance === sum.radix - 1) return carryIn;
  return earlier + distance >= sum.radix ? 1 : 0;
}

/** Returns the carry cells of one distance in which the board shows a carry of 1. */
export function listVisibleCarries(sums: readonly RowSum[], values: readonly number[]): number[] {
  const cells: number[] = [];
  let carry = 0;
  for (const sum of [...sums].reverse()) {
    carry = findCarryOut(sum, values, carry);
    if (carry === 1 && sum.carryOutCell !== undefined) cells.push(sum.carryOutCell);
  }
  return cells;
}

export function formatTerms([first, second]: readonly number[], carryIn: number): string {
  return [first, second, ...(carryIn === 1 ? [carryIn] : [])].join('\u00a0+\u00a0');
}

/** Returns "3 + 11 = 14", or "16 + 16 = 18 + 14" if the sum carries. */
export function formatSumCase({ digits, carryIn }: Omit<SumCase, 'carryOut'>): string {
  const [earlier, distance, later] = digits;
  const carriedAmount = earlier + distance + carryIn - later;
  const result = carriedAmount === 0 ? later : formatTerms([carriedAmount, later], 0);
  return `${formatTerms(digits, carryIn)}\u00a0=\u00a0${result}`;
}
