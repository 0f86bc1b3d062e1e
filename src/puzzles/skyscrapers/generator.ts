import { createFilledArray, createRange, splitIntoRows } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { listLatinGroups } from '../../engine/techniques/latinSquare';
import { fillValueGroups, removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { listSightLines, type SightLine, type SkyscrapersGivens } from './givens';
import { logic } from './logic';
import { countVisible } from './visibility';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [4, 4], difficulty: [1, 2] },
  2: { size: [5, 5], difficulty: [2, 2] },
  3: { size: [5, 5], difficulty: [3, 3] },
  4: { size: [6, 6], difficulty: [3, 4] },
};

/** Fewer side clues than these would make the boards bare and their hints long. */
const MINIMUM_CLUE_COUNTS: Record<Tier, number> = { 1: 12, 2: 16, 3: 11, 4: 16 };

function buildGivens(
  heights: readonly number[],
  lines: readonly SightLine[],
  givenCells: readonly number[],
): SkyscrapersGivens {
  const size = Math.sqrt(heights.length);
  const givens = {
    top: createFilledArray(size, 0),
    bottom: createFilledArray(size, 0),
    left: createFilledArray(size, 0),
    right: createFilledArray(size, 0),
    grid: splitIntoRows(
      heights.map((height, cell) => (givenCells.includes(cell) ? height : 0)),
      size,
    ),
  };
  for (const { side, line, cells } of lines) {
    givens[side][line - 1] = countVisible(cells.map((cell) => heights[cell]));
  }
  return givens;
}

function createGivens(random: Random, tier: Tier): SkyscrapersGivens {
  const { size: sizeRange, difficulty } = TIER_DEFINITIONS[tier];
  const size = random.getInteger(...sizeRange);
  const heights = fillValueGroups(random, size * size, listLatinGroups(size));
  const isSolvable = (lines: readonly SightLine[], cells: readonly number[]): boolean =>
    solveByDeduction(logic.createModel(buildGivens(heights, lines, cells)), difficulty[1]).isSolved;

  const allLines = random.shuffleItems(listSightLines(size));
  const allCells = random.shuffleItems(createRange(size * size));
  const givenCells = removeRedundantClues(allCells, (cells) => isSolvable(allLines, cells));
  const lines = removeRedundantClues(
    allLines,
    (remainingLines) => isSolvable(remainingLines, givenCells),
    MINIMUM_CLUE_COUNTS[tier],
  );
  return buildGivens(heights, lines, givenCells);
}

export const generator: PuzzleGenerator<SkyscrapersGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.grid.length,
  createGivens,
};
