import { z } from 'zod';

import { getDayDifference } from '../state/localDate';

export const dailyCounterSchema = z.object({
  /** The local date that `usedCount` belongs to, or `null` before the first launch. */
  date: z.iso.date().nullable(),
  usedCount: z.int().nonnegative(),
});

export type DailyCounter = z.infer<typeof dailyCounterSchema>;

/**
 * Resets the count when the local date advances, never when it goes back. A date one day ahead is
 * kept (travel west). A date further ahead comes from a wrong clock and is set to `today`.
 */
export function advanceDailyCounter(counter: DailyCounter, today: string): DailyCounter {
  if (counter.date === null || counter.date < today) return { date: today, usedCount: 0 };
  if (getDayDifference(counter.date, today) > 1) return { ...counter, date: today };
  return counter;
}

/** Returns the counter of the later date; for equal dates, the larger count. */
export function mergeDailyCounters(first: DailyCounter, second: DailyCounter): DailyCounter {
  if (first.date === second.date) return first.usedCount >= second.usedCount ? first : second;
  return (first.date ?? '') > (second.date ?? '') ? first : second;
}
