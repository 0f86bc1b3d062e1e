import { createFilledArray } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import { listBorderCells, type GrowingRegion } from '../../engine/techniques/regionGrowth';
import { listPlots, type Field, type Plot } from './field';

export interface UnfinishedPlot extends GrowingRegion {
  /** The open cells beside it, also those that it cannot take. */
  readonly exits: readonly number[];
}

/** What the techniques know about one position. */
export interface Position {
  readonly field: Field;
  readonly values: readonly number[];
  readonly openCells: readonly number[];
  readonly unfinishedPlots: readonly UnfinishedPlot[];
  /** Returns the plots of `size` that touch `cell`. */
  listTouchingPlots(cell: number, size: number): Plot[];
  /** Returns the region that grows from `cells`, which hold `targetSize` or are to take it. */
  createRegion(cells: readonly number[], targetSize: number): GrowingRegion;
}

export function createPosition(field: Field, values: readonly number[]): Position {
  const { neighborTable } = field;
  const plots = listPlots(field, values);
  const plotsByCell = createFilledArray<Plot | undefined>(values.length, undefined);
  for (const plot of plots) for (const cell of plot.cells) plotsByCell[cell] = plot;
  const isOpen = (cell: number): boolean => values[cell] === EMPTY;
  const isFilled = (cell: number): boolean => values[cell] !== EMPTY;

  function listTouchingPlots(cell: number, size: number): Plot[] {
    const touchingPlots: Plot[] = [];
    for (const neighbor of neighborTable[cell]) {
      const plot = plotsByCell[neighbor];
      if (plot?.targetSize === size && !touchingPlots.includes(plot)) touchingPlots.push(plot);
    }
    return touchingPlots;
  }

  /** Returns the least size of a region of `cells` that also takes the open `cell`. */
  function getJoinedSize(cells: readonly number[], targetSize: number, cell: number): number {
    let joinedSize = cells.length + 1;
    for (const plot of listTouchingPlots(cell, targetSize)) {
      if (!cells.includes(plot.cells[0])) joinedSize += plot.cells.length;
    }
    return joinedSize;
  }

  function createRegion(cells: readonly number[], targetSize: number): GrowingRegion {
    return {
      cells,
      targetSize,
      isFilled,
      canEnter: (cell) =>
        values[cell] === EMPTY
          ? getJoinedSize(cells, targetSize, cell) <= targetSize
          : values[cell] === targetSize,
    };
  }

  const unfinishedPlots = plots
    .filter(({ cells, targetSize }) => cells.length < targetSize)
    .map(({ cells, targetSize }) => ({
      ...createRegion(cells, targetSize),
      exits: listBorderCells(neighborTable, cells, isOpen),
    }));
  const openCells = field.cells.filter(isOpen);
  return { field, values, openCells, unfinishedPlots, listTouchingPlots, createRegion };
}
