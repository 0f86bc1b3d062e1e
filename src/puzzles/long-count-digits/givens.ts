import { z } from 'zod';

import { getSortedUnique } from '../../engine/arrays';
import type { ValueGroup } from '../../engine/techniques/valueGroups';
import { dateCluesSchema } from '../stela/dates';
import { carvedDigitSchema, digitSchema, PERIOD_COUNT, type CarvedDigit } from '../stela/digits';

const MAX_TILE_COUNT = 13;

const dateSchema = dateCluesSchema.extend({
  digits: z.array(carvedDigitSchema).length(PERIOD_COUNT),
});

type CarvedDate = z.infer<typeof dateSchema>;

/** Returns the digit of every cell. */
export function listDigits(dates: readonly CarvedDate[]): CarvedDigit[] {
  return dates.flatMap(({ digits }) => digits);
}

function listErodedCells(dates: readonly CarvedDate[]): number[] {
  return listDigits(dates).flatMap((digit, cell) => (typeof digit === 'number' ? [] : cell));
}

/** `dates` runs from the earliest to the latest, and `digits` from the k'atun to the k'in. */
export const givensSchema = z
  .object({
    dates: z.array(dateSchema).min(2).max(5),
    tray: z.array(digitSchema).min(1).max(MAX_TILE_COUNT),
  })
  .refine(({ dates, tray }) => tray.length === listErodedCells(dates).length, {
    path: ['tray'],
    message: 'expected one tile per eroded digit',
  })
  .refine(
    ({ dates, tray }) => {
      const numerals = [...tray, ...listDigits(dates).filter((digit) => typeof digit === 'number')];
      return new Set(numerals).size === numerals.length;
    },
    { path: ['dates'], message: 'expected no repeated numeral among the digits and the tray' },
  );

export type DigitsGivens = z.infer<typeof givensSchema>;

export function getTray({ dates, tray }: DigitsGivens): ValueGroup {
  return { cells: listErodedCells(dates), values: getSortedUnique(tray) };
}
