import { getTzolkinDate, TZOLKIN_LENGTH } from '../../calendar/tzolkin';
import { createRange } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { LINKED_PAIRS, MAX_LINK_DAYS, type OffsetsGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [3, 3], difficulty: [2, 2] },
  2: { size: [4, 4], difficulty: [2, 2] },
  3: { size: [4, 5], difficulty: [3, 3] },
  4: { size: [5, 5], difficulty: [4, 4] },
};

/** The share of cells that stay given. The first tier keeps enough to start with a plain step. */
const MINIMUM_GIVEN_SHARES: Record<Tier, number> = { 1: 0.4, 2: 0.3, 3: 0, 4: 0 };

function buildGivens(dayIndexes: readonly number[], givenCells: readonly number[]): OffsetsGivens {
  const keepIfGiven = (cell: number, value: number): number | null =>
    givenCells.includes(cell) ? value : null;
  const offsets = LINKED_PAIRS[dayIndexes.length].map(
    ([first, second]) => dayIndexes[second] - dayIndexes[first],
  );
  const links = offsets.map((offset, index) => ({
    days: keepIfGiven(2 * dayIndexes.length + index, Math.abs(offset)),
    isReversed: offset < 0,
  }));
  return {
    dates: dayIndexes.map(getTzolkinDate).map(({ number, signIndex }, date) => ({
      number: keepIfGiven(2 * date, number),
      sign: keepIfGiven(2 * date + 1, signIndex),
    })),
    links,
    tray: offsets
      .filter((_, index) => links[index].days === null)
      .map(Math.abs)
      .sort((left, right) => left - right),
  };
}

function createGivens(random: Random, tier: Tier): OffsetsGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const dateCount = random.getInteger(...size);
  const firstDayIndex = random.getInteger(0, TZOLKIN_LENGTH - 1);
  const dayIndexes = random
    .shuffleItems(createRange(MAX_LINK_DAYS + 1, firstDayIndex))
    .slice(0, dateCount);
  const lengths = buildGivens(dayIndexes, []).tray;
  const hasFullTurn = lengths.some((days) => days % 13 === 0 || days % 20 === 0);
  if (hasFullTurn || new Set(lengths).size < lengths.length) return undefined;

  const cells = random.shuffleItems(createRange(2 * dateCount + lengths.length));
  const givenCells = removeRedundantClues(
    cells,
    (remainingCells) =>
      solveByDeduction(logic.createModel(buildGivens(dayIndexes, remainingCells)), difficulty[1])
        .isSolved,
    Math.ceil(cells.length * MINIMUM_GIVEN_SHARES[tier]),
  );
  const givens = buildGivens(dayIndexes, givenCells);
  return givens.tray.length >= 2 ? givens : undefined;
}

export const generator: PuzzleGenerator<OffsetsGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.dates.length,
  createGivens,
};
