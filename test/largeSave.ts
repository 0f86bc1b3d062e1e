import { createSolvedPieces } from '../dev/solvedPieces';
import { PUZZLE_TYPES } from '../src/puzzles/registry';
import type { SavedState } from '../src/state/savedState';
import { createSampleDailies } from './sampleSaves';

const DAYS_IN_TEN_YEARS = 3653;

/** Returns a save with 260 solves, ten years of dailies, and every bundled solution seen. */
export function createLargeSave(
  today: string,
): Pick<SavedState, 'solvedPieces' | 'dailyRecords' | 'seenSolutions'> {
  const seenAt = Date.parse(today);
  return {
    solvedPieces: createSolvedPieces(260, seenAt),
    dailyRecords: createSampleDailies(today, DAYS_IN_TEN_YEARS),
    seenSolutions: Object.fromEntries(
      PUZZLE_TYPES.map(({ id, loadVariants }) => [
        id,
        Object.fromEntries(
          loadVariants().map(({ canonicalHash }) => [
            canonicalHash,
            { firstSeenAt: seenAt, lastSeenAt: seenAt },
          ]),
        ),
      ]),
    ),
  };
}
