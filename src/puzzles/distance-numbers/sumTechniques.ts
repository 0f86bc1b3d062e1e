import { getDotCount } from '../../boards/shapes/numeralStrokes';
import { getModulo } from '../../calendar/modulo';
import { getSortedUnique, getSum } from '../../engine/arrays';
import {
  EMPTY,
  type Deduction,
  type Difficulty,
  type SolverState,
  type Technique,
} from '../../engine/model';
import { getOpenCells, getPlacedCells } from '../../engine/solverState';
import { listUnsupportedCandidates } from '../../engine/techniques/assignments';
import { getCarryCandidates } from '../../engine/techniques/carryCells';
import { narrowCell } from '../../engine/techniques/cellNarrowing';
import { PERIODS, WINAL_PERIOD } from '../stela/digits';
import type { RowSum } from './givens';
import {
  formatSumCase,
  formatTerms,
  getCarryIn,
  getSumCells,
  getTermCells,
  listSumCases,
  type SumCase,
} from './rowSums';

const MAX_CASE_COUNT = 4;
const DOTS_PER_BAR = 5;

type Conclusion = Pick<Deduction, 'explanation' | 'placements' | 'eliminations' | 'candidateCells'>;

/** `cells` are those of the earlier date, the distance and the later date. */
type RowReasoning = (state: SolverState, sum: RowSum, cells: number[]) => Conclusion | undefined;

/** Binds `reasoning` to one row, where it applies once the direction is known. */
function createRowTechnique(
  key: string,
  difficulty: Difficulty,
  sum: RowSum,
  reasoning: RowReasoning,
): Technique {
  return {
    key,
    difficulty,
    scope: getSumCells(sum),
    findDeduction(state) {
      const direction = state.values[sum.directionCell];
      if (direction === EMPTY) return undefined;
      const cells = getTermCells(sum, direction);
      const conclusion = reasoning(state, sum, cells);
      if (!conclusion) return undefined;
      const { key: textKey, params } = conclusion.explanation;
      const carryCells = [sum.carryInCell ?? []].flat().filter((cell) => state.values[cell] === 1);
      return {
        ...conclusion,
        regionCells: cells,
        evidenceCells: [...getPlacedCells(state, cells), ...carryCells],
        explanation: {
          key: `hints.${textKey}`,
          params: { ...params, period: PERIODS[sum.period].name, radix: sum.radix },
        },
      };
    },
  };
}

/** Solves earlier + distance + carry = later for the term at `index`, modulo `modulus`. */
function solveTerm(
  terms: readonly number[],
  index: number,
  carry: number,
  modulus: number,
): number {
  const value = index === 2 ? terms[0] + terms[1] + carry : terms[2] - terms[1 - index] - carry;
  return getModulo(value, modulus);
}

/** Completes a row with one open digit. `isWinalCarry` selects the rows that carry at 18. */
const findMissingDigit =
  (isWinalCarry: boolean): RowReasoning =>
  (state, sum, cells) => {
    const openCells = getOpenCells(state, cells);
    const carryIn = getCarryIn(sum, state.values);
    if (openCells.length !== 1 || carryIn === EMPTY) return undefined;
    const digits = cells.map((cell) => state.values[cell]);
    const index = digits.indexOf(EMPTY);
    const value = solveTerm(digits, index, carryIn, sum.radix);
    digits[index] = value;
    const total = digits[0] + digits[1] + carryIn;
    if (isWinalCarry !== (sum.period === WINAL_PERIOD && total >= sum.radix)) return undefined;
    return {
      placements: [{ cell: openCells[0], value }],
      explanation: {
        key: `${index === 2 ? 'sum' : 'addend'}${total >= sum.radix ? 'Wraps' : ''}`,
        params: {
          context: carryIn === 1 ? 'carry' : 'plain',
          terms: formatTerms(digits, carryIn),
          result: digits[2],
          total,
          value,
        },
      },
    };
  };

const findCarryFromAbove: RowReasoning = (state, sum, cells) => {
  const cell = sum.carryInCell;
  if (cell === undefined || state.values[cell] !== EMPTY) return undefined;
  if (getOpenCells(state, cells).length > 0) return undefined;
  const digits = cells.map((termCell) => state.values[termCell]);
  const plainResult = solveTerm(digits, 2, 0, sum.radix);
  const value = plainResult === digits[2] ? 0 : 1;
  return {
    placements: [{ cell, value }],
    explanation: {
      key: value === 1 ? 'carryReceived' : 'noCarryReceived',
      params: { terms: formatTerms(digits, 0), plainResult, result: digits[2] },
    },
  };
};

const findCarryFromBounds: RowReasoning = (state, sum, cells) => {
  const cell = sum.carryOutCell;
  if (cell === undefined || state.values[cell] !== EMPTY) return undefined;
  const [earlier, distance, later] = cells.map((termCell) => state.candidates[termCell]);
  const addends = [earlier, distance, getCarryCandidates(state.candidates, sum.carryInCell)];
  const minTotal = getSum(addends.map((values) => Math.min(...values)));
  const maxTotal = getSum(addends.map((values) => Math.max(...values)));
  const maxResult = Math.max(...later);
  const minCarryingTotal = sum.radix + Math.min(...later);
  const isCarried = minTotal > maxResult;
  if (!isCarried && maxTotal >= minCarryingTotal) return undefined;
  return {
    placements: [{ cell, value: isCarried ? 1 : 0 }],
    candidateCells: cells.filter((termCell) => state.candidates[termCell].length <= DOTS_PER_BAR),
    explanation: isCarried
      ? { key: 'mustCarry', params: { total: minTotal, limit: maxResult } }
      : { key: 'cannotCarry', params: { total: maxTotal, limit: minCarryingTotal } },
  };
};

const findOnlySum: RowReasoning = (state, sum, cells) => {
  const openCells = getOpenCells(state, cells);
  if (openCells.length === 0) return undefined;
  const cases = listSumCases(state.candidates, sum, state.values[sum.directionCell], 2);
  if (cases.length !== 1) return undefined;
  const [{ digits, carryIn, carryOut }] = cases;
  return {
    placements: openCells.map((cell) => ({ cell, value: digits[cells.indexOf(cell)] })),
    candidateCells: cells.filter((cell) => state.candidates[cell].length <= DOTS_PER_BAR),
    explanation: {
      key: carryOut === 1 ? 'onlySumWraps' : 'onlySum',
      params: {
        context: carryIn === 1 ? 'carry' : 'plain',
        terms: formatTerms(digits, carryIn),
        total: digits[0] + digits[1] + carryIn,
        result: digits[2],
      },
    },
  };
};

/** Compares the few sums that fit, and keeps what they have in common. */
const compareSums: RowReasoning = (state, sum, cells) => {
  const direction = state.values[sum.directionCell];
  const cases = listSumCases(state.candidates, sum, direction, MAX_CASE_COUNT + 1);
  if (cases.length === 0 || cases.length > MAX_CASE_COUNT) return undefined;
  const sums = cases.map(formatSumCase);
  const candidateCells = cells.filter((cell) => state.candidates[cell].length <= DOTS_PER_BAR);

  function placeCommonValue(
    cell: number | undefined,
    getValue: (item: SumCase) => number,
    getKey: (value: number) => string,
  ): Conclusion | undefined {
    const [value, ...otherValues] = getSortedUnique(cases.map(getValue));
    if (cell === undefined || state.values[cell] !== EMPTY || otherValues.length > 0) {
      return undefined;
    }
    const explanation = { key: `fewSums.${getKey(value)}`, params: { sums, value } };
    return { placements: [{ cell, value }], candidateCells, explanation };
  }

  const digitLists = cases.map(({ digits }) => digits);
  const eliminations = listUnsupportedCandidates(state, cells, digitLists);
  const explanation = { key: 'fewSums.narrow', params: { sums } };
  return [
    ...cells.map((cell, index) =>
      placeCommonValue(
        cell,
        ({ digits }) => digits[index],
        () => 'digit',
      ),
    ),
    placeCommonValue(
      sum.carryInCell,
      ({ carryIn }) => carryIn,
      (value) => `carryIn${value}`,
    ),
    placeCommonValue(
      sum.carryOutCell,
      ({ carryOut }) => carryOut,
      (value) => `carryOut${value}`,
    ),
    eliminations.length > 0 ? { eliminations, candidateCells, explanation } : undefined,
  ].find((conclusion) => conclusion !== undefined);
};

/** Twenty is a whole number of bars, so the dot counts of a base-20 row add up modulo 5. */
const addDots: RowReasoning = (state, sum, cells) => {
  const carryIn = getCarryIn(sum, state.values);
  const dotLists = cells.map((cell) => getSortedUnique(state.candidates[cell].map(getDotCount)));
  const unknownCells = cells.filter((_, index) => dotLists[index].length > 1);
  if (carryIn === EMPTY || unknownCells.length !== 1) return undefined;
  const index = cells.indexOf(unknownCells[0]);
  const dotCounts = dotLists.map(([dotCount]) => dotCount);
  const dots = solveTerm(dotCounts, index, carryIn, DOTS_PER_BAR);
  dotCounts[index] = dots;
  const narrowing = narrowCell(state, cells[index], (value) => getDotCount(value) === dots);
  const dotSum = formatSumCase({ digits: dotCounts, carryIn });
  return (
    narrowing && {
      ...narrowing.changes,
      explanation: { key: 'addDots', params: { ...narrowing.params, dotSum, dots } },
    }
  );
};

export function createSumTechniques(sum: RowSum): Technique[] {
  const isWinal = sum.period === WINAL_PERIOD;
  return [
    createRowTechnique('addRow', 1, sum, findMissingDigit(false)),
    createRowTechnique('onlySum', 2, sum, findOnlySum),
    createRowTechnique('findCarry', 2, sum, findCarryFromAbove),
    createRowTechnique('findCarry', 2, sum, findCarryFromBounds),
    createRowTechnique('fewSums', 3, sum, compareSums),
    isWinal
      ? createRowTechnique('carryAt18', 1, sum, findMissingDigit(true))
      : createRowTechnique('addDots', 4, sum, addDots),
  ];
}
