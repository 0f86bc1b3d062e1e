import { z } from 'zod';

import { getSortedUnique } from '../../engine/arrays';
import { joinDigitPair, splitDigitPair } from '../stela/dateParts';
import { dateCluesSchema } from '../stela/dates';
import { digitSchema, PERIOD_COUNT } from '../stela/digits';

const MAX_FRAGMENT_COUNT = 9;

const dateSchema = dateCluesSchema.extend({
  digits: z.array(digitSchema.nullable()).length(PERIOD_COUNT),
});

type BrokenDate = z.infer<typeof dateSchema>;

/** Returns the digit of every cell; null lies in a gap. */
export function listDigits(dates: readonly BrokenDate[]): (number | null)[] {
  return dates.flatMap(({ digits }) => digits);
}

/** Returns the first digit cell of each gap. The second one follows it. */
export function listGapStarts(dates: readonly BrokenDate[]): number[] {
  const lostCells = listDigits(dates).flatMap((digit, cell) => (digit === null ? cell : []));
  return lostCells.filter((_, index) => index % 2 === 0);
}

function hasPairedGaps({ digits }: BrokenDate): boolean {
  const lostPeriods = digits.flatMap((digit, period) => (digit === null ? period : []));
  return lostPeriods.every(
    (period, index) => index % 2 === 1 || lostPeriods[index + 1] === period + 1,
  );
}

/** `dates` runs from the earliest to the latest, and `digits` from the k'atun to the k'in. */
export const givensSchema = z
  .object({
    dates: z
      .array(
        dateSchema.refine(hasPairedGaps, {
          path: ['digits'],
          message: 'expected lost digits in adjacent pairs',
        }),
      )
      .min(2)
      .max(6),
    fragments: z
      .array(z.tuple([digitSchema, digitSchema]))
      .min(1)
      .max(MAX_FRAGMENT_COUNT),
  })
  .refine(({ dates, fragments }) => fragments.length === listGapStarts(dates).length, {
    path: ['fragments'],
    message: 'expected one fragment per gap',
  })
  .refine(({ fragments }) => new Set(fragments.map(joinDigitPair)).size === fragments.length, {
    path: ['fragments'],
    message: 'expected distinct fragments',
  });

export type FragmentsGivens = z.infer<typeof givensSchema>;

/** Returns each fragment as one base-20 number, in ascending order. */
export function listFragmentValues({ fragments }: FragmentsGivens): number[] {
  return getSortedUnique(fragments.map(joinDigitPair));
}

export function formatFragment(value: number): string {
  return splitDigitPair(value).join('.');
}
