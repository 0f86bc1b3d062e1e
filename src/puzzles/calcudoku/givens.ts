import { z } from 'zod';

import { getSortedUnique, getSum } from '../../engine/arrays';
import { findReachableNodes } from '../../engine/graph';
import { createNeighborTable } from '../../engine/grid';
import { createGridSchema, createIntegerSchema } from '../givensSchemas';

const MAX_CAGE_SIZE = 4;
const MAX_SIZE = 7;
/** The largest number with two digits in base 20. */
const MAX_TOTAL = 399;

const totalSchema = createIntegerSchema(1, MAX_TOTAL);
const cellsSchema = z
  .array(createIntegerSchema(0, MAX_SIZE ** 2 - 1))
  .min(2)
  .max(MAX_CAGE_SIZE);
const cageSchema = z.union([
  z.object({ sum: totalSchema, cells: cellsSchema }).strict(),
  z.object({ product: totalSchema, cells: cellsSchema }).strict(),
]);

function isConnected(cells: readonly number[], neighbors: readonly number[][]): boolean {
  const getNeighbors = (cell: number): number[] =>
    neighbors[cell].filter((other) => cells.includes(other));
  return findReachableNodes([cells[0]], getNeighbors).length === cells.length;
}

/** In `grid`, 0 is an empty cell. Cells are numbered row by row; a cell may be in no cage. */
export const givensSchema = z
  .object({
    grid: createGridSchema(createIntegerSchema(0, MAX_SIZE), MAX_SIZE),
    cages: z.array(cageSchema).max(MAX_SIZE ** 2),
  })
  .superRefine(({ grid, cages }, context) => {
    const size = grid.length;
    grid.forEach((values, row) => {
      if (values.length === size && values.every((value) => value <= size)) return;
      const message = `expected ${size} values from 0 to ${size}`;
      context.addIssue({ code: 'custom', path: ['grid', row], message });
    });
    const neighbors = createNeighborTable({ rowCount: size, columnCount: size });
    cages.forEach(({ cells }, index) => {
      const takenCells = cages.slice(0, index).flatMap((cage) => cage.cells);
      const isFree = (cell: number): boolean => cell in neighbors && !takenCells.includes(cell);
      if (cells.length === 0 || (cells.every(isFree) && isConnected(cells, neighbors))) return;
      const message = `expected connected cells below ${size * size} that are in no other cage`;
      context.addIssue({ code: 'custom', path: ['cages', index, 'cells'], message });
    });
  });

export type CalcudokuGivens = z.infer<typeof givensSchema>;
export type Operation = 'sum' | 'product';

export interface Cage {
  readonly clue: number;
  readonly operation: Operation;
  readonly total: number;
  /** In reading order. */
  readonly cells: readonly number[];
}

export const OPERATOR_SIGNS: Readonly<Record<Operation, string>> = { sum: '+', product: '×' };

export function listCages({ cages }: CalcudokuGivens): Cage[] {
  return cages.map((cage, clue) => ({
    clue,
    operation: 'sum' in cage ? 'sum' : 'product',
    total: 'sum' in cage ? cage.sum : cage.product,
    cells: getSortedUnique(cage.cells),
  }));
}

export function applyOperation(operation: Operation, values: readonly number[]): number {
  return operation === 'sum'
    ? getSum(values)
    : values.reduce((product, value) => product * value, 1);
}
