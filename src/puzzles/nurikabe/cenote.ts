import { createRange, getSum } from '../../engine/arrays';
import { createNeighborTable, getGridSize, type GridSize } from '../../engine/grid';
import {
  createFloodFill,
  type FloodFill,
  type NeighborTable,
} from '../../engine/techniques/regionGrowth';
import type { NurikabeGivens } from './givens';

/** The static tables of a board. A clue is numbered like its cell. */
export interface Cenote {
  readonly size: GridSize;
  readonly cells: readonly number[];
  readonly neighborTable: NeighborTable;
  readonly floodFill: FloodFill;
  /** The four cells of every 2 by 2 block. */
  readonly blocks: readonly (readonly number[])[];
  /** The numeral of each cell, or 0. */
  readonly numerals: readonly number[];
  readonly clues: readonly number[];
  readonly waterCount: number;
}

function listBlocks({ rowCount, columnCount }: GridSize): number[][] {
  return createRange((rowCount - 1) * columnCount)
    .filter((cell) => cell % columnCount < columnCount - 1)
    .map((cell) => [cell, cell + 1, cell + columnCount, cell + columnCount + 1]);
}

export function createCenote({ grid }: NurikabeGivens): Cenote {
  const size = getGridSize(grid);
  const numerals = grid.flat();
  const cells = createRange(numerals.length);
  const neighborTable = createNeighborTable(size);
  return {
    size,
    cells,
    neighborTable,
    floodFill: createFloodFill(neighborTable),
    blocks: listBlocks(size),
    numerals,
    clues: cells.filter((cell) => numerals[cell] > 0),
    waterCount: cells.length - getSum(numerals),
  };
}
