import { z } from 'zod';

import { createRange } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import {
  carvedDigitSchema,
  DIGIT_COUNT,
  getDigitCells,
  PERIOD_COUNT,
  PERIODS,
  type CarvedDigit,
} from '../stela/digits';

/** The values of a direction cell. They lie above the digits, so that no key enters them. */
export const FORWARD = DIGIT_COUNT;
export const BACKWARD = DIGIT_COUNT + 1;
export const DIRECTIONS = [FORWARD, BACKWARD];

const digitsSchema = z.array(carvedDigitSchema).length(PERIOD_COUNT);

/** Digits run from the k'atun to the k'in. `distances[i]` leads from `dates[i]` to the next date. */
export const givensSchema = z
  .object({
    dates: z.array(digitsSchema).min(2).max(4),
    distances: z.array(z.object({ digits: digitsSchema, isForward: z.boolean().nullable() })),
  })
  .refine(({ dates, distances }) => distances.length === dates.length - 1, {
    path: ['distances'],
    message: 'expected one distance fewer than dates',
  });

export type DistanceGivens = z.infer<typeof givensSchema>;

/** Returns the digit cells' carvings, column by column: a date, a distance, a date and so on. */
export function listDigits({ dates, distances }: DistanceGivens): CarvedDigit[] {
  return dates.flatMap((digits, index) => [...digits, ...(distances[index]?.digits ?? [])]);
}

/** The addition of one period between two neighbouring dates. */
export interface RowSum {
  readonly period: number;
  readonly radix: number;
  readonly leftCell: number;
  readonly distanceCell: number;
  readonly rightCell: number;
  readonly directionCell: number;
  /** Derived cells. The k'in receives no carry, and the k'atun passes none on. */
  readonly carryInCell: number | undefined;
  readonly carryOutCell: number | undefined;
}

/** Returns the sums of each distance. The digit cells come first, then directions, then carries. */
export function listRowSums(dateCount: number): RowSum[][] {
  const distanceCount = dateCount - 1;
  const firstDirectionCell = (dateCount + distanceCount) * PERIOD_COUNT;
  const carryCount = PERIOD_COUNT - 1;
  return createRange(distanceCount).map((index) => {
    const [left, distance, right] = createRange(3, 2 * index).map(getDigitCells);
    const firstCarryCell = firstDirectionCell + distanceCount + index * carryCount;
    return PERIODS.map(({ radix }, period) => ({
      period,
      radix,
      leftCell: left[period],
      distanceCell: distance[period],
      rightCell: right[period],
      directionCell: firstDirectionCell + index,
      carryInCell: period < carryCount ? firstCarryCell + period : undefined,
      carryOutCell: period > 0 ? firstCarryCell + period - 1 : undefined,
    }));
  });
}

export function getDirectionValue(isForward: boolean | null): number {
  if (isForward === null) return EMPTY;
  return isForward ? FORWARD : BACKWARD;
}
