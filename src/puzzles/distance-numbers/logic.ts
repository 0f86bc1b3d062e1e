import { createFilledArray, createRange, splitIntoRows } from '../../engine/arrays';
import type { Message } from '../../engine/message';
import {
  EMPTY,
  type ImplicitTechnique,
  type Placement,
  type PuzzleModel,
  type Rule,
} from '../../engine/model';
import type { PuzzleLogic } from '../puzzleType';
import {
  createDigitRules,
  getGivenValue,
  matchesCarving,
  PERIOD_COUNT,
  PERIODS,
} from '../stela/digits';
import { createDirectionFromOrder, createDirectionFromRow } from './directionTechniques';
import {
  DIRECTIONS,
  FORWARD,
  getDirectionValue,
  givensSchema,
  listDigits,
  listRowSums,
  type DistanceGivens,
  type RowSum,
} from './givens';
import { findCarryOut, getCarryIn, getSumCells, listSumCases } from './rowSums';
import { createSumTechniques } from './sumTechniques';

function createSumRule(sum: RowSum): Rule {
  return {
    key: `${PERIODS[sum.period].key}Sum`,
    cells: getSumCells(sum),
    isSatisfiable: (candidates) =>
      candidates[sum.directionCell].some(
        (direction) => listSumCases(candidates, sum, direction, 1).length > 0,
      ),
  };
}

function createCarryReading(sum: RowSum): ImplicitTechnique {
  return {
    scope: getSumCells(sum),
    findChanges({ values }) {
      const cell = sum.carryOutCell;
      const value = findCarryOut(sum, values, getCarryIn(sum, values));
      return cell === undefined || value === EMPTY ? undefined : { placements: [{ cell, value }] };
    },
  };
}

function createModel(givens: DistanceGivens): PuzzleModel {
  const digits = listDigits(givens);
  const sums = listRowSums(givens.dates.length).flat();
  return {
    domains: [
      ...digits.map((digit, cell) =>
        createRange(PERIODS[cell % PERIOD_COUNT].radix).filter((value) =>
          matchesCarving(digit, value),
        ),
      ),
      ...givens.distances.map(() => DIRECTIONS),
      ...createFilledArray(givens.distances.length * (PERIOD_COUNT - 1), [0, 1]),
    ],
    givenValues: [
      ...digits.map(getGivenValue),
      ...givens.distances.map(({ isForward }) => getDirectionValue(isForward)),
    ],
    rules: [...createDigitRules(digits), ...sums.map(createSumRule)],
    createImplicitTechniques: () => sums.map(createCarryReading),
    // The k'in comes first, because a player adds from the bottom row up.
    createTechniques: () =>
      [...sums]
        .reverse()
        .flatMap((sum) => [
          ...createSumTechniques(sum),
          ...(sum.period === 0 ? [createDirectionFromOrder(sum)] : []),
          createDirectionFromRow(sum),
        ]),
  };
}

function getLessonAction(_: DistanceGivens, placements: readonly Placement[]): Message {
  const [{ value }] = placements;
  if (DIRECTIONS.includes(value)) {
    return { key: value === FORWARD ? 'lesson.setForward' : 'lesson.setBackward' };
  }
  const values = [...placements].sort((left, right) => left.cell - right.cell);
  return {
    key: 'lesson.enterDigits',
    params: { count: values.length, values: values.map((placement) => placement.value) },
  };
}

export const logic: PuzzleLogic<DistanceGivens> = {
  givensSchema,
  techniqueKeys: [
    'addRow',
    'carryAt18',
    'onlySum',
    'findCarry',
    'directionFromOrder',
    'fewSums',
    'directionFromRow',
    'addDots',
  ],
  createModel,
  getSolutionShape: ({ distances }, solution) => ({
    kind: 'sequence',
    items: splitIntoRows(solution.slice(0, -distances.length), PERIOD_COUNT).map(String),
  }),
  getLessonAction,
};
