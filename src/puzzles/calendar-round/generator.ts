import { getHaabIndex, HAAB_MONTH_LENGTH } from '../../calendar/haab';
import { getDayIndex, getTzolkinDate } from '../../calendar/tzolkin';
import { createRange } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import type { Random } from '../../engine/random';
import { solveByDeduction } from '../../engine/solver';
import { findZeroCostState } from '../localSearch';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import {
  CYCLES,
  DAYS_PER_UNIT,
  getCell,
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
const SEARCH_ITERATION_LIMIT = 200;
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

/** `minimumStalledCount` is how many slots the techniques below the tier must leave empty. */
const TIER_SETTINGS: Record<Tier, { tileCount: number; minimumStalledCount: number }> = {
  1: { tileCount: 6, minimumStalledCount: 0 },
  2: { tileCount: 9, minimumStalledCount: 7 },
  3: { tileCount: 11, minimumStalledCount: 7 },
  4: { tileCount: 13, minimumStalledCount: 11 },
};

type FullDate = Record<Cycle['name'], number>;

function createDates(random: Random, units: readonly Unit[]): FullDate[] {
  const dayNumbers = [random.getInteger(0, CALENDAR_ROUND_LENGTH - 1)];
  units.forEach((unit, index) => {
    dayNumbers.push(dayNumbers[index] + random.pickItem(LINK_LENGTHS) * DAYS_PER_UNIT[unit]);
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

function buildGivens(
  dates: readonly FullDate[],
  units: Unit[],
  givenCells: readonly number[],
): CalendarRoundGivens {
  const getGiven = (date: number, cycle: Cycle): number | null =>
    givenCells.includes(getCell(date, cycle)) ? dates[date][cycle.name] : null;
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
    units,
    tray: { number: listTiles(NUMBER), sign: listTiles(SIGN), haab: listTiles(HAAB) },
  };
}

/** The first `tileCount` of `cells` are lost, and the others are given. */
interface Draft {
  readonly dates: readonly FullDate[];
  readonly cells: readonly number[];
}

/** Returns 0 for a board that the tier's techniques finish and the easier ones stall on. */
function getCost(givens: CalendarRoundGivens, tier: Tier): number {
  const traySizes = CYCLES.map(({ name }) => givens.tray[name].length);
  if (Math.min(...traySizes) < MIN_TILES_PER_CYCLE) return Infinity;
  if (Math.max(...traySizes) > MAX_TILES_PER_CYCLE) return Infinity;
  const model = logic.createModel(givens);
  if (!solveByDeduction(model, TIER_DEFINITIONS[tier].difficulty[1]).isSolved) return Infinity;
  const { values } = solveByDeduction(model, tier === 2 ? 1 : 2);
  const stalledCount = values.filter((value) => value === EMPTY).length;
  return Math.max(0, TIER_SETTINGS[tier].minimumStalledCount - stalledCount);
}

function createGivens(random: Random, tier: Tier): CalendarRoundGivens | undefined {
  const [dateCount] = TIER_DEFINITIONS[tier].size;
  const { tileCount } = TIER_SETTINGS[tier];
  const units = random.shuffleItems([...UNITS, ...UNITS]).slice(0, dateCount - 1);
  const initialDates = createDates(random, units);
  if (new Set(units).size < 2 || !isClearOfWayeb(initialDates)) return undefined;
  const buildDraft = ({ dates, cells }: Draft): CalendarRoundGivens =>
    buildGivens(dates, units, cells.slice(tileCount));

  function mutateDraft({ dates, cells }: Draft): Draft | undefined {
    if (random.getBoolean()) {
      const nextDates = createDates(random, units);
      return isClearOfWayeb(nextDates) ? { dates: nextDates, cells } : undefined;
    }
    const lost = random.getInteger(0, tileCount - 1);
    const given = random.getInteger(tileCount, cells.length - 1);
    const nextCells = [...cells];
    [nextCells[lost], nextCells[given]] = [cells[given], cells[lost]];
    return { dates, cells: nextCells };
  }

  const draft = findZeroCostState<Draft, { cost: number }>({
    initialState: {
      dates: initialDates,
      cells: random.shuffleItems(createRange(dateCount * CYCLES.length)),
    },
    iterationLimit: SEARCH_ITERATION_LIMIT,
    evaluateState: (state) => ({ cost: getCost(buildDraft(state), tier) }),
    mutateState: mutateDraft,
  });
  return draft && buildDraft(draft);
}

export const generator: PuzzleGenerator<CalendarRoundGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: ({ dates }) => dates.length,
  createGivens,
};
