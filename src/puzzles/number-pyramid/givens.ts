import { z } from 'zod';

import { createRange } from '../../engine/arrays';
import { createIntegerSchema } from '../givensSchemas';

const MAX_ROW_COUNT = 8;
const MAX_VALUE = 13;

/** `rows` run from the top, and 0 is an empty block. `paintedRows` holds indexes into `rows`. */
export const givensSchema = z
  .object({
    maxValue: createIntegerSchema(3, MAX_VALUE),
    rows: z
      .array(z.array(createIntegerSchema(0, MAX_VALUE)).max(MAX_ROW_COUNT))
      .min(2)
      .max(MAX_ROW_COUNT),
    paintedRows: z.array(createIntegerSchema(0, MAX_ROW_COUNT - 1)).max(MAX_ROW_COUNT),
  })
  .superRefine(({ maxValue, rows, paintedRows }, context) => {
    rows.forEach((values, row) => {
      if (values.length === row + 1 && values.every((value) => value <= maxValue)) return;
      const message = `expected ${row + 1} values from 0 to ${maxValue}`;
      context.addIssue({ code: 'custom', path: ['rows', row], message });
    });
    if (paintedRows.every((row) => row < rows.length)) return;
    const message = `expected row indexes below ${rows.length}`;
    context.addIssue({ code: 'custom', path: ['paintedRows'], message });
  });

export type NumberPyramidGivens = z.infer<typeof givensSchema>;

/** Cells are numbered row by row from the top. */
export function listRowCells(row: number): number[] {
  return createRange(row + 1, (row * (row + 1)) / 2);
}

/** A block and the two that it rests on. */
export type Triangle = readonly [top: number, left: number, right: number];

export function listTriangles(rowCount: number): Triangle[] {
  return createRange(rowCount - 1).flatMap((row) =>
    listRowCells(row).map((top): Triangle => [top, top + row + 1, top + row + 2]),
  );
}

/**
 * Returns the values that complete a triangle with `first` and `second`, in range or not. One of
 * the three is the sum of the other two, so it does not matter which block is on top.
 */
export function getCompletions(first: number, second: number): [difference: number, sum: number] {
  return [Math.abs(first - second), first + second];
}
