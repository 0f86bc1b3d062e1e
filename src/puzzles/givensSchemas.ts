import { z } from 'zod';

export function createIntegerSchema(min: number, max: number): z.ZodNumber {
  return z.number().int().min(min).max(max);
}

/** A rectangular array of rows, with at most `maxSide` rows and columns. */
export function createGridSchema<Cell>(
  cellSchema: z.ZodType<Cell>,
  maxSide: number,
): z.ZodType<Cell[][]> {
  return z
    .array(z.array(cellSchema).min(1).max(maxSide))
    .min(1)
    .max(maxSide)
    .superRefine((rows, context) => {
      const rowIndex = rows.findIndex((row) => row.length !== rows[0].length);
      if (rowIndex < 0) return;
      const message = `expected ${rows[0].length} cells, received ${rows[rowIndex].length}`;
      context.addIssue({ code: 'custom', path: [rowIndex], message });
    });
}
