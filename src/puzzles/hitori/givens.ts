import { z } from 'zod';

import { DAY_SIGN_NAMES } from '../../calendar/tzolkin';
import { createGridSchema, createIntegerSchema } from '../givensSchemas';

const MIN_SIDE = 2;
const MAX_SIDE = 15;

export const KEPT = 0;
export const SHADED = 1;

/** `grid` holds the index of each cell's day sign. */
export const givensSchema = z.object({
  grid: createGridSchema(createIntegerSchema(0, DAY_SIGN_NAMES.length - 1), MAX_SIDE).refine(
    (rows) => rows.length >= MIN_SIDE && rows[0].length >= MIN_SIDE,
    `expected at least ${MIN_SIDE} rows and columns`,
  ),
});

export type HitoriGivens = z.infer<typeof givensSchema>;
