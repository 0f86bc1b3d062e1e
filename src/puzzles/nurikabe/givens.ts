import { z } from 'zod';

import { createGridSchema, createIntegerSchema } from '../givensSchemas';

const MAX_SIDE = 15;
const MAX_ISLAND_SIZE = 19;

export const ROCK = 0;
export const WATER = 1;

/** `grid` holds the size of an island at its numeral, and 0 elsewhere. */
export const givensSchema = z.object({
  grid: createGridSchema(createIntegerSchema(0, MAX_ISLAND_SIZE), MAX_SIDE),
});

export type NurikabeGivens = z.infer<typeof givensSchema>;
