import type { DailyRecords } from './dailyRecords';

/** Keeps every date. Where both copies have one, `chosen` wins unless only `other` is solved. */
export function mergeDailyRecords(chosen: DailyRecords, other: DailyRecords): DailyRecords {
  const merged = { ...chosen };
  for (const [monthKey, otherMonth] of Object.entries(other)) {
    const month = { ...merged[monthKey] };
    for (const [date, record] of Object.entries(otherMonth)) {
      if (!month[date] || (record.isSolved && !month[date].isSolved)) month[date] = record;
    }
    merged[monthKey] = month;
  }
  return merged;
}
