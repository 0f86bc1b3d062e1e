import { TRECENA_LENGTH } from '../calendar/tzolkin';
import { durations } from '../theme/tokens';
import { getActSector, getDaySector, getTrecenaSector } from './graphic/geometry';
import type { Sector } from './graphic/polar';
import { ACTS, getAct, getTrecena, getTrecenaDayIndexes, TRECENAS } from './wheelLayout';

/** Day segments, trecena slabs and act ornaments that are drawn in gold. */
export interface GildedParts {
  dayIndexes: readonly number[];
  trecenas: readonly number[];
  acts: readonly number[];
}

/** Parts that fade to gold together. */
export interface GildingStep {
  kind: 'days' | 'trecena' | 'act';
  parts: GildedParts;
  /** Encloses `parts`. */
  sector: Sector;
  startMs: number;
}

const NO_PARTS: GildedParts = { dayIndexes: [], trecenas: [], acts: [] };

/** Lets the screen transition finish before the first step. */
const START_DELAY_MS = 350;

export function getGildedParts(solvedDayIndexes: readonly number[]): GildedParts {
  const solved = new Set(solvedDayIndexes);
  const trecenas = TRECENAS.filter((trecena) =>
    getTrecenaDayIndexes(trecena).every((dayIndex) => solved.has(dayIndex)),
  );
  const acts = ACTS.filter((act) =>
    TRECENAS.every((trecena) => getAct(trecena) !== act || trecenas.includes(trecena)),
  );
  return { dayIndexes: solvedDayIndexes, trecenas, acts };
}

export function createTrecenaStep(
  trecena: number,
  dayIndexes: readonly number[],
  startMs: number,
): GildingStep {
  const parts = { ...NO_PARTS, dayIndexes, trecenas: [trecena] };
  return { kind: 'trecena', parts, sector: getTrecenaSector(trecena), startMs };
}

export function createActStep(act: number, startMs: number): GildingStep {
  return { kind: 'act', parts: { ...NO_PARTS, acts: [act] }, sector: getActSector(act), startMs };
}

/** Each step is a native view, so more than 13 days are grouped by trecena. */
function groupDays(dayIndexes: readonly number[]): { dayIndexes: number[]; sector: Sector }[] {
  if (dayIndexes.length <= TRECENA_LENGTH) {
    return dayIndexes.map((dayIndex) => ({
      dayIndexes: [dayIndex],
      sector: getDaySector(dayIndex),
    }));
  }
  return TRECENAS.map((trecena) => ({
    dayIndexes: dayIndexes.filter((dayIndex) => getTrecena(dayIndex) === trecena),
    sector: getTrecenaSector(trecena),
  })).filter((group) => group.dayIndexes.length > 0);
}

/** Plans the change from `shownDayIndexes` to `solvedDayIndexes`: days, then slabs, then acts. */
export function planGilding(
  shownDayIndexes: readonly number[],
  solvedDayIndexes: readonly number[],
): GildingStep[] {
  const shown = getGildedParts(shownDayIndexes);
  const solved = getGildedParts(solvedDayIndexes);
  const getAddedParts = (key: keyof GildedParts): number[] =>
    solved[key].filter((value) => !shown[key].includes(value));

  const daySteps = groupDays(getAddedParts('dayIndexes')).map(
    ({ dayIndexes, sector }, index): GildingStep => ({
      kind: 'days',
      parts: { ...NO_PARTS, dayIndexes },
      sector,
      startMs: START_DELAY_MS + index * durations.gildStagger,
    }),
  );
  const trecenaSteps = getAddedParts('trecenas').map((trecena, index) =>
    createTrecenaStep(trecena, [], getGildingDuration(daySteps) + index * durations.gildStagger),
  );
  const actSteps = getAddedParts('acts').map((act, index) =>
    createActStep(act, getGildingDuration(trecenaSteps) + index * durations.gildFade),
  );
  return [...daySteps, ...trecenaSteps, ...actSteps];
}

/** Returns the time at which the last of `steps` has faded in. */
export function getGildingDuration(steps: readonly GildingStep[]): number {
  return Math.max(0, ...steps.map((step) => step.startMs + durations.gildFade));
}
