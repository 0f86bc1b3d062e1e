import { createRange, getSum } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { BASE, ROWS, type Sum, type VigesimalAdditionGivens } from './givens';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [6, 6], difficulty: [1, 2] },
  2: { size: [9, 10], difficulty: [2, 2] },
  3: { size: [11, 11], difficulty: [3, 3] },
  4: { size: [12, 13], difficulty: [4, 4] },
};

/** The number of columns in each sum. */
const COLUMN_COUNTS: Record<Tier, readonly number[]> = { 1: [5], 2: [4, 4], 3: [4, 4], 4: [4, 4] };

type Row = keyof Sum;

/** Returns a complete sum whose addends have no leading zero and whose total does not overflow. */
function createFullSum(random: Random, columnCount: number): Record<Row, number[]> {
  const lowestNumber = BASE ** (columnCount - 1);
  const upper = random.getInteger(lowestNumber, BASE * lowestNumber - 1);
  const lower = random.getInteger(lowestNumber, BASE * lowestNumber - 1);
  if (upper + lower >= BASE * lowestNumber) return createFullSum(random, columnCount);
  const splitDigits = (value: number): number[] =>
    [...value.toString(BASE)].map((digit) => parseInt(digit, BASE));
  return {
    upper: splitDigits(upper),
    lower: splitDigits(lower),
    total: splitDigits(upper + lower),
  };
}

/** Returns the missing rows of each column: one, or an addend and the total. */
function selectMissingRows(random: Random, columnCount: number, tileCount: number): Row[][] {
  return random.shuffleItems(
    createRange(columnCount).map((index): Row[] =>
      index < tileCount - columnCount
        ? [random.pickItem(['upper', 'lower'] as const), 'total']
        : [random.pickItem(ROWS)],
    ),
  );
}

/** Returns sums that lack `tileCount` distinct digits, one or two in each column. */
export function createSums(
  random: Random,
  columnCounts: readonly number[],
  tileCount: number,
): VigesimalAdditionGivens {
  const missingRows = selectMissingRows(random, getSum(columnCounts), tileCount);
  const tray: number[] = [];
  const sums = columnCounts.map((columnCount, sumIndex): Sum => {
    const firstColumn = getSum(columnCounts.slice(0, sumIndex));
    for (;;) {
      const digits = createFullSum(random, columnCount);
      const isMissing = (row: Row, index: number): boolean =>
        missingRows[firstColumn + index].includes(row);
      const tiles = ROWS.flatMap((row) => digits[row].filter((_, index) => isMissing(row, index)));
      if (new Set([...tray, ...tiles]).size < tray.length + tiles.length) continue;
      tray.push(...tiles);
      const [upper, lower, total] = ROWS.map((row) =>
        digits[row].map((digit, index) => (isMissing(row, index) ? null : digit)),
      );
      return { upper, lower, total };
    }
  });
  return { sums, tray: tray.sort((left, right) => left - right) };
}

/** The lesson opens with the plainest carry: a units column whose two addends reach 20. */
function isSuitableForLesson({
  sums: [{ upper, lower, total }],
}: VigesimalAdditionGivens): boolean {
  const [upperUnits, lowerUnits] = [upper.at(-1), lower.at(-1)];
  if (typeof upperUnits !== 'number' || typeof lowerUnits !== 'number') return false;
  const hasEasySecondStep =
    [upper.at(-2), lower.at(-2), total.at(-2)].filter((digit) => digit === null).length === 1;
  return upperUnits + lowerUnits > BASE && hasEasySecondStep;
}

function createGivens(random: Random, tier: Tier): VigesimalAdditionGivens | undefined {
  const tileCount = random.getInteger(...TIER_DEFINITIONS[tier].size);
  const givens = createSums(random, COLUMN_COUNTS[tier], tileCount);
  return tier > 1 || isSuitableForLesson(givens) ? givens : undefined;
}

export const generator: PuzzleGenerator<VigesimalAdditionGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.tray.length,
  createGivens,
};
