import { splitIntoRows } from '../../engine/arrays';
import { createNeighborTable } from '../../engine/grid';
import type { PuzzleModel } from '../../engine/model';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { PRESENT } from '../../engine/techniques/presence';
import { evaluateBottlenecks } from '../generation/boardEvaluation';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import {
  createBlankGrid,
  NO_NUMERAL,
  setTotals,
  type SlitherlinkGivens,
  type WallGrid,
} from './givens';
import { createGridModel } from './logic';
import { isSingleLoop } from './walls';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [5, 5], difficulty: [1, 2] },
  2: { size: [6, 6], difficulty: [2, 2] },
  3: { size: [6, 7], difficulty: [3, 3] },
  4: { size: [7, 7], difficulty: [4, 4] },
};

const BOTTLENECK_COUNTS: Record<Tier, number> = { 1: 1, 2: 3, 3: 2, 4: 2 };
const MINIMUM_CLUE_COUNTS: Record<Tier, number> = { 1: 18, 2: 20, 3: 0, 4: 0 };
const OPENING_WALL_COUNT = 10;
const ENCLOSED_SHARE = 0.58;
const GROWTH_ATTEMPTS_PER_SQUARE = 40;
/** The chance of accepting a square that thickens the area instead of extending a branch. */
const THICKENING_PROBABILITY = 0.08;

/** Grows a branching area one square at a time, and returns its boundary, which is one loop. */
function createLoop(random: Random, grid: WallGrid): Set<number> {
  const { squares } = grid;
  const neighbors = createNeighborTable(grid.squareSize);
  const seed = random.pickItem(squares);
  const enclosedSquares = [seed.clue];
  let walls = new Set(seed.sides);
  for (let attempt = 0; attempt < GROWTH_ATTEMPTS_PER_SQUARE * squares.length; attempt++) {
    if (enclosedSquares.length >= ENCLOSED_SHARE * squares.length) break;
    const { clue, sides } = squares[random.pickItem(neighbors[random.pickItem(enclosedSquares)])];
    if (enclosedSquares.includes(clue)) continue;
    const isThickening = sides.filter((edge) => walls.has(edge)).length > 1;
    if (isThickening && !random.getBoolean(THICKENING_PROBABILITY)) continue;
    const nextWalls = new Set(walls);
    for (const edge of sides) if (!nextWalls.delete(edge)) nextWalls.add(edge);
    if (!isSingleLoop(grid, (edge) => nextWalls.has(edge))) continue;
    walls = nextWalls;
    enclosedSquares.push(clue);
  }
  return walls;
}

/** Whether counting alone yields the first walls, as the lesson needs. */
function hasEasyOpening(model: PuzzleModel): boolean {
  const { values } = solveByDeduction(model, 1);
  return values.filter((value) => value === PRESENT).length >= OPENING_WALL_COUNT;
}

function createGivens(random: Random, tier: Tier): SlitherlinkGivens | undefined {
  const definition = TIER_DEFINITIONS[tier];
  const side = random.getInteger(...definition.size);
  const grid = createBlankGrid({ rowCount: side, columnCount: side });
  const walls = createLoop(random, grid);
  const listTotals = (clues: readonly number[]): (number | undefined)[] =>
    grid.squares.map(({ clue, sides }) =>
      clues.includes(clue) ? sides.filter((edge) => walls.has(edge)).length : undefined,
    );
  const createModel = (clues: readonly number[]): PuzzleModel =>
    createGridModel(setTotals(grid, listTotals(clues)));
  const isSolvable = (clues: readonly number[]): boolean =>
    solveByDeduction(createModel(clues), definition.difficulty[1]).isSolved;

  const allClues = random.shuffleItems(grid.squares.map(({ clue }) => clue));
  if (!isSolvable(allClues)) return undefined;
  const clues = removeRedundantClues(allClues, isSolvable, MINIMUM_CLUE_COUNTS[tier]);
  if (
    evaluateBottlenecks(createModel(clues), definition.difficulty, BOTTLENECK_COUNTS[tier]).cost > 0
  )
    return undefined;
  if (tier === 1 && !hasEasyOpening(createModel(clues))) return undefined;
  const symbols = listTotals(clues).map((total) => total ?? NO_NUMERAL);
  return { rows: splitIntoRows(symbols, side).map((row) => row.join('')) };
}

export const generator: PuzzleGenerator<SlitherlinkGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.rows.length,
  createGivens,
};
