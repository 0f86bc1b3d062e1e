import { z } from 'zod';

import { getModulo } from '../../calendar/modulo';
import { createFilledArray, createRange } from '../../engine/arrays';
import { createNeighborTable, getGridSize, listGridLines } from '../../engine/grid';
import type { ValueGroup } from '../../engine/techniques/valueGroups';
import { createGridSchema, createIntegerSchema } from '../givensSchemas';

const MAX_SIZE = 7;

export const STATION_COUNT = 4;
export const STATIONS = createRange(STATION_COUNT, 1);
/** The value of a square without a station. */
export const GAP = 0;

/** `channel` lists every square from the entrance on. In `grid`, 0 means no given station. */
export const givensSchema = z
  .object({
    grid: createGridSchema(createIntegerSchema(0, STATION_COUNT), MAX_SIZE),
    channel: z.array(createIntegerSchema(0, MAX_SIZE * MAX_SIZE - 1)).max(MAX_SIZE * MAX_SIZE),
  })
  .superRefine(({ grid, channel }, context) => {
    const size = grid.length;
    if (size < STATION_COUNT || grid[0].length !== size) {
      context.addIssue({
        code: 'custom',
        path: ['grid'],
        message: `expected a square of at least ${STATION_COUNT} rows`,
      });
      return;
    }
    const neighbors = createNeighborTable(getGridSize(grid));
    const isPath = channel.every(
      (square, index) => index === 0 || neighbors[square]?.includes(channel[index - 1]),
    );
    if (!isPath || channel.length !== size * size || new Set(channel).size !== channel.length) {
      context.addIssue({
        code: 'custom',
        path: ['channel'],
        message: `expected an orthogonal path through all ${size * size} squares`,
      });
    }
  });

export type LabyrinthGivens = z.infer<typeof givensSchema>;

export function addToStation(station: number, offset: number): number {
  return getModulo(station - 1 + offset, STATION_COUNT) + 1;
}

export function formatValue(value: number): string {
  return value === GAP ? '×' : String(value);
}

/** Returns the rows, then the columns. Each holds every station once, and gaps otherwise. */
export function listLineGroups(size: number): ValueGroup[] {
  const values = [...STATIONS, ...createFilledArray(size - STATION_COUNT, GAP)];
  return listGridLines({ rowCount: size, columnCount: size }).map((line) => ({ ...line, values }));
}
