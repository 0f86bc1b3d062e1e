import { getDayCount, getLongCountDigits } from '../../calendar/longCount';
import { createRange, splitIntoRows } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { hasShortHints } from '../generation/hintLength';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { listPossibleStrokes, PERIOD_COUNT, type CarvedDigit } from '../stela/digits';
import type { DistanceGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [3, 3], difficulty: [1, 2] },
  2: { size: [3, 3], difficulty: [2, 2] },
  3: { size: [4, 4], difficulty: [3, 3] },
  4: { size: [4, 4], difficulty: [4, 4] },
};

const ERODED_DIGIT_COUNTS: Record<Tier, number> = { 1: 6, 2: 11, 3: 16, 4: 20 };
const LOST_DIRECTION_COUNTS: Record<Tier, number> = { 1: 0, 2: 0, 3: 2, 4: 3 };
const MAX_DISTANCE_KATUNS: Record<Tier, number> = { 1: 4, 2: 7, 3: 5, 4: 4 };
const BAKTUN_DAYS = getDayCount([1, 0, 0, 0, 0]);

function createDayCounts(random: Random, tier: Tier): number[] {
  const maxDistance = getDayCount([MAX_DISTANCE_KATUNS[tier], 0, 0, 0]);
  const dayCounts = [random.getInteger(0, BAKTUN_DAYS - 1)];
  while (dayCounts.length < TIER_DEFINITIONS[tier].size[0]) {
    const sign = tier === 1 || random.getBoolean(0.6) ? 1 : -1;
    dayCounts.push(dayCounts[dayCounts.length - 1] + sign * random.getInteger(1, maxDistance));
  }
  return dayCounts;
}

function buildGivens(
  digits: readonly CarvedDigit[],
  directions: readonly (boolean | null)[],
): DistanceGivens {
  const columns = splitIntoRows(digits, PERIOD_COUNT);
  return {
    dates: columns.filter((_, index) => index % 2 === 0),
    distances: directions.map((isForward, index) => ({
      digits: columns[2 * index + 1],
      isForward,
    })),
  };
}

function createGivens(random: Random, tier: Tier): DistanceGivens | undefined {
  const dayCounts = createDayCounts(random, tier);
  if (dayCounts.some((days) => days < 0 || days >= BAKTUN_DAYS)) return undefined;
  const offsets = dayCounts.slice(1).map((days, index) => days - dayCounts[index]);
  const solution = dayCounts
    .flatMap((days, index) => (index === 0 ? days : [Math.abs(offsets[index - 1]), days]))
    .flatMap((days) => getLongCountDigits(days).slice(1));
  const lostIndexes = random
    .shuffleItems(createRange(offsets.length))
    .slice(0, LOST_DIRECTION_COUNTS[tier]);
  const directions = offsets.map((days, index) => (lostIndexes.includes(index) ? null : days > 0));

  const digits: CarvedDigit[] = [...solution];
  function erodeIfSolvable(cell: number, carving: CarvedDigit): boolean {
    const previousCarving = digits[cell];
    digits[cell] = carving;
    const model = logic.createModel(buildGivens(digits, directions));
    const { isSolved } = solveByDeduction(model, TIER_DEFINITIONS[tier].difficulty[1]);
    if (!isSolved) digits[cell] = previousCarving;
    return isSolved;
  }

  const erodedCells: number[] = [];
  for (const cell of random.shuffleItems(createRange(solution.length))) {
    if (erodedCells.length === ERODED_DIGIT_COUNTS[tier]) break;
    const options = random.shuffleItems(listPossibleStrokes(solution[cell]));
    if (erodeIfSolvable(cell, options[0] ?? null)) erodedCells.push(cell);
  }
  if (erodedCells.length < ERODED_DIGIT_COUNTS[tier] - 2) return undefined;
  for (const cell of tier === 1 ? erodedCells.slice(2) : erodedCells) erodeIfSolvable(cell, null);
  const givens = buildGivens(digits, directions);
  return hasShortHints(logic.createModel(givens), tier) ? givens : undefined;
}

export const generator: PuzzleGenerator<DistanceGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.dates.length,
  createGivens,
};
