import { createFilledArray, createRange, splitIntoRows } from '../../engine/arrays';
import type { GridSize } from '../../engine/grid';
import type { Random } from '../../engine/random';
import { evaluateHardSteps } from '../generation/boardEvaluation';
import { findZeroCostState } from '../generation/localSearch';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import type { ShikakuGivens } from './givens';
import { logic } from './logic';
import { createRectangle, getArea, getDimensions, listSquares } from './rectangles';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [5, 5], difficulty: [1, 1] },
  2: { size: [7, 7], difficulty: [2, 2] },
  3: { size: [8, 8], difficulty: [3, 3] },
  4: { size: [10, 10], difficulty: [3, 4] },
};

const MAX_AREAS: Record<Tier, number> = { 1: 6, 2: 9, 3: 10, 4: 12 };
const HARD_STEP_COUNTS: Record<Tier, number> = { 1: 0, 2: 4, 3: 1, 4: 4 };
const MAX_STONE_LENGTH = 7;
const ITERATION_LIMIT = 150;

interface Stone {
  readonly squares: readonly number[];
  readonly clueSquare: number;
}

/** Returns the free rectangles with `corner` at their top left. Broad ones are listed twice. */
function listFreeRectangles(
  size: GridSize,
  isCovered: readonly boolean[],
  corner: number,
  maxArea: number,
): number[][] {
  return createRange(isCovered.length - corner - 1, corner + 1).flatMap((oppositeCorner) => {
    if (oppositeCorner % size.columnCount < corner % size.columnCount) return [];
    const rectangle = createRectangle(size, corner, oppositeCorner);
    const { width, height } = getDimensions(rectangle);
    if (getArea(rectangle) > maxArea || Math.max(width, height) > MAX_STONE_LENGTH) return [];
    const squares = listSquares(size, rectangle);
    if (squares.some((square) => isCovered[square])) return [];
    return Math.min(width, height) > 1 ? [squares, squares] : [squares];
  });
}

/** Covers the first free square until none is left, which can yield any tiling, pinwheels too. */
function createTiling(random: Random, size: GridSize, maxArea: number): Stone[] | undefined {
  const isCovered = createFilledArray(size.rowCount * size.columnCount, false);
  const stones: Stone[] = [];
  for (let corner = 0; corner >= 0; corner = isCovered.indexOf(false)) {
    const options = listFreeRectangles(size, isCovered, corner, maxArea);
    if (options.length === 0) return undefined;
    const squares = random.pickItem(options);
    for (const square of squares) isCovered[square] = true;
    stones.push({ squares, clueSquare: random.pickItem(squares) });
  }
  return stones;
}

function buildGivens(size: GridSize, stones: readonly Stone[]): ShikakuGivens {
  const areas = createFilledArray(size.rowCount * size.columnCount, 0);
  for (const { squares, clueSquare } of stones) areas[clueSquare] = squares.length;
  return { grid: splitIntoRows(areas, size.columnCount) };
}

/** Orders the stones like their entry cells. */
function sortStones(stones: readonly Stone[]): Stone[] {
  return [...stones].sort((left, right) => left.clueSquare - right.clueSquare);
}

function moveClue(random: Random, stones: readonly Stone[], openCells: readonly number[]): Stone[] {
  const movedStone =
    openCells.length > 0 ? stones[random.pickItem(openCells)] : random.pickItem(stones);
  const { squares, clueSquare } = movedStone;
  return sortStones([
    ...stones.filter((stone) => stone !== movedStone),
    { squares, clueSquare: random.pickItem(squares.filter((square) => square !== clueSquare)) },
  ]);
}

function createGivens(random: Random, tier: Tier): ShikakuGivens | undefined {
  const definition = TIER_DEFINITIONS[tier];
  const side = random.getInteger(...definition.size);
  const size = { rowCount: side, columnCount: side };
  const tiling = createTiling(random, size, MAX_AREAS[tier]);
  if (!tiling) return undefined;
  const stones = findZeroCostState({
    initialState: sortStones(tiling),
    iterationLimit: ITERATION_LIMIT,
    evaluateState: (state) =>
      evaluateHardSteps(
        logic.createModel(buildGivens(size, state)),
        definition.difficulty,
        HARD_STEP_COUNTS[tier],
      ),
    mutateState: (state, { openCells }) => moveClue(random, state, openCells),
  });
  return stones && buildGivens(size, stones);
}

export const generator: PuzzleGenerator<ShikakuGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ grid }) => grid.length,
  createGivens,
};
