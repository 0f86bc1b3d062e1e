import { getMonthKey, type DailyRecords } from '../src/daily/dailyRecords';
import { createSolvedPiece, type SolvedPieces } from '../src/progress/solvedPiecesSlice';
import { createLayerProgress, type Session } from '../src/puzzle-session/session';
import type { Variant } from '../src/puzzles/puzzleType';
import { addDays } from '../src/state/localDate';

/** Valid for the save's schema and independent of the bundled content, but not playable. */
export const SAMPLE_VARIANT: Variant = {
  id: 'sample',
  typeId: 'skyscrapers',
  tier: 1,
  givens: {},
  solution: [1, 2],
  canonicalHash: 'sample-hash',
};

export function createSampleSession(): Session {
  return {
    ...createLayerProgress(0, [0, 0]),
    variant: SAMPLE_VARIANT,
    inputTokens: {},
    lesson: null,
  };
}

export function createSampleSolves(dayCount: number): SolvedPieces {
  return Object.fromEntries(
    Array.from({ length: dayCount }, (_, dayIndex) => [
      dayIndex,
      createSolvedPiece(SAMPLE_VARIANT, dayIndex),
    ]),
  );
}

/** Returns one solved daily for each of the `dayCount` dates before `today`. */
export function createSampleDailies(today: string, dayCount: number): DailyRecords {
  const { typeId, tier, id: variantId } = SAMPLE_VARIANT;
  const records: DailyRecords = {};
  for (let dayOffset = 1; dayOffset <= dayCount; dayOffset += 1) {
    const date = addDays(today, -dayOffset);
    records[getMonthKey(date)] ??= {};
    records[getMonthKey(date)][date] = { typeId, tier, variantId, isSolved: true };
  }
  return records;
}
