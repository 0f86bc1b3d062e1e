import { z } from 'zod';

import { getReversed } from '../../engine/arrays';
import { listGridLines } from '../../engine/grid';
import type { MessageValue } from '../../engine/message';
import { createGridSchema, createIntegerSchema } from '../givensSchemas';

const MAX_SIZE = 9;

/** Clue `index` of side `s` has the clue number `s * size + index`. */
const SIDES = ['top', 'bottom', 'left', 'right'] as const;

export type Side = (typeof SIDES)[number];

export function getSideName(side: Side): MessageValue {
  return { key: `sides.${side}` };
}

const heightSchema = createIntegerSchema(0, MAX_SIZE);
const sideSchema = z.array(heightSchema).max(MAX_SIZE);

/** Sides run left to right and top to bottom. 0 means no clue and no given height. */
export const givensSchema = z
  .object({
    top: sideSchema,
    bottom: sideSchema,
    left: sideSchema,
    right: sideSchema,
    grid: createGridSchema(heightSchema, MAX_SIZE),
  })
  .superRefine((givens, context) => {
    const size = givens.grid.length;
    const lines = [
      ...SIDES.map((side) => ({ path: [side], values: givens[side] })),
      ...givens.grid.map((values, row) => ({ path: ['grid', row], values })),
    ];
    for (const { path, values } of lines) {
      if (values.length === size && values.every((value) => value <= size)) continue;
      const message = `expected ${size} values from 0 to ${size}`;
      context.addIssue({ code: 'custom', path, message });
    }
  });

export type SkyscrapersGivens = z.infer<typeof givensSchema>;

/** A line as seen from one side. */
export interface SightLine {
  readonly clue: number;
  readonly side: Side;
  /** The row or column, counted from 1. */
  readonly line: number;
  /** From the nearest to the farthest. */
  readonly cells: readonly number[];
}

export interface CluedSightLine extends SightLine {
  readonly visibleCount: number;
}

export function listSightLines(size: number): SightLine[] {
  const gridLines = listGridLines({ rowCount: size, columnCount: size });
  return SIDES.flatMap((side, sideIndex) => {
    const lines =
      side === 'left' || side === 'right' ? gridLines.slice(0, size) : gridLines.slice(size);
    return lines.map(({ cells }, index) => ({
      clue: sideIndex * size + index,
      side,
      line: index + 1,
      cells: side === 'top' || side === 'left' ? cells : getReversed(cells),
    }));
  });
}

export function listCluedSightLines(givens: SkyscrapersGivens): CluedSightLine[] {
  return listSightLines(givens.grid.length)
    .map((line) => ({ ...line, visibleCount: givens[line.side][line.line - 1] }))
    .filter(({ visibleCount }) => visibleCount > 0);
}
