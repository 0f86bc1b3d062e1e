import { z } from 'zod';

import { getBarCount, getDotCount } from '../../boards/shapes/numeralStrokes';
import { getGridSize, listGridLines } from '../../engine/grid';
import type { MessageValue } from '../../engine/message';
import { createGridSchema, createIntegerSchema } from '../givensSchemas';

const MAX_SIZE = 7;
const MAX_TOTAL = 19;

export const SHELL = 0;
export const DOT = 1;
export const BAR = 5;
export const COUNTERS: readonly number[] = [SHELL, DOT, BAR];

const COUNTER_KEYS: Record<number, string> = { [SHELL]: 'shell', [DOT]: 'dot', [BAR]: 'bar' };

export function getCounterKey(counter: number): string {
  return COUNTER_KEYS[counter];
}

/** Returns the noun for `count` counters of one kind. */
export function getCounterName(counter: number, count = 1): MessageValue {
  return { key: `${count === 1 ? 'singular' : 'plural'}.${getCounterKey(counter)}` };
}

const totalsSchema = z.array(createIntegerSchema(0, MAX_TOTAL)).max(MAX_SIZE);
const counterSchema = z.union([z.literal(SHELL), z.literal(DOT), z.literal(BAR)]);

/** `grid` holds the given counters, and null in every other cell. */
export const givensSchema = z
  .object({
    rowTotals: totalsSchema,
    columnTotals: totalsSchema,
    grid: createGridSchema<number | null>(counterSchema.nullable(), MAX_SIZE),
  })
  .superRefine((givens, context) => {
    const { rowCount, columnCount } = getGridSize(givens.grid.length > 0 ? givens.grid : [[]]);
    const expectedLengths = [
      ['rowTotals', rowCount],
      ['columnTotals', columnCount],
    ] as const;
    for (const [field, length] of expectedLengths) {
      if (givens[field].length === length) continue;
      const message = `expected ${length} totals, received ${givens[field].length}`;
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

export type BarAndDotGivens = z.infer<typeof givensSchema>;

export interface Line {
  /** Rows come first, then columns. */
  readonly clue: number;
  readonly direction: 'row' | 'column';
  /** Counted from 1. */
  readonly number: number;
  readonly cells: readonly number[];
  readonly total: number;
}

export function listLines({ grid, rowTotals, columnTotals }: BarAndDotGivens): Line[] {
  const totals = [...rowTotals, ...columnTotals];
  return listGridLines(getGridSize(grid)).map(({ cells, params }, clue) => ({
    clue,
    direction: params.context,
    number: params.line,
    cells,
    total: totals[clue],
  }));
}

/** Returns how many of `counter` the solved line holds. */
export function getRequiredCount({ cells, total }: Line, counter: number): number {
  if (counter === BAR) return getBarCount(total);
  if (counter === DOT) return getDotCount(total);
  return cells.length - getBarCount(total) - getDotCount(total);
}

export function getPlacedCount(
  { cells }: Line,
  values: readonly number[],
  counter: number,
): number {
  let count = 0;
  for (const cell of cells) if (values[cell] === counter) count++;
  return count;
}

export function getMissingCount(line: Line, values: readonly number[], counter: number): number {
  return getRequiredCount(line, counter) - getPlacedCount(line, values, counter);
}
