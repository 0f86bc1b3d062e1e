import { createFilledArray, createRange, splitIntoRows } from '../../engine/arrays';
import { listNeighborPairs } from '../../engine/grid';
import type { Random } from '../../engine/random';
import { findSolutions } from '../../engine/solutionCounter';
import { solveByDeduction } from '../../engine/solver';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { LONG_MONTH, SHORT_MONTH, type TakuzuGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [6, 6], difficulty: [1, 1] },
  2: { size: [6, 6], difficulty: [2, 2] },
  3: { size: [8, 8], difficulty: [3, 3] },
  4: { size: [8, 8], difficulty: [4, 4] },
};

const MINIMUM_CLUE_COUNTS: Record<Tier, number> = { 1: 20, 2: 13, 3: 25, 4: 0 };

/** The shares of all cells and of all neighbour pairs that start as clues. */
const INITIAL_CELL_SHARE = 0.45;
const INITIAL_PAIR_SHARE = 0.25;

/** A given cell, or a pair of cells with a mark. */
type Clue = number | [number, number];

function buildGivens(solution: readonly number[], clues: readonly Clue[]): TakuzuGivens {
  const pairs = clues.filter((clue) => typeof clue !== 'number');
  const givenValues = solution.map((value, cell) => {
    if (!clues.includes(cell)) return 0;
    return value === SHORT_MONTH ? SHORT_MONTH : LONG_MONTH;
  });
  return {
    grid: splitIntoRows(givenValues, Math.sqrt(solution.length)),
    equalPairs: pairs.filter(([first, second]) => solution[first] === solution[second]),
    unequalPairs: pairs.filter(([first, second]) => solution[first] !== solution[second]),
  };
}

function createGivens(random: Random, tier: Tier): TakuzuGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const [side] = size;
  const emptyModel = logic.createModel(buildGivens(createFilledArray(side * side, 0), []));
  const [solution] = findSolutions(emptyModel, 1, random.shuffleItems);
  const isSolvable = (clues: readonly Clue[]): boolean =>
    solveByDeduction(logic.createModel(buildGivens(solution, clues)), difficulty[1]).isSolved;

  const cells = createRange(side * side).filter(() => random.getBoolean(INITIAL_CELL_SHARE));
  const pairs = listNeighborPairs({ rowCount: side, columnCount: side })
    .filter((pair) => !pair.every((cell) => cells.includes(cell)))
    .filter(() => random.getBoolean(INITIAL_PAIR_SHARE));
  const clues = random.shuffleItems<Clue>([...cells, ...pairs]);
  if (!isSolvable(clues)) return undefined;
  return buildGivens(solution, removeRedundantClues(clues, isSolvable, MINIMUM_CLUE_COUNTS[tier]));
}

export const generator: PuzzleGenerator<TakuzuGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.grid.length,
  createGivens,
};
