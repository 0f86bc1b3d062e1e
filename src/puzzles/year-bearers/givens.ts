import { z } from 'zod';

import { getModulo } from '../../calendar/modulo';
import { TRECENA_LENGTH } from '../../calendar/tzolkin';
import { createRange } from '../../engine/arrays';
import { listGridLines, type GridSize } from '../../engine/grid';
import { BEARERS, getBearerName } from '../bearers';
import { createIntegerSchema } from '../givensSchemas';
import { getTextGridSize } from '../textGrid';

export const MAX_SIZE: GridSize = { rowCount: 5, columnCount: 7 };

/** The years that a run can count by, read rightward or downward. */
export const STEPS = [1, -1, 4, -4, 13, -13];
export const FORWARD_STEPS = STEPS.filter((step) => step > 0);

/** One of the two entry cells of a year. */
export interface YearPart {
  readonly name: 'number' | 'bearer';
  readonly values: readonly number[];
  /** Added to a value to identify its key, so that the keys of both parts differ. */
  readonly keyOffset: number;
  getCell(year: number): number;
  formatValue(value: number): number | string;
}

export const NUMBER: YearPart = {
  name: 'number',
  values: createRange(TRECENA_LENGTH, 1),
  keyOffset: 0,
  getCell: (year) => 2 * year,
  formatValue: Number,
};

export const BEARER: YearPart = {
  name: 'bearer',
  values: BEARERS,
  keyOffset: 20,
  getCell: (year) => 2 * year + 1,
  formatValue: getBearerName,
};

export const PARTS = [NUMBER, BEARER];

export function getYearOfCell(cell: number): number {
  return Math.floor(cell / PARTS.length);
}

export function getPartOfCell(cell: number): YearPart {
  return PARTS[cell % PARTS.length];
}

export function listYearCells(year: number): number[] {
  return PARTS.map((part) => part.getCell(year));
}

/** Each year advances both the number and the bearer by one. */
export function addYears({ values }: YearPart, value: number, yearCount: number): number {
  return values[getModulo(value - values[0] + yearCount, values.length)];
}

export function formatYear(number: number, bearer: number): string {
  return `${number} ${getBearerName(bearer)}`;
}

/** Returns the grid index of each year, in reading order. */
export function listYearPositions(mask: readonly string[]): number[] {
  return [...mask.join('')].flatMap((character, position) => (character === '#' ? position : []));
}

/** `mask` has "#" for each year. `numbers` and `bearers` are in reading order; null is unknown. */
export const givensSchema = z
  .object({
    mask: z
      .array(
        z
          .string()
          .regex(/^[#.]+$/)
          .max(MAX_SIZE.columnCount),
      )
      .min(1)
      .max(MAX_SIZE.rowCount),
    numbers: z.array(createIntegerSchema(1, TRECENA_LENGTH).nullable()).min(1),
    bearers: z.array(createIntegerSchema(0, BEARERS.length - 1).nullable()),
  })
  .superRefine((givens, context) => {
    if (givens.mask.some((row) => row.length !== givens.mask[0].length)) {
      context.addIssue({
        code: 'custom',
        path: ['mask'],
        message: 'expected rows of equal length',
      });
    }
    const yearCount = listYearPositions(givens.mask).length;
    for (const field of ['numbers', 'bearers'] as const) {
      if (givens[field].length === yearCount) continue;
      const message = `expected ${yearCount} values, received ${givens[field].length}`;
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

export type YearBearersGivens = z.infer<typeof givensSchema>;

/** A maximal horizontal or vertical sequence of years. */
export interface Run {
  readonly years: readonly number[];
  readonly direction: 'row' | 'column';
  /** The derived cell that holds the run's index into `STEPS`. */
  readonly stepCell: number;
}

export function listRuns(mask: readonly string[]): Run[] {
  const positions = listYearPositions(mask);
  return listGridLines(getTextGridSize(mask))
    .flatMap(({ cells, params }) => {
      const segments: number[][] = [[]];
      for (const year of cells.map((position) => positions.indexOf(position))) {
        if (year < 0) segments.push([]);
        else segments[segments.length - 1].push(year);
      }
      return segments.map((years) => ({ years, direction: params.context }));
    })
    .filter(({ years }) => years.length > 1)
    .map((run, index) => ({ ...run, stepCell: positions.length * PARTS.length + index }));
}
