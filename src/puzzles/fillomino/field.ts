import { createFilledArray, createRange } from '../../engine/arrays';
import { createNeighborTable, getGridSize } from '../../engine/grid';
import { EMPTY } from '../../engine/model';
import {
  createFloodFill,
  type FloodFill,
  type NeighborTable,
} from '../../engine/techniques/regionGrowth';
import { getLargestSize, type FillominoGivens } from './givens';

/** The static tables of a board. */
export interface Field {
  readonly cells: readonly number[];
  /** The sizes that a plot can have. */
  readonly sizes: readonly number[];
  readonly neighborTable: NeighborTable;
  readonly floodFill: FloodFill;
}

/** Connected cells that hold the same numeral, `targetSize`. */
export interface Plot {
  readonly cells: readonly number[];
  readonly targetSize: number;
}

export function createField(givens: FillominoGivens): Field {
  const neighborTable = createNeighborTable(getGridSize(givens.grid));
  return {
    cells: createRange(neighborTable.length),
    sizes: createRange(getLargestSize(givens), 1),
    neighborTable,
    floodFill: createFloodFill(neighborTable),
  };
}

export function listPlots({ floodFill }: Field, values: readonly number[]): Plot[] {
  const plots: Plot[] = [];
  const isListed = createFilledArray(values.length, false);
  for (let cell = 0; cell < values.length; cell++) {
    const targetSize = values[cell];
    if (isListed[cell] || targetSize === EMPTY) continue;
    const cells = floodFill([cell], (other) => values[other] === targetSize);
    for (const member of cells) isListed[member] = true;
    plots.push({ cells, targetSize });
  }
  return plots;
}

export function isPlotFinished({ cells, targetSize }: Plot): boolean {
  return cells.length === targetSize;
}
