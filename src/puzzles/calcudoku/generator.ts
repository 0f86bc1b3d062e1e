import { createRange, getSortedUnique, splitIntoRows } from '../../engine/arrays';
import { createNeighborTable } from '../../engine/grid';
import { getHintPath } from '../../engine/hints';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { listLatinGroups } from '../../engine/techniques/latinSquare';
import { fillValueGroups, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { applyOperation, type CalcudokuGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [4, 4], difficulty: [1, 1] },
  2: { size: [5, 5], difficulty: [2, 2] },
  3: { size: [6, 6], difficulty: [3, 3] },
  4: { size: [6, 6], difficulty: [4, 4] },
};

/** Cage sizes are drawn from these lists. */
const CAGE_SIZES: Record<Tier, readonly number[]> = {
  1: [1, 2, 2, 2, 2, 2, 3, 3],
  2: [2, 2, 3, 3],
  3: [2, 2, 3, 3, 3, 4],
  4: [2, 3, 3, 3, 4],
};

/** A cell that joins no cage is given. */
const MAX_GIVEN_COUNTS: Record<Tier, number> = { 1: 3, 2: 2, 3: 2, 4: 1 };

/** Larger products are tedious to factor. */
const MAX_PRODUCT = 120;

/** Splits the grid into connected regions. A region stays smaller if it has no room to grow. */
function createRegions(random: Random, size: number, regionSizes: readonly number[]): number[][] {
  const neighbors = createNeighborTable({ rowCount: size, columnCount: size });
  const freeCells = new Set(createRange(size * size));
  const regions: number[][] = [];
  for (const firstCell of freeCells) {
    const cells = [firstCell];
    const regionSize = random.pickItem(regionSizes);
    freeCells.delete(firstCell);
    while (cells.length < regionSize) {
      const options = cells
        .flatMap((cell) => neighbors[cell])
        .filter((cell) => freeCells.has(cell));
      if (options.length === 0) break;
      const cell = random.pickItem(options);
      cells.push(cell);
      freeCells.delete(cell);
    }
    regions.push(getSortedUnique(cells));
  }
  return regions;
}

/** The lesson shows a hint on one card, so each hint of tier 1 is a single deduction. */
function hasShortHints(givens: CalcudokuGivens, solution: readonly number[]): boolean {
  const model = logic.createModel(givens);
  if (!solveByDeduction(model, 1).isSolved) return false;
  return getHintPath(model, solution).every(({ pages }) => pages.length === 1);
}

function createGivens(random: Random, tier: Tier): CalcudokuGivens | undefined {
  const size = TIER_DEFINITIONS[tier].size[0];
  const regions = createRegions(random, size, CAGE_SIZES[tier]);
  const givenCells = regions.filter((cells) => cells.length === 1).flat();
  if (givenCells.length > MAX_GIVEN_COUNTS[tier]) return undefined;

  const solution = fillValueGroups(random, size * size, listLatinGroups(size));
  const cages = regions
    .filter((cells) => cells.length > 1)
    .map((cells) => {
      const values = cells.map((cell) => solution[cell]);
      const product = applyOperation('product', values);
      const isProduct = product <= MAX_PRODUCT && random.getBoolean(0.45);
      return isProduct ? { product, cells } : { sum: applyOperation('sum', values), cells };
    });
  const values = solution.map((value, cell) => (givenCells.includes(cell) ? value : 0));
  const givens = { grid: splitIntoRows(values, size), cages };
  return tier > 1 || hasShortHints(givens, solution) ? givens : undefined;
}

export const generator: PuzzleGenerator<CalcudokuGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.grid.length,
  createGivens,
};
