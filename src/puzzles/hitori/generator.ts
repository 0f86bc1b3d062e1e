import { createRange, splitIntoRows } from '../../engine/arrays';
import { listGridLines } from '../../engine/grid';
import type { Random } from '../../engine/random';
import { listLatinGroups } from '../../engine/techniques/latinSquare';
import { evaluateHardSteps } from '../generation/boardEvaluation';
import { findZeroCostState } from '../generation/localSearch';
import { fillValueGroups, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import type { HitoriGivens } from './givens';
import { logic } from './logic';
import { createPage, isPageConnected } from './page';
import { SIGN_COLORS } from './signColors';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [5, 5], difficulty: [1, 2] },
  2: { size: [6, 6], difficulty: [2, 2] },
  3: { size: [7, 7], difficulty: [3, 3] },
  4: { size: [8, 8], difficulty: [3, 4] },
};

const HARD_STEP_COUNTS: Record<Tier, number> = { 1: 0, 2: 3, 3: 1, 4: 4 };
const ITERATION_LIMIT = 250;

/** Shades cells until no further one can be: otherwise the solution would not be unique. */
function pickShadedCells(random: Random, side: number): number[] {
  const page = createPage({ grid: splitIntoRows(createRange(side * side), side) });
  const shadedCells: number[] = [];
  for (const cell of random.shuffleItems(page.cells)) {
    if (page.neighborTable[cell].some((neighbor) => shadedCells.includes(neighbor))) continue;
    if (isPageConnected(page, (other) => other === cell || shadedCells.includes(other))) {
      shadedCells.push(cell);
    }
  }
  return shadedCells;
}

function createLatinSigns(random: Random, side: number): number[] {
  const signs = random.shuffleItems(Object.keys(SIGN_COLORS).map(Number));
  return fillValueGroups(random, side * side, listLatinGroups(side)).map(
    (value) => signs[value - 1],
  );
}

function createGivens(random: Random, tier: Tier): HitoriGivens | undefined {
  const definition = TIER_DEFINITIONS[tier];
  const side = random.getInteger(...definition.size);
  const lines = listGridLines({ rowCount: side, columnCount: side });
  const shadedCells = pickShadedCells(random, side);
  const buildGivens = (signs: readonly number[]): HitoriGivens => ({
    grid: splitIntoRows(signs, side),
  });

  /** Gives a shaded cell the sign of a kept cell in its row or column. */
  function copyKeptSign(signs: readonly number[], cell: number): number[] {
    const keptCells = lines
      .flatMap(({ cells }) => (cells.includes(cell) ? cells : []))
      .filter((other) => !shadedCells.includes(other));
    const copiedSign = signs[random.pickItem(keptCells)];
    return signs.map((sign, other) => (other === cell ? copiedSign : sign));
  }

  const signs = findZeroCostState({
    initialState: shadedCells.reduce(copyKeptSign, createLatinSigns(random, side)),
    iterationLimit: ITERATION_LIMIT,
    evaluateState: (state) =>
      evaluateHardSteps(
        logic.createModel(buildGivens(state)),
        definition.difficulty,
        HARD_STEP_COUNTS[tier],
      ),
    mutateState(state, { openCells }) {
      const unsolvedCells = shadedCells.filter((cell) => openCells.includes(cell));
      const cells = unsolvedCells.length > 0 ? unsolvedCells : shadedCells;
      return copyKeptSign(state, random.pickItem(cells));
    },
  });
  return signs && buildGivens(signs);
}

export const generator: PuzzleGenerator<HitoriGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ grid }) => grid.length,
  createGivens,
};
