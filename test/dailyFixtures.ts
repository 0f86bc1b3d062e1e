import { getMonthKey, type DailyRecords } from '../src/daily/dailyRecords';
import { createSolvedPiece, type SolvedPieces } from '../src/progress/solvedPiecesSlice';
import { getExampleVariant } from '../src/puzzles/content';
import type { LocalDate } from '../src/state/localDate';

export function createDailyRecords(
  dates: readonly LocalDate[],
  { isSolved = true } = {},
): DailyRecords {
  const records: DailyRecords = {};
  for (const date of dates) {
    const monthKey = getMonthKey(date);
    const record = {
      typeId: 'skyscrapers',
      tier: 1,
      variantId: `solved-${date}`,
      isSolved,
    } as const;
    records[monthKey] = { ...records[monthKey], [date]: record };
  }
  return records;
}

/** A save whose only solve is of `typeId`, so that every daily has that type. */
export function createSingleSolve(typeId: string): SolvedPieces {
  return { 0: createSolvedPiece(getExampleVariant(typeId), 0) };
}
