import { z } from 'zod';

import { getGridSize, listNeighborPairs } from '../../engine/grid';
import { createGridSchema, createIntegerSchema } from '../givensSchemas';

/** A cell's value is the length of its month in days. */
export const SHORT_MONTH = 29;
export const LONG_MONTH = 30;
export const MONTH_LENGTHS = [SHORT_MONTH, LONG_MONTH];

const MAX_SIDE = 12;

const cellIndexSchema = createIntegerSchema(0, MAX_SIDE * MAX_SIDE - 1);
const pairsSchema = z.array(z.tuple([cellIndexSchema, cellIndexSchema])).max(2 * MAX_SIDE ** 2);

/** 0 in `grid` is no given. A pair holds the indexes of two neighbouring cells, the lower first. */
export const givensSchema = z
  .object({
    grid: createGridSchema(
      z.union([z.literal(0), z.literal(SHORT_MONTH), z.literal(LONG_MONTH)]),
      MAX_SIDE,
    ),
    equalPairs: pairsSchema,
    unequalPairs: pairsSchema,
  })
  .superRefine((givens, context) => {
    const { grid } = givens;
    if (grid.length === 0 || grid.length % 2 === 1 || grid[0].length !== grid.length) {
      context.addIssue({ code: 'custom', path: ['grid'], message: 'expected an even square' });
      return;
    }
    const neighborPairs = new Set(listNeighborPairs(getGridSize(grid)).map(String));
    for (const field of ['equalPairs', 'unequalPairs'] as const) {
      givens[field].forEach((pair, index) => {
        if (neighborPairs.has(String(pair))) return;
        const message = `expected neighbouring cells in ascending order, received [${pair.join()}]`;
        context.addIssue({ code: 'custom', path: [field, index], message });
      });
    }
  });

export type TakuzuGivens = z.infer<typeof givensSchema>;

/** An = or × between two neighbouring cells. */
export interface Mark {
  readonly clue: number;
  readonly cells: readonly [number, number];
  readonly isEqual: boolean;
}

export function listMarks({ equalPairs, unequalPairs }: TakuzuGivens): Mark[] {
  return [...equalPairs, ...unequalPairs].map((cells, clue) => ({
    clue,
    cells,
    isEqual: clue < equalPairs.length,
  }));
}

export function getOtherLength(value: number): number {
  return value === SHORT_MONTH ? LONG_MONTH : SHORT_MONTH;
}
