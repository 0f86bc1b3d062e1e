import { getModulo } from '../../calendar/modulo';
import { createRange, splitIntoRows } from '../../engine/arrays';
import { getColumnIndex, getOffsetCell, getRowIndex, type GridSize } from '../../engine/grid';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import {
  addYears,
  BEARER,
  FORWARD_STEPS,
  listRuns,
  MAX_SIZE,
  NUMBER,
  PARTS,
  STEPS,
  type YearBearersGivens,
  type YearPart,
} from './givens';
import { logic } from './logic';

const CYCLE_LENGTH = NUMBER.values.length * BEARER.values.length;
const MIN_RUN_LENGTH = 3;
const MAX_RUN_LENGTH = 5;
const GROWTH_ATTEMPT_LIMIT = 400;

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [3, 3], difficulty: [1, 1] },
  2: { size: [5, 5], difficulty: [2, 2] },
  3: { size: [7, 7], difficulty: [3, 3] },
  4: { size: [8, 9], difficulty: [4, 4] },
};

interface TierSettings {
  readonly gridSize: GridSize;
  readonly steps: readonly number[];
  readonly minimumGivenCount: number;
}

const TIER_SETTINGS: Record<Tier, TierSettings> = {
  1: { gridSize: { rowCount: 3, columnCount: 5 }, steps: FORWARD_STEPS, minimumGivenCount: 9 },
  2: { gridSize: { rowCount: 5, columnCount: 6 }, steps: STEPS, minimumGivenCount: 0 },
  3: { gridSize: MAX_SIZE, steps: STEPS, minimumGivenCount: 0 },
  4: { gridSize: MAX_SIZE, steps: STEPS, minimumGivenCount: 0 },
};

/** Maps a grid position to its year's index in the 52-year cycle. */
type YearGrid = ReadonlyMap<number, number>;

function createMask(size: GridSize, grid: YearGrid): string[] {
  const characters = createRange(size.rowCount * size.columnCount).map((position) =>
    grid.has(position) ? '#' : '.',
  );
  return splitIntoRows(characters, size.columnCount).map((row) => row.join(''));
}

/** Lays a random run through a year of `grid`. Undefined if it leaves the grid or conflicts. */
function addRandomRun(
  random: Random,
  { gridSize: size, steps }: TierSettings,
  grid: YearGrid,
): YearGrid | undefined {
  const [origin, originYear] = random.pickItem([...grid]);
  const length = random.getInteger(MIN_RUN_LENGTH, MAX_RUN_LENGTH);
  const isRow = random.getBoolean();
  const step = random.pickItem(steps);
  const nextGrid = new Map(grid);
  for (const offset of createRange(length, -random.getInteger(0, length - 1))) {
    const position = getOffsetCell(size, origin, isRow ? 0 : offset, isRow ? offset : 0);
    const year = getModulo(originYear + offset * step, CYCLE_LENGTH);
    if (position === undefined || (grid.get(position) ?? year) !== year) return undefined;
    nextGrid.set(position, year);
  }
  return new Set(nextGrid.values()).size === nextGrid.size ? nextGrid : undefined;
}

/** Whether `grid` has `runCount` runs, each long enough and with one step throughout. */
function hasValidRuns(size: GridSize, grid: YearGrid, runCount: number): boolean {
  const cycleYears = listCycleYears(grid);
  const runs = listRuns(createMask(size, grid));
  const hasStep = (years: readonly number[], step: number): boolean =>
    years.every(
      (year, offset) =>
        cycleYears[year] === getModulo(cycleYears[years[0]] + offset * step, CYCLE_LENGTH),
    );
  return (
    runs.length === runCount &&
    runs.every(
      ({ years }) => years.length >= MIN_RUN_LENGTH && STEPS.some((step) => hasStep(years, step)),
    )
  );
}

function listCycleYears(grid: YearGrid): number[] {
  return [...grid].sort(([left], [right]) => left - right).map(([, year]) => year);
}

function growCrossword(
  random: Random,
  settings: TierSettings,
  runCount: number,
): YearGrid | undefined {
  const size = settings.gridSize;
  const start = random.getInteger(0, size.rowCount * size.columnCount - 1);
  let grid: YearGrid = new Map([[start, random.getInteger(0, CYCLE_LENGTH - 1)]]);
  let addedCount = 0;
  for (let attempt = 0; attempt < GROWTH_ATTEMPT_LIMIT && addedCount < runCount; attempt++) {
    const nextGrid = addRandomRun(random, settings, grid);
    if (!nextGrid || !hasValidRuns(size, nextGrid, addedCount + 1)) continue;
    grid = nextGrid;
    addedCount++;
  }
  return addedCount === runCount ? grid : undefined;
}

function isSpanningGrid(size: GridSize, grid: YearGrid): boolean {
  const positions = [...grid.keys()];
  return (
    new Set(positions.map((position) => getRowIndex(size, position))).size === size.rowCount &&
    new Set(positions.map((position) => getColumnIndex(size, position))).size === size.columnCount
  );
}

function createGivens(random: Random, tier: Tier): YearBearersGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const { gridSize, minimumGivenCount } = TIER_SETTINGS[tier];
  const grid = growCrossword(random, TIER_SETTINGS[tier], random.getInteger(...size));
  if (!grid || !isSpanningGrid(gridSize, grid)) return undefined;
  const mask = createMask(gridSize, grid);
  const cycleYears = listCycleYears(grid);

  function buildGivens(givenCells: readonly number[]): YearBearersGivens {
    const listValues = (part: YearPart): (number | null)[] =>
      cycleYears.map((cycleYear, year) =>
        givenCells.includes(part.getCell(year)) ? addYears(part, part.values[0], cycleYear) : null,
      );
    return { mask, numbers: listValues(NUMBER), bearers: listValues(BEARER) };
  }

  return buildGivens(
    removeRedundantClues(
      random.shuffleItems(createRange(cycleYears.length * PARTS.length)),
      (cells) => solveByDeduction(logic.createModel(buildGivens(cells)), difficulty[1]).isSolved,
      minimumGivenCount,
    ),
  );
}

export const generator: PuzzleGenerator<YearBearersGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ mask }) => listRuns(mask).length,
  createGivens,
};
