import { z } from 'zod';

import { createRange } from '../../engine/arrays';
import { createNeighborTable, getGridSize, getOffsetCell, type GridSize } from '../../engine/grid';
import { createGridSchema, createIntegerSchema } from '../givensSchemas';
import { createCountsSchema, validateLineCounts } from '../lineCounts';

export const BLANK = 0;
export const ALTAR = 1;
export const STELA = 2;

const MAX_SIDE = 15;

/** `stelae` holds 1 where a stela stands. The counts are of altars. */
export const givensSchema = z
  .object({
    stelae: createGridSchema(createIntegerSchema(0, 1), MAX_SIDE),
    rowCounts: createCountsSchema(MAX_SIDE),
    columnCounts: createCountsSchema(MAX_SIDE),
  })
  .superRefine((givens, context) => {
    if (givens.stelae.length > 0) validateLineCounts(givens, getGridSize(givens.stelae), context);
  });

export type TentsGivens = z.infer<typeof givensSchema>;

export interface Plaza {
  readonly size: GridSize;
  readonly stelaCells: readonly number[];
  /** The cells without a stela. */
  readonly groundCells: readonly number[];
  /** The orthogonal neighbours of the other kind: ground for a stela, stelae for ground. */
  readonly partnersByCell: readonly (readonly number[])[];
  /** The ground cells that touch each cell, diagonally too. */
  readonly touchingByCell: readonly (readonly number[])[];
}

export function listTouchingCells(size: GridSize, cell: number): number[] {
  return [-1, 0, 1]
    .flatMap((rowOffset) =>
      [-1, 0, 1].flatMap(
        (columnOffset) => getOffsetCell(size, cell, rowOffset, columnOffset) ?? [],
      ),
    )
    .filter((other) => other !== cell);
}

export function createPlaza({ stelae }: TentsGivens): Plaza {
  const size = getGridSize(stelae);
  const isStela = stelae.flat().map(Boolean);
  const cells = createRange(isStela.length);
  return {
    size,
    stelaCells: cells.filter((cell) => isStela[cell]),
    groundCells: cells.filter((cell) => !isStela[cell]),
    partnersByCell: createNeighborTable(size).map((neighbors, cell) =>
      neighbors.filter((other) => isStela[other] !== isStela[cell]),
    ),
    touchingByCell: cells.map((cell) =>
      listTouchingCells(size, cell).filter((other) => !isStela[other]),
    ),
  };
}
