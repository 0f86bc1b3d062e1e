import { z } from 'zod';

import { createGridSchema, createIntegerSchema } from '../givensSchemas';

const MAX_SIDE = 25;

/** `grid` holds the area of a stone at its numeral, and 0 elsewhere. */
export const givensSchema = z.object({
  grid: createGridSchema(createIntegerSchema(0, MAX_SIDE * MAX_SIDE), MAX_SIDE),
});

export type ShikakuGivens = z.infer<typeof givensSchema>;

export interface Clue {
  readonly square: number;
  readonly area: number;
}

/** Returns the numerals row by row. A numeral's index is both its clue and its entry cell. */
export function listClues({ grid }: ShikakuGivens): Clue[] {
  return grid
    .flat()
    .map((area, square) => ({ square, area }))
    .filter(({ area }) => area > 0);
}
