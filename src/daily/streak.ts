import { addDays, type LocalDate } from '../state/localDate';
import { isDailySolved, type DailyRecords } from './dailyRecords';

/** Counts consecutive solved dates from `date`, exclusive, in `direction`. */
function countAdjacentSolves(records: DailyRecords, date: LocalDate, direction: 1 | -1): number {
  let solveCount = 0;
  while (isDailySolved(records, addDays(date, direction * (solveCount + 1)))) solveCount++;
  return solveCount;
}

/** Returns the length of the run of solved dates through `date`, counting `date` as solved. */
export function getStreakThrough(records: DailyRecords, date: LocalDate): number {
  return countAdjacentSolves(records, date, -1) + 1 + countAdjacentSolves(records, date, 1);
}

/**
 * Returns the length of the run of solved dates that includes or adjoins `today`. Later dates
 * count, because the local date goes back after travel west or a clock correction.
 */
export function getStreak(records: DailyRecords, today: LocalDate): number {
  if (isDailySolved(records, today)) return getStreakThrough(records, today);
  return Math.max(countAdjacentSolves(records, today, -1), countAdjacentSolves(records, today, 1));
}
