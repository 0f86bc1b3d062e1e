import { createRange, getSortedUnique } from '../../engine/arrays';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { hasShortHints } from '../generation/hintLength';
import { removeRedundantClues, type PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import {
  isClueMet,
  isKatunEnding,
  ITEM_KEYS,
  MAX_CLUE_COUNT,
  RULER_COUNT,
  type Clue,
  type LogicGridGivens,
} from './givens';
import { logic } from './logic';

/** The size is the number of slots. */
const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [3, 4], difficulty: [1, 2] },
  2: { size: [5, 6], difficulty: [2, 2] },
  3: { size: [8, 8], difficulty: [3, 4] },
  4: { size: [10, 10], difficulty: [3, 4] },
};

const MAX_RULERS_WITHOUT_CITIES = 5;
const MINIMUM_CLUE_COUNTS: Record<Tier, number> = { 1: 3, 2: 4, 3: 6, 4: 7 };
const LONG_HINT_COUNTS: Record<Tier, number> = { 1: 0, 2: 0, 3: 0, 4: 1 };

/** Few different gaps make one distance number fit several pairs of dates. */
const GAP_TUN_COUNTS = [5, 10, 10, 15];

/** How many true clues of each kind are offered to the solver. */
const OFFERED_CLUE_COUNTS: Record<Clue['kind'], number> = {
  ending: 1,
  notEnding: 1,
  same: 2,
  different: 3,
  before: 5,
  next: 2,
  apart: 2,
};

function createDates(random: Random, dateCount: number): number[] {
  const dates = [5 * random.getInteger(8, 60)];
  while (dates.length < dateCount) {
    dates.push(dates[dates.length - 1] + random.pickItem(GAP_TUN_COUNTS));
  }
  return dates;
}

/** `solution` holds the rulers by date, then the cities by date. */
function listTrueClues(dates: readonly number[], solution: readonly number[]): Clue[] {
  const getDateIndex = (item: number): number => solution.indexOf(item) % dates.length;
  const clues = solution.flatMap((first): Clue[] => [
    { kind: 'ending', items: [first] },
    { kind: 'notEnding', items: [first] },
    ...solution.flatMap((second): Clue[] => {
      const items: [number, number] = [first, second];
      const tuns = dates[getDateIndex(second)] - dates[getDateIndex(first)];
      const kinds = [
        ...(['before', 'next'] as const),
        ...(first < RULER_COUNT && second >= RULER_COUNT ? (['same', 'different'] as const) : []),
      ];
      const distanceClues: Clue[] = tuns > 0 ? [{ kind: 'apart', items, tuns }] : [];
      return [...kinds.map((kind): Clue => ({ kind, items })), ...distanceClues];
    }),
  ]);
  return clues.filter((clue) => isClueMet(clue, dates, clue.items.map(getDateIndex)));
}

function createGivens(random: Random, tier: Tier): LogicGridGivens | undefined {
  const { size, difficulty } = TIER_DEFINITIONS[tier];
  const slotCount = random.getBoolean(0.2) ? size[0] : size[1];
  const hasCities = slotCount > MAX_RULERS_WITHOUT_CITIES;
  const dates = createDates(random, hasCities ? slotCount / 2 : slotCount);
  if (!dates.some(isKatunEnding)) return undefined;

  const pickItems = (items: number[]): number[] =>
    random.shuffleItems(items).slice(0, dates.length);
  const rulers = pickItems(createRange(RULER_COUNT));
  const cities = hasCities
    ? pickItems(createRange(ITEM_KEYS.length - RULER_COUNT, RULER_COUNT))
    : [];
  const buildGivens = (clues: readonly Clue[]): LogicGridGivens => ({
    dates,
    rulers: getSortedUnique(rulers),
    cities: getSortedUnique(cities),
    clues: [...clues],
  });
  const isSolvable = (clues: readonly Clue[]): boolean =>
    solveByDeduction(logic.createModel(buildGivens(clues)), difficulty[1]).isSolved;

  const trueClues = random.shuffleItems(listTrueClues(dates, [...rulers, ...cities]));
  const offeredClues = Object.entries(OFFERED_CLUE_COUNTS).flatMap(([kind, count]) =>
    trueClues.filter((clue) => clue.kind === kind).slice(0, count),
  );
  if (!isSolvable(offeredClues)) return undefined;
  const clues = removeRedundantClues(random.shuffleItems(offeredClues), isSolvable);
  const hasClueCountInRange =
    clues.length >= Math.min(MINIMUM_CLUE_COUNTS[tier], slotCount - 1) &&
    clues.length <= MAX_CLUE_COUNT;
  if (!hasClueCountInRange) return undefined;
  const givens = buildGivens(clues);
  return hasShortHints(logic.createModel(givens), tier, LONG_HINT_COUNTS[tier])
    ? givens
    : undefined;
}

export const generator: PuzzleGenerator<LogicGridGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ rulers, cities }) => rulers.length + cities.length,
  createGivens,
};
