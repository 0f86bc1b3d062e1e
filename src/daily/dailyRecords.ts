import { z } from 'zod';

import type { LocalDate } from '../state/localDate';

const dailyRecordSchema = z.object({
  typeId: z.string(),
  tier: z.literal([1, 2, 3, 4]),
  variantId: z.string(),
  isSolved: z.boolean(),
});

/** The records of one month, keyed by local date. */
export const dailyMonthSchema = z.record(z.iso.date(), dailyRecordSchema);

export type DailyRecord = z.infer<typeof dailyRecordSchema>;
export type DailyAssignment = Omit<DailyRecord, 'isSolved'>;
/** Keyed by 'YYYY-MM', so that a stored record holds at most 31 dailies. */
export type DailyRecords = Record<string, z.infer<typeof dailyMonthSchema>>;

export function getMonthKey(date: LocalDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function findDailyRecord(records: DailyRecords, date: LocalDate): DailyRecord | undefined {
  return records[getMonthKey(date)]?.[date];
}

export function isDailySolved(records: DailyRecords, date: LocalDate): boolean {
  return findDailyRecord(records, date)?.isSolved ?? false;
}
