import { getHaabIndex, HAAB_MONTH_LENGTH } from '../../calendar/haab';
import { getDayIndex, getTzolkinDate } from '../../calendar/tzolkin';
import { createRange } from '../../engine/arrays';
import { gradeHintPath } from '../../engine/grading';
import { getHintPath } from '../../engine/hints';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { findZeroCostState } from '../generation/localSearch';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import {
  CYCLES,
  DAYS_PER_UNIT,
  getCycleCell,
  HAAB,
  NUMBER,
  SIGN,
  UNITS,
  type Cycle,
  type Unit,
} from './cycles';
import { LINK_LENGTHS, type CalendarRoundGivens } from './givens';
import { logic } from './logic';

const CALENDAR_ROUND_LENGTH = 18_980;
const SEARCH_ITERATION_LIMIT = 150;
const MIN_TILES_PER_CYCLE = 2;
const MAX_TILES_PER_CYCLE = 5;

/** No link may be able to cross Wayeb', whose five days would shift the day of the month. */
const MAX_HAAB_INDEX = 18 * HAAB_MONTH_LENGTH - 1;
const MAX_HAAB_SPAN = 13 * HAAB_MONTH_LENGTH;

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [3, 3], difficulty: [1, 2] },
  2: { size: [4, 4], difficulty: [2, 2] },
  3: { size: [5, 5], difficulty: [3, 3] },
  4: { size: [6, 6], difficulty: [3, 3] },
};

const SHORT_HINT_LENGTH = 3;

interface TierSettings {
  readonly tileCount: number;
  /** The inclusive bounds of the hint path's effort. The tiers' ranges do not overlap. */
  readonly effortRange: readonly [number, number];
}

const TIER_SETTINGS: Record<Tier, TierSettings> = {
  1: { tileCount: 6, effortRange: [6, 7] },
  2: { tileCount: 9, effortRange: [11, 14] },
  3: { tileCount: 11, effortRange: [17, 21] },
  4: { tileCount: 13, effortRange: [26, Infinity] },
};

type FullDate = Record<Cycle['name'], number>;

/** The first `tileCount` of `cells` are lost, and the others are given. */
interface Draft {
  readonly firstDayNumber: number;
  readonly units: Unit[];
  readonly lengths: readonly number[];
  readonly cells: readonly number[];
}

function listDates({ firstDayNumber, units, lengths }: Draft): FullDate[] {
  const dayNumbers = [firstDayNumber];
  units.forEach((unit, index) => {
    dayNumbers.push(dayNumbers[index] + lengths[index] * DAYS_PER_UNIT[unit]);
  });
  return dayNumbers.map((dayNumber) => {
    const { number, signIndex } = getTzolkinDate(getDayIndex(dayNumber));
    return { number, sign: signIndex, haab: getHaabIndex(dayNumber) };
  });
}

function isClearOfWayeb(dates: readonly FullDate[]): boolean {
  const [first, last] = [dates[0].haab, dates[dates.length - 1].haab];
  return first <= last && last <= MAX_HAAB_INDEX && last - first <= MAX_HAAB_SPAN;
}

function buildGivens(draft: Draft, tileCount: number): CalendarRoundGivens {
  const dates = listDates(draft);
  const givenCells = draft.cells.slice(tileCount);
  const getGiven = (date: number, cycle: Cycle): number | null =>
    givenCells.includes(getCycleCell(date, cycle)) ? dates[date][cycle.name] : null;
  const listTiles = (cycle: Cycle): number[] =>
    dates
      .filter((_, date) => getGiven(date, cycle) === null)
      .map((date) => date[cycle.name])
      .sort((left, right) => left - right);
  return {
    dates: dates.map((_, date) => ({
      number: getGiven(date, NUMBER),
      sign: getGiven(date, SIGN),
      haab: getGiven(date, HAAB),
    })),
    units: draft.units,
    tray: { number: listTiles(NUMBER), sign: listTiles(SIGN), haab: listTiles(HAAB) },
  };
}

/** Returns the distance of a board's effort from the tier's range, or Infinity if it is unfit. */
function getCost(givens: CalendarRoundGivens, tier: Tier): number {
  const traySizes = CYCLES.map(({ name }) => givens.tray[name].length);
  if (Math.min(...traySizes) < MIN_TILES_PER_CYCLE) return Infinity;
  if (Math.max(...traySizes) > MAX_TILES_PER_CYCLE) return Infinity;
  const model = logic.createModel(givens);
  const { isSolved, values } = solveByDeduction(model, TIER_DEFINITIONS[tier].difficulty[1]);
  if (!isSolved) return Infinity;
  const { effort, longestHintLength } = gradeHintPath(getHintPath(model, values));
  if (longestHintLength > SHORT_HINT_LENGTH) return Infinity;
  const [minEffort, maxEffort] = TIER_SETTINGS[tier].effortRange;
  return Math.max(0, minEffort - effort, effort - maxEffort);
}

function swapItems<T>(items: readonly T[], first: number, second: number): T[] {
  const swappedItems = [...items];
  [swappedItems[first], swappedItems[second]] = [items[second], items[first]];
  return swappedItems;
}

/** Changes the length of one link, or exchanges a lost cell with a given one. */
function mutateDraft(random: Random, draft: Draft, tileCount: number): Draft | undefined {
  const { lengths, cells } = draft;
  if (random.getBoolean()) {
    const lostIndex = random.getInteger(0, tileCount - 1);
    const givenIndex = random.getInteger(tileCount, cells.length - 1);
    return { ...draft, cells: swapItems(cells, lostIndex, givenIndex) };
  }
  const link = random.getInteger(0, lengths.length - 1);
  const nextLength = random.pickItem(LINK_LENGTHS.filter((length) => length !== lengths[link]));
  const nextDraft = {
    ...draft,
    lengths: lengths.map((length, index) => (index === link ? nextLength : length)),
  };
  return isClearOfWayeb(listDates(nextDraft)) ? nextDraft : undefined;
}

function createGivens(random: Random, tier: Tier): CalendarRoundGivens | undefined {
  const [dateCount] = TIER_DEFINITIONS[tier].size;
  const { tileCount } = TIER_SETTINGS[tier];
  const units = random.shuffleItems([...UNITS, ...UNITS]).slice(0, dateCount - 1);
  const initialState: Draft = {
    firstDayNumber: random.getInteger(0, CALENDAR_ROUND_LENGTH - 1),
    units,
    lengths: units.map(() => random.pickItem(LINK_LENGTHS)),
    cells: random.shuffleItems(createRange(dateCount * CYCLES.length)),
  };
  if (new Set(units).size < 2 || !isClearOfWayeb(listDates(initialState))) return undefined;
  const draft = findZeroCostState<Draft, { cost: number }>({
    initialState,
    iterationLimit: SEARCH_ITERATION_LIMIT,
    evaluateState: (state) => ({ cost: getCost(buildGivens(state, tileCount), tier) }),
    mutateState: (state) => mutateDraft(random, state, tileCount),
  });
  return draft && buildGivens(draft, tileCount);
}

export const generator: PuzzleGenerator<CalendarRoundGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ dates }) => dates.length,
  createGivens,
};
