import { createFilledArray, splitIntoRows } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { listBorderCells } from '../../engine/techniques/regionGrowth';
import { evaluateHardSteps } from '../generation/boardEvaluation';
import { findZeroCostState } from '../generation/localSearch';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { createCenote, type Cenote } from './cenote';
import type { NurikabeGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [5, 5], difficulty: [1, 2] },
  2: { size: [6, 6], difficulty: [2, 2] },
  3: { size: [7, 7], difficulty: [3, 3] },
  4: { size: [9, 9], difficulty: [3, 4] },
};

const MAX_ISLAND_SIZES: Record<Tier, number> = { 1: 4, 2: 5, 3: 6, 4: 6 };
const HARD_STEP_COUNTS: Record<Tier, number> = { 1: 0, 2: 2, 3: 2, 4: 4 };
/** Islands of one cell give their neighbours away, so a board has few. */
const MAX_SINGLE_COUNTS: Record<Tier, number> = { 1: 2, 2: 2, 3: 2, 4: 4 };
const GROWTH_PROBABILITY = 0.75;
const RESHAPE_PROBABILITY = 0.5;
const ITERATION_LIMIT = 300;

/** The cells of an island, with the numeral's cell first. */
type IslandCells = readonly number[];

interface Context {
  readonly random: Random;
  /** A board without numerals, for its grid tables. */
  readonly cenote: Cenote;
  readonly tier: Tier;
}

function createWaterMap(cenote: Cenote, islands: readonly IslandCells[]): boolean[] {
  const isWater = createFilledArray(cenote.cells.length, true);
  for (const cell of islands.flat()) isWater[cell] = false;
  return isWater;
}

function isWaterConnected(cenote: Cenote, isWater: readonly boolean[]): boolean {
  const cells = cenote.floodFill([isWater.indexOf(true)], (cell) => isWater[cell]);
  return cells.length === isWater.filter(Boolean).length;
}

/** Turns `cell` to rock, unless that divides the water or makes an island too large. */
function addRock(
  { random, cenote, tier }: Context,
  islands: readonly IslandCells[],
  cell: number,
): IslandCells[] | undefined {
  const touchedIslands = islands.filter((island) =>
    cenote.neighborTable[cell].some((neighbor) => island.includes(neighbor)),
  );
  const joinedIsland = random.shuffleItems([cell, ...touchedIslands.flat()]);
  if (joinedIsland.length > MAX_ISLAND_SIZES[tier]) return undefined;
  const nextIslands = [...islands.filter((other) => !touchedIslands.includes(other)), joinedIsland];
  return isWaterConnected(cenote, createWaterMap(cenote, nextIslands)) ? nextIslands : undefined;
}

function addFirstValidRock(
  context: Context,
  islands: readonly IslandCells[],
  cells: readonly number[],
): IslandCells[] | undefined {
  for (const cell of cells) {
    const nextIslands = addRock(context, islands, cell);
    if (nextIslands) return nextIslands;
  }
  return undefined;
}

/** Adds rock until no pool is left, mostly by growing an island. Undefined at a dead end. */
function fillPools(context: Context, islands: readonly IslandCells[]): IslandCells[] | undefined {
  const { random, cenote } = context;
  const isWater = createWaterMap(cenote, islands);
  const pools = cenote.blocks.filter((block) => block.every((cell) => isWater[cell]));
  if (pools.length === 0) return [...islands];
  const poolCells = random.shuffleItems([...new Set(pools.flat())]);
  const shoreCells = random.getBoolean(GROWTH_PROBABILITY)
    ? poolCells.filter((cell) => cenote.neighborTable[cell].some((other) => !isWater[other]))
    : [];
  const nextIslands = addFirstValidRock(context, islands, [...shoreCells, ...poolCells]);
  return nextIslands && fillPools(context, nextIslands);
}

/** Grows islands of one cell until the tier allows their number. Undefined at a dead end. */
function growSingles(context: Context, islands: IslandCells[]): IslandCells[] | undefined {
  const singleCells = islands.filter((island) => island.length === 1).flat();
  if (singleCells.length <= MAX_SINGLE_COUNTS[context.tier]) return islands;
  const shoreCells = listBorderCells(context.cenote.neighborTable, singleCells, () => true);
  const nextIslands = addFirstValidRock(context, islands, context.random.shuffleItems(shoreCells));
  return nextIslands && growSingles(context, nextIslands);
}

function completeIslands(context: Context, islands: IslandCells[]): IslandCells[] | undefined {
  const filledIslands = fillPools(context, islands);
  return filledIslands && growSingles(context, filledIslands);
}

/** Moves the numeral of an island near `openCells`, or floods the island and fills the pools. */
function mutateIslands(
  context: Context,
  islands: readonly IslandCells[],
  openCells: readonly number[],
): IslandCells[] | undefined {
  const { random, cenote } = context;
  const openIslands = islands.filter((island) => island.some((cell) => openCells.includes(cell)));
  const island = random.pickItem(openIslands.length > 0 ? openIslands : islands);
  const otherIslands = islands.filter((other) => other !== island);
  if (!random.getBoolean(RESHAPE_PROBABILITY))
    return [...otherIslands, random.shuffleItems(island)];
  const nextIslands = completeIslands(context, otherIslands);
  return nextIslands && isWaterConnected(cenote, createWaterMap(cenote, nextIslands))
    ? nextIslands
    : undefined;
}

function buildGivens(side: number, islands: readonly IslandCells[]): NurikabeGivens {
  const numerals = createFilledArray(side * side, 0);
  for (const island of islands) numerals[island[0]] = island.length;
  return { grid: splitIntoRows(numerals, side) };
}

function createGivens(random: Random, tier: Tier): NurikabeGivens | undefined {
  const definition = TIER_DEFINITIONS[tier];
  const side = random.getInteger(...definition.size);
  const context = { random, tier, cenote: createCenote(buildGivens(side, [])) };
  const initialState = completeIslands(context, []);
  if (!initialState) return undefined;
  const islands = findZeroCostState({
    initialState,
    iterationLimit: ITERATION_LIMIT,
    evaluateState: (state) =>
      evaluateHardSteps(
        logic.createModel(buildGivens(side, state)),
        definition.difficulty,
        HARD_STEP_COUNTS[tier],
      ),
    mutateState: (state, { openCells }) => mutateIslands(context, state, openCells),
  });
  return islands && buildGivens(side, islands);
}

export const generator: PuzzleGenerator<NurikabeGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ grid }) => grid.length,
  createGivens,
};
