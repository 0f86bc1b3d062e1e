import { z } from 'zod';

import { createRange } from '../../engine/arrays';
import { getGridSize, getRowIndex } from '../../engine/grid';
import { createGridSchema, createIntegerSchema } from '../givensSchemas';
import { createCountsSchema, validateLineCounts } from '../lineCounts';

export const DRY = 0;
export const WATER = 1;

const MAX_SIDE = 12;

/** Cells with the same number in `basins` form one basin. The counts are of water cells. */
export const givensSchema = z
  .object({
    basins: createGridSchema(createIntegerSchema(0, MAX_SIDE * MAX_SIDE), MAX_SIDE),
    rowCounts: createCountsSchema(MAX_SIDE),
    columnCounts: createCountsSchema(MAX_SIDE),
  })
  .superRefine((givens, context) => {
    if (givens.basins.length > 0) validateLineCounts(givens, getGridSize(givens.basins), context);
  });

export type AquariumGivens = z.infer<typeof givensSchema>;

export interface BasinMap {
  /** The cells of each basin, from the top row down. */
  readonly basins: readonly (readonly number[])[];
  readonly basinByCell: readonly number[];
  readonly rowByCell: readonly number[];
}

export function createBasinMap({ basins }: Pick<AquariumGivens, 'basins'>): BasinMap {
  const labels = basins.flat();
  const distinctLabels = [...new Set(labels)];
  const cells = createRange(labels.length);
  return {
    basins: distinctLabels.map((label) => cells.filter((cell) => labels[cell] === label)),
    basinByCell: labels.map((label) => distinctLabels.indexOf(label)),
    rowByCell: cells.map((cell) => getRowIndex(getGridSize(basins), cell)),
  };
}

/** Whether water in `source` implies water in `target`: the same basin, level with it or lower. */
export function isFloodedBy(map: BasinMap, target: number, source: number): boolean {
  return (
    map.basinByCell[target] === map.basinByCell[source] &&
    map.rowByCell[target] >= map.rowByCell[source]
  );
}
