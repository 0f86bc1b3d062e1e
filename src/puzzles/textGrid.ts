import { z } from 'zod';
import type { GridSize } from '../engine/grid';

/** A rectangular grid with one string per row and one of `symbols` per cell. */
export function createTextGridSchema(symbols: string, maxSide: number): z.ZodType<string[]> {
  const rowSchema = z
    .string()
    .min(1)
    .max(maxSide)
    .refine(
      (row) => [...row].every((symbol) => symbols.includes(symbol)),
      `expected only the characters "${symbols}"`,
    );
  return z
    .array(rowSchema)
    .min(1)
    .max(maxSide)
    .refine(
      (rows) => rows.every((row) => row.length === rows[0].length),
      'expected rows of equal length',
    );
}

export function getTextGridSize(rows: readonly string[]): GridSize {
  return { rowCount: rows.length, columnCount: rows[0].length };
}
