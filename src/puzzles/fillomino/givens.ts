import { z } from 'zod';

import { createGridSchema, createIntegerSchema } from '../givensSchemas';

const MAX_SIDE = 12;
const MAX_PLOT_SIZE = 9;

/** `grid` holds the given sizes, and 0 elsewhere. No plot is larger than its largest numeral. */
export const givensSchema = z.object({
  grid: createGridSchema(createIntegerSchema(0, MAX_PLOT_SIZE), MAX_SIDE),
});

export type FillominoGivens = z.infer<typeof givensSchema>;

export function getLargestSize({ grid }: FillominoGivens): number {
  return Math.max(1, ...grid.flat());
}
