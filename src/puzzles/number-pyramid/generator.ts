import { createRange } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { findSolutions } from '../../engine/solutionCounter';
import { solveByDeduction } from '../../engine/solver';
import { hasShortHints } from '../generation/hintLength';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { listRowCells, type NumberPyramidGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [4, 4], difficulty: [1, 1] },
  2: { size: [5, 5], difficulty: [2, 2] },
  3: { size: [6, 6], difficulty: [3, 3] },
  4: { size: [7, 7], difficulty: [4, 4] },
};

const MAX_VALUES: Record<Tier, number> = { 1: 9, 2: 9, 3: 9, 4: 13 };
const PAINTED_ROW_COUNTS: Record<Tier, number> = { 1: 1, 2: 2, 3: 3, 4: 3 };

const MAX_GIVEN_SHARE = 0.45;

/** Painting one of the two top rows would constrain almost nothing. */
const FIRST_PAINTABLE_ROW = 2;

function createGivens(random: Random, tier: Tier): NumberPyramidGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const rowCount = size[0];
  const paintedRows = random
    .shuffleItems(createRange(rowCount - FIRST_PAINTABLE_ROW, FIRST_PAINTABLE_ROW))
    .slice(0, PAINTED_ROW_COUNTS[tier])
    .sort((left, right) => left - right);
  const buildGivens = (getValue: (cell: number) => number): NumberPyramidGivens => ({
    maxValue: MAX_VALUES[tier],
    rows: createRange(rowCount).map((row) => listRowCells(row).map(getValue)),
    paintedRows,
  });

  const emptyModel = logic.createModel(buildGivens(() => 0));
  const [solution] = findSolutions(emptyModel, 1, random.shuffleItems);
  const showCells = (cells: readonly number[]): NumberPyramidGivens =>
    buildGivens((cell) => (cells.includes(cell) ? solution[cell] : 0));
  const givenCells = removeRedundantClues(
    random.shuffleItems(createRange(solution.length)),
    (cells) => solveByDeduction(logic.createModel(showCells(cells)), difficulty[1]).isSolved,
  );
  if (givenCells.length > MAX_GIVEN_SHARE * solution.length) return undefined;
  const givens = showCells(givenCells);
  return tier < 4 || hasShortHints(logic.createModel(givens), tier) ? givens : undefined;
}

export const generator: PuzzleGenerator<NumberPyramidGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.rows.length,
  createGivens,
};
