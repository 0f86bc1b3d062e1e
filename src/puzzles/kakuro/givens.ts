import { z } from 'zod';

import { getGridSize, listGridLines } from '../../engine/grid';
import { createGridSchema, createIntegerSchema } from '../givensSchemas';

export const MAX_DIGIT = 9;
export const DIRECTIONS = ['across', 'down'] as const;

const MAX_SIZE = 9;
const MAX_TOTAL = 45;

export type Direction = (typeof DIRECTIONS)[number];

/** null is a block, 0 an empty cell, and 1 to 9 a given digit. */
export type Grid = readonly (readonly (number | null)[])[];

/** Adjacent cells between two blocks. Cells are numbered in reading order, skipping blocks. */
export interface Segment {
  readonly direction: Direction;
  readonly cells: readonly number[];
}

export interface Run extends Segment {
  readonly clue: number;
  readonly total: number;
}

/** Returns the row-major grid index of each cell. */
export function listGridIndexes(grid: Grid): number[] {
  return grid.flat().flatMap((digit, index) => (digit === null ? [] : index));
}

/** Returns the segments of the rows from the top, then those of the columns from the left. */
export function listSegments(grid: Grid): Segment[] {
  const gridIndexes = listGridIndexes(grid);
  return listGridLines(getGridSize(grid)).flatMap((line) => {
    const segments: number[][] = [[]];
    for (const gridIndex of line.cells) {
      const cell = gridIndexes.indexOf(gridIndex);
      if (cell < 0) segments.push([]);
      else segments[segments.length - 1].push(cell);
    }
    const direction: Direction = line.params.context === 'row' ? 'across' : 'down';
    return segments.filter((cells) => cells.length > 0).map((cells) => ({ direction, cells }));
  });
}

const totalsSchema = z
  .array(createIntegerSchema(1, MAX_TOTAL))
  .min(1)
  .max(MAX_SIZE ** 2);

/** `across` and `down` hold one total per segment, in the order of `listSegments`. */
export const givensSchema = z
  .object({
    grid: createGridSchema(createIntegerSchema(0, MAX_DIGIT).nullable(), MAX_SIZE),
    across: totalsSchema,
    down: totalsSchema,
  })
  .superRefine((givens, context) => {
    if (!givens.grid[0]?.length) return;
    const segments = listSegments(givens.grid);
    for (const direction of DIRECTIONS) {
      const runCount = segments.filter((segment) => segment.direction === direction).length;
      if (givens[direction].length === runCount) continue;
      const message = `expected ${runCount} totals, received ${givens[direction].length}`;
      context.addIssue({ code: 'custom', path: [direction], message });
    }
  });

export type KakuroGivens = z.infer<typeof givensSchema>;

export function listRuns({ grid, across, down }: KakuroGivens): Run[] {
  const totals = [...across, ...down];
  return listSegments(grid).map((segment, clue) => ({ ...segment, clue, total: totals[clue] }));
}
