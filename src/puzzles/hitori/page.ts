import { createRange } from '../../engine/arrays';
import {
  createNeighborTable,
  getGridSize,
  listGridLines,
  type GridLine,
  type GridSize,
} from '../../engine/grid';
import {
  createFloodFill,
  type FloodFill,
  type NeighborTable,
} from '../../engine/techniques/regionGrowth';
import type { HitoriGivens } from './givens';

/** The cells of one line that show the same sign, if there are at least two. */
export interface TwinGroup {
  readonly line: GridLine;
  readonly cells: readonly number[];
}

/** The static tables of a board. */
export interface Page {
  readonly size: GridSize;
  readonly cells: readonly number[];
  readonly signs: readonly number[];
  readonly neighborTable: NeighborTable;
  readonly floodFill: FloodFill;
  readonly twinGroups: readonly TwinGroup[];
  /** Per cell, the other cells of its row and column that show its sign. */
  readonly twinTable: NeighborTable;
}

function listTwinGroups(line: GridLine, signs: readonly number[]): TwinGroup[] {
  return [...new Set(line.cells.map((cell) => signs[cell]))]
    .map((sign) => ({ line, cells: line.cells.filter((cell) => signs[cell] === sign) }))
    .filter(({ cells }) => cells.length > 1);
}

export function createPage({ grid }: HitoriGivens): Page {
  const size = getGridSize(grid);
  const signs = grid.flat();
  const neighborTable = createNeighborTable(size);
  const twinGroups = listGridLines(size).flatMap((line) => listTwinGroups(line, signs));
  const twinTable = signs.map((): number[] => []);
  for (const { cells } of twinGroups) {
    for (const cell of cells) twinTable[cell].push(...cells.filter((other) => other !== cell));
  }
  return {
    size,
    cells: createRange(signs.length),
    signs,
    neighborTable,
    floodFill: createFloodFill(neighborTable),
    twinGroups,
    twinTable,
  };
}

/** Whether the cells that are not shaded form one area. */
export function isPageConnected(page: Page, isShaded: (cell: number) => boolean): boolean {
  const isUnshaded = (cell: number): boolean => !isShaded(cell);
  const unshadedCells = page.cells.filter(isUnshaded);
  return page.floodFill(unshadedCells.slice(0, 1), isUnshaded).length === unshadedCells.length;
}
