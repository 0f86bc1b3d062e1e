import { createFilledArray, splitIntoRows } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { listBorderCells } from '../../engine/techniques/regionGrowth';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { createField, type Field } from './field';
import type { FillominoGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [5, 5], difficulty: [1, 1] },
  2: { size: [6, 6], difficulty: [2, 2] },
  3: { size: [7, 7], difficulty: [3, 3] },
  4: { size: [8, 8], difficulty: [4, 4] },
};

const LARGEST_SIZES: Record<Tier, number> = { 1: 4, 2: 5, 3: 6, 4: 6 };
const GROWTH_ATTEMPT_LIMIT = 8;

/** Returns a random connected group of up to `size` empty cells that contains `start`. */
function growPlot(
  random: Random,
  field: Field,
  values: readonly number[],
  start: number,
  size: number,
): number[] {
  const cells = [start];
  while (cells.length < size) {
    const exits = listBorderCells(field.neighborTable, cells, (cell) => values[cell] === EMPTY);
    if (exits.length === 0) break;
    cells.push(random.pickItem(exits));
  }
  return cells;
}

/** Divides the field into plots so that no two of equal size touch. Undefined at a dead end. */
function divideField(random: Random, field: Field, largestSize: number): number[] | undefined {
  const values = createFilledArray(field.cells.length, EMPTY);
  let failureCount = 0;
  while (values.includes(EMPTY)) {
    const size = random.getInteger(2, largestSize);
    const cells = growPlot(random, field, values, values.indexOf(EMPTY), size);
    const hasEqualSize = (cell: number): boolean => values[cell] === cells.length;
    if (listBorderCells(field.neighborTable, cells, hasEqualSize).length === 0) {
      for (const cell of cells) values[cell] = cells.length;
      failureCount = 0;
    } else if (++failureCount > GROWTH_ATTEMPT_LIMIT) {
      return undefined;
    }
  }
  return values;
}

function createGivens(random: Random, tier: Tier): FillominoGivens | undefined {
  const { size: sizeRange, difficulty } = TIER_DEFINITIONS[tier];
  const side = random.getInteger(...sizeRange);
  const field = createField({ grid: splitIntoRows(createFilledArray(side * side, 0), side) });
  const solution = divideField(random, field, LARGEST_SIZES[tier]);
  if (!solution?.includes(LARGEST_SIZES[tier])) return undefined;

  const buildGivens = (cells: readonly number[]): FillominoGivens => ({
    grid: splitIntoRows(
      solution.map((size, cell) => (cells.includes(cell) ? size : 0)),
      side,
    ),
  });
  const isSolvable = (cells: readonly number[]): boolean =>
    cells.some((cell) => solution[cell] === LARGEST_SIZES[tier]) &&
    solveByDeduction(logic.createModel(buildGivens(cells)), difficulty[1]).isSolved;
  return buildGivens(removeRedundantClues(random.shuffleItems(field.cells), isSolvable));
}

export const generator: PuzzleGenerator<FillominoGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ grid }) => grid.length,
  createGivens,
};
