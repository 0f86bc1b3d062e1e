import { z } from 'zod';

import { LORD_COUNT } from '../../calendar/longCount';
import { createRange } from '../../engine/arrays';
import {
  createNeighborTable,
  getColumnIndex,
  getGridSize,
  getRowIndex,
  listGridLines,
  type GridSize,
} from '../../engine/grid';
import type { ValueGroup } from '../../engine/techniques/valueGroups';
import { createGridSchema, createIntegerSchema } from '../givensSchemas';

export const COURT_SIDE = 3;
export const LORDS = createRange(LORD_COUNT, 1);

const MAX_CELL_COUNT = LORD_COUNT * LORD_COUNT;
const cellSchema = createIntegerSchema(0, MAX_CELL_COUNT - 1);

/** In `grid`, 0 is an empty cell. An arrow is a pair of cell indexes: predecessor, successor. */
export const givensSchema = z
  .object({
    grid: createGridSchema(createIntegerSchema(0, LORD_COUNT), LORD_COUNT),
    arrows: z.array(z.tuple([cellSchema, cellSchema])).max(MAX_CELL_COUNT),
  })
  .superRefine(({ grid, arrows }, context) => {
    if (grid.length === 0) return;
    const size = getGridSize(grid);
    if (size.rowCount % COURT_SIDE !== 0 || size.columnCount % COURT_SIDE !== 0) {
      const message = `expected row and column counts that are multiples of ${COURT_SIDE}`;
      context.addIssue({ code: 'custom', path: ['grid'], message });
    }
    const neighborTable = createNeighborTable(size);
    arrows.forEach((arrow, index) => {
      const isAdjacent = neighborTable[arrow[0]]?.includes(arrow[1]);
      if (isAdjacent && !hasSharedEnd(arrows.slice(0, index), arrow)) return;
      const message = 'expected adjacent cells with at most one arrow in and one arrow out each';
      context.addIssue({ code: 'custom', path: ['arrows', index], message });
    });
  });

export type SuccessorGivens = z.infer<typeof givensSchema>;
export type Arrow = [from: number, to: number];

export function hasSharedEnd(arrows: readonly Arrow[], [from, to]: Arrow): boolean {
  return arrows.some((other) => other[0] === from || other[1] === to);
}

export function getCourtIndex(size: GridSize, cell: number): number {
  const courtRow = Math.floor(getRowIndex(size, cell) / COURT_SIDE);
  const courtColumn = Math.floor(getColumnIndex(size, cell) / COURT_SIDE);
  return (courtRow * size.columnCount) / COURT_SIDE + courtColumn;
}

export function listCourts(size: GridSize): ValueGroup[] {
  const cells = createRange(size.rowCount * size.columnCount);
  return createRange(cells.length / LORD_COUNT).map((court) => ({
    cells: cells.filter((cell) => getCourtIndex(size, cell) === court),
    values: LORDS,
    params: { context: 'court' },
  }));
}

/** Returns the rows and columns that cross more than one court. */
export function listLines(size: GridSize): ValueGroup[] {
  return listGridLines(size)
    .filter(({ cells }) => cells.length > COURT_SIDE)
    .map((line) => ({ ...line, values: LORDS }));
}

/** Returns the cells of each maximal path of arrows, from its tail to its head. */
export function listChains(arrows: readonly Arrow[]): number[][] {
  const successors = new Map(arrows);
  const followArrows = (cell: number): number[] => {
    const successor = successors.get(cell);
    return successor === undefined ? [cell] : [cell, ...followArrows(successor)];
  };
  return arrows
    .filter(([from]) => !arrows.some(([, to]) => to === from))
    .map(([from]) => followArrows(from));
}
