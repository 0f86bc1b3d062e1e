import { getSortedUnique } from '../../engine/arrays';
import type { MessageParams } from '../../engine/message';
import { EMPTY, type SolverState, type Technique } from '../../engine/model';
import {
  getCellsWithValue,
  getOpenCells,
  getPlacedCells,
  listEliminations,
} from '../../engine/solverState';
import { narrowCell } from '../../engine/techniques/cellNarrowing';
import { getCompletions, type Triangle } from './givens';

/** The two placed blocks of a triangle, and what they allow in the third. */
interface PlacedPair {
  readonly cells: readonly number[];
  readonly options: readonly [difference: number, sum: number];
  readonly params: MessageParams;
}

function findPlacedPair(
  state: SolverState,
  triangle: Triangle,
  openCell: number,
): PlacedPair | undefined {
  const cells = getPlacedCells(state, triangle);
  if (cells.length !== 2 || cells.includes(openCell)) return undefined;
  const [low, high] = cells.map((cell) => state.values[cell]).sort((left, right) => left - right);
  const [difference, sum] = getCompletions(low, high);
  return { cells, options: [difference, sum], params: { low, high, difference, sum } };
}

/** The sum exceeds `maxValue` or the difference is 0, so `cell` takes the other. */
export function createRangeLimit(triangle: Triangle, cell: number, maxValue: number): Technique {
  return {
    key: 'range',
    difficulty: 1,
    scope: triangle,
    findDeduction(state) {
      const pair = findPlacedPair(state, triangle, cell);
      if (!pair) return undefined;
      const [difference, sum] = pair.options;
      if (difference > 0 && sum <= maxValue) return undefined;
      return {
        placements: [{ cell, value: difference === 0 ? sum : difference }],
        regionCells: triangle,
        evidenceCells: pair.cells,
        explanation: {
          key: difference === 0 ? 'hints.zeroDifference' : 'hints.sumTooLarge',
          params: { ...pair.params, maxValue },
        },
      };
    },
  };
}

/** The painted row of `cell` already holds the sum or the difference. */
export function createNoRepeat(
  triangle: Triangle,
  cell: number,
  rowCells: readonly number[],
): Technique {
  return {
    key: 'noRepeat',
    difficulty: 1,
    scope: [...triangle, ...rowCells],
    findDeduction(state) {
      const pair = findPlacedPair(state, triangle, cell);
      if (!pair) return undefined;
      const [usedCell] = pair.options.flatMap((value) => getCellsWithValue(state, rowCells, value));
      if (usedCell === undefined) return undefined;
      const used = state.values[usedCell];
      const [value] = pair.options.filter((option) => option !== used);
      return {
        placements: [{ cell, value }],
        regionCells: [...triangle, ...rowCells],
        evidenceCells: getSortedUnique([...pair.cells, usedCell]),
        explanation: { key: 'hints.noRepeat', params: { ...pair.params, used, value } },
      };
    },
  };
}

/** `cell` completes two triangles, which agree on one value. */
export function createSharedNeighbor(first: Triangle, second: Triangle, cell: number): Technique {
  const cells = [...first, ...second];
  return {
    key: 'sharedNeighbor',
    difficulty: 2,
    scope: cells,
    findDeduction(state) {
      const firstPair = findPlacedPair(state, first, cell);
      const secondPair = findPlacedPair(state, second, cell);
      if (!firstPair || !secondPair) return undefined;
      const values = firstPair.options.filter((option) => secondPair.options.includes(option));
      if (values.length !== 1) return undefined;
      const listValues = (pair: PlacedPair): number[] =>
        pair.cells.map((other) => state.values[other]);
      return {
        placements: [{ cell, value: values[0] }],
        regionCells: cells,
        evidenceCells: getSortedUnique([...firstPair.cells, ...secondPair.cells]),
        explanation: {
          key: 'hints.sharedNeighbor',
          params: {
            firstPair: listValues(firstPair),
            firstOptions: firstPair.options,
            secondPair: listValues(secondPair),
            secondOptions: secondPair.options,
            value: values[0],
          },
        },
      };
    },
  };
}

/** Two placed blocks leave `cell` their sum and their difference. */
export function createSumOrDifference(triangle: Triangle, cell: number): Technique {
  return {
    key: 'sumOrDifference',
    difficulty: 2,
    scope: triangle,
    findDeduction(state) {
      const pair = findPlacedPair(state, triangle, cell);
      if (!pair) return undefined;
      const eliminations = listEliminations(
        state,
        [cell],
        (value) => !pair.options.includes(value),
      );
      if (eliminations.length === 0) return undefined;
      return {
        eliminations,
        regionCells: triangle,
        evidenceCells: pair.cells,
        explanation: { key: 'hints.sumOrDifference', params: pair.params },
      };
    },
  };
}

/** A value above half of `maxValue` cannot occur twice in a triangle. */
export function createNoDouble(triangle: Triangle, maxValue: number): Technique {
  return {
    key: 'noDouble',
    difficulty: 2,
    scope: triangle,
    findDeduction(state) {
      const placedCells = getPlacedCells(state, triangle);
      if (placedCells.length !== 1) return undefined;
      const value = state.values[placedCells[0]];
      if (2 * value <= maxValue) return undefined;
      const eliminations = listEliminations(state, triangle, (other) => other === value);
      if (eliminations.length === 0) return undefined;
      return {
        eliminations,
        regionCells: triangle,
        evidenceCells: placedCells,
        explanation: { key: 'hints.noDouble', params: { value, sum: 2 * value, maxValue } },
      };
    },
  };
}

/**
 * The few candidates of the other two blocks restrict `cell`. One of them is placed (followOptions)
 * or neither is (combineOptions). `pairLimit` is the most pairs that a player is asked to combine.
 */
export function createOptionTechniques(
  triangle: Triangle,
  cell: number,
  maxValue: number,
): Technique[] {
  const otherCells = triangle.filter((other) => other !== cell);
  const variants = [
    { key: 'followOptions', difficulty: 3, openCount: 1, pairLimit: 4 },
    { key: 'combineOptions', difficulty: 4, openCount: 2, pairLimit: 6 },
  ] as const;
  return variants.map(({ key, difficulty, openCount, pairLimit }) => ({
    key,
    difficulty,
    scope: triangle,
    findDeduction(state) {
      if (state.values[cell] !== EMPTY) return undefined;
      const openCells = getOpenCells(state, otherCells);
      const [first, second] = otherCells.map((other) => state.candidates[other]);
      if (openCells.length !== openCount || first.length * second.length > pairLimit) {
        return undefined;
      }
      const options = getSortedUnique(
        first.flatMap((left) => second.flatMap((right) => getCompletions(left, right))),
      ).filter((value) => value >= 1 && value <= maxValue);
      const narrowing = narrowCell(state, cell, (value) => options.includes(value));
      if (!narrowing) return undefined;
      const kept = state.candidates[cell].filter((value) => options.includes(value));
      const context = kept.length === options.length ? 'all' : 'some';
      return {
        ...narrowing.changes,
        regionCells: triangle,
        evidenceCells: otherCells,
        candidateCells: context === 'all' ? openCells : [...openCells, cell],
        explanation: {
          key: 'hints.options',
          params: { context, first, second, options, kept, maxValue },
        },
      };
    },
  }));
}
