import { z } from 'zod';

import { EMPTY } from '../../engine/model';
import type { ValueGroup } from '../../engine/techniques/valueGroups';
import { createIntegerSchema } from '../givensSchemas';

export const BASE = 20;
export const ROWS = ['upper', 'lower', 'total'] as const;

const MAX_SUM_COUNT = 2;
const MAX_COLUMN_COUNT = 6;
const MAX_TILE_COUNT = 13;

const digitSchema = createIntegerSchema(0, BASE - 1);
const rowSchema = z.array(digitSchema.nullable()).min(1).max(MAX_COLUMN_COUNT);

const sumSchema = z
  .object({ upper: rowSchema, lower: rowSchema, total: rowSchema })
  .superRefine((sum, context) => {
    for (const row of ['lower', 'total'] as const) {
      if (sum[row].length === sum.upper.length) continue;
      const message = `expected ${sum.upper.length} digits, received ${sum[row].length}`;
      context.addIssue({ code: 'custom', path: [row], message });
    }
    const index = sum.upper.findIndex(
      (digit, other) => digit === null && sum.lower[other] === null,
    );
    if (index < 0) return;
    const message = 'expected at most one missing addend digit in a column';
    context.addIssue({ code: 'custom', path: ['lower', index], message });
  });

/** Rows run from the highest position to the units. `tray` holds one tile per null digit. */
export const givensSchema = z
  .object({
    sums: z.array(sumSchema).min(1).max(MAX_SUM_COUNT),
    tray: z.array(digitSchema).max(MAX_TILE_COUNT),
  })
  .superRefine(({ sums, tray }, context) => {
    const slotCount = listDigits(sums).filter((digit) => digit === EMPTY).length;
    if (tray.length === slotCount) return;
    const message = `expected ${slotCount} tiles, received ${tray.length}`;
    context.addIssue({ code: 'custom', path: ['tray'], message });
  });

export type Sum = z.infer<typeof sumSchema>;
export type VigesimalAdditionGivens = z.infer<typeof givensSchema>;

/** Returns the given value of each entry cell: sum by sum, then row by row. */
export function listDigits(sums: readonly Sum[]): number[] {
  return sums
    .flatMap(({ upper, lower, total }) => [...upper, ...lower, ...total])
    .map((digit) => digit ?? EMPTY);
}

export function createTray({ sums, tray }: VigesimalAdditionGivens): ValueGroup {
  return {
    cells: listDigits(sums).flatMap((digit, cell) => (digit === EMPTY ? cell : [])),
    values: [...tray].sort((left, right) => left - right),
  };
}

/** The cells of one column. Carries are derived cells; the two ends of a sum have none. */
export interface Column {
  readonly sumIndex: number;
  /** Counted from 0 at the left. */
  readonly index: number;
  readonly upper: number;
  readonly lower: number;
  readonly total: number;
  readonly carryIn?: number;
  readonly carryOut?: number;
}

/** Returns the columns of each sum in the order of adding, from the units to the left. */
export function listColumns(sums: readonly Sum[]): Column[] {
  const columns: Column[] = [];
  let firstCell = 0;
  let nextCarryCell = listDigits(sums).length;
  sums.forEach(({ upper: { length } }, sumIndex) => {
    for (let index = length - 1; index >= 0; index--) {
      const upper = firstCell + index;
      const carryIn = index === length - 1 ? undefined : nextCarryCell - 1;
      const carryOut = index === 0 ? undefined : nextCarryCell++;
      const digitCells = { upper, lower: upper + length, total: upper + 2 * length };
      columns.push({ sumIndex, index, ...digitCells, carryIn, carryOut });
    }
    firstCell += 3 * length;
  });
  return columns;
}

export function getDigitCells({ upper, lower, total }: Column): number[] {
  return [upper, lower, total];
}

export function getCarryCells({ carryIn, carryOut }: Column): number[] {
  return [carryIn, carryOut].filter((cell) => cell !== undefined);
}

export function getColumnCells(column: Column): number[] {
  return [...getDigitCells(column), ...getCarryCells(column)];
}
