import { createRange } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { hasShortHints } from '../generation/hintLength';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { joinDigitPair } from '../stela/dateParts';
import { getDateClues, getLordClue, getSignClue, getSortKey } from '../stela/dates';
import { PERIODS, WINAL_PERIOD } from '../stela/digits';
import type { FragmentsGivens } from './givens';
import { logic } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [4, 4], difficulty: [2, 2] },
  2: { size: [5, 6], difficulty: [2, 2] },
  3: { size: [7, 8], difficulty: [3, 3] },
  4: { size: [9, 9], difficulty: [3, 4] },
};

const DATE_COUNTS: Record<Tier, number> = { 1: 4, 2: 5, 3: 6, 4: 6 };
const MINIMUM_CLUE_COUNTS: Record<Tier, number> = { 1: 2, 2: 0, 3: 0, 4: 0 };

/** A narrow span of k'atuns makes some dates share one, so that the tun decides their order. */
const KATUN_SPAN = 9;

function createDates(random: Random, dateCount: number): number[][] {
  const firstKatun = random.getInteger(0, PERIODS[0].radix - KATUN_SPAN);
  return createRange(dateCount)
    .map(() => [
      firstKatun + random.getInteger(0, KATUN_SPAN - 1),
      ...PERIODS.slice(1).map(({ radix }) => random.getInteger(0, radix - 1)),
    ])
    .sort((left, right) => getSortKey(left) - getSortKey(right));
}

/** `gapPeriods` holds, for each date, the first period of each of its gaps. */
function buildGivens(
  dates: readonly number[][],
  gapPeriods: readonly number[][],
  clues: readonly number[],
): FragmentsGivens {
  return {
    dates: dates.map((digits, index) => {
      const { sign, lord } = getDateClues(digits);
      const lostPeriods = gapPeriods[index].flatMap((period) => [period, period + 1]);
      return {
        digits: digits.map((digit, period) => (lostPeriods.includes(period) ? null : digit)),
        sign: clues.includes(getSignClue(index)) ? sign : null,
        lord: clues.includes(getLordClue(index)) ? lord : null,
      };
    }),
    fragments: dates
      .flatMap((digits, index) =>
        gapPeriods[index].map((period): [number, number] => [digits[period], digits[period + 1]]),
      )
      .sort((left, right) => joinDigitPair(left) - joinDigitPair(right)),
  };
}

function createGivens(random: Random, tier: Tier): FragmentsGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const dates = createDates(random, DATE_COUNTS[tier]);
  const doubleGapCount = random.getInteger(...size) - dates.length;
  const gapPeriods = random.shuffleItems(
    dates.map((_, index) =>
      index < doubleGapCount ? [0, WINAL_PERIOD] : [random.getInteger(0, WINAL_PERIOD)],
    ),
  );
  // In this order the signs are removed first, which is harder: each one gives a digit away.
  const allClues = [getSignClue, getLordClue].flatMap((getClue) =>
    random.shuffleItems(dates.map((_, index) => getClue(index))),
  );
  if (!logic.givensSchema.safeParse(buildGivens(dates, gapPeriods, allClues)).success) {
    return undefined;
  }
  const isSolvable = (clues: readonly number[]): boolean =>
    solveByDeduction(logic.createModel(buildGivens(dates, gapPeriods, clues)), difficulty[1])
      .isSolved;
  if (!isSolvable(allClues)) return undefined;
  const removalOrder = tier <= 2 || random.getBoolean() ? random.shuffleItems(allClues) : allClues;
  const clues = removeRedundantClues(removalOrder, isSolvable, MINIMUM_CLUE_COUNTS[tier]);
  if (clues.length < 2) return undefined;
  const givens = buildGivens(dates, gapPeriods, clues);
  return hasShortHints(logic.createModel(givens), tier) ? givens : undefined;
}

export const generator: PuzzleGenerator<FragmentsGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.fragments.length,
  createGivens,
};
