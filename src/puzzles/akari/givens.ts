import { z } from 'zod';

import { createRange } from '../../engine/arrays';
import { findComponents } from '../../engine/graph';
import { createNeighborTable, getRowIndex, type GridSize } from '../../engine/grid';
import { createTextGridSchema, getTextGridSize } from '../textGrid';

const MAX_SIDE = 20;

export const FLOOR = '.';
export const BLANK_PILLAR = '#';

/** One string per row: FLOOR, BLANK_PILLAR, or a pillar's torch count from 0 to 4. */
export const givensSchema = z.object({ rows: createTextGridSchema('.#01234', MAX_SIDE) });

export type AkariGivens = z.infer<typeof givensSchema>;

/** A pillar with a numeral. Its clue number is its grid cell. */
export interface NumberedPillar {
  readonly clue: number;
  readonly total: number;
  /** The floor cells beside it. */
  readonly cells: readonly number[];
}

export interface FloorPlan {
  readonly size: GridSize;
  /** The character of each grid cell. */
  readonly symbols: readonly string[];
  readonly floorCells: readonly number[];
  readonly pillars: readonly NumberedPillar[];
  /** The maximal runs of floor cells: first those in rows, then those in columns. */
  readonly galleries: readonly (readonly number[])[];
  /** For each floor cell, the other cells that a torch on it lights. */
  readonly visibleCells: readonly (readonly number[])[];
}

export function createFloorPlan({ rows }: AkariGivens): FloorPlan {
  const size = getTextGridSize(rows);
  const symbols = [...rows.join('')];
  const isFloor = (cell: number): boolean => symbols[cell] === FLOOR;
  const floorCells = createRange(symbols.length).filter(isFloor);
  const floorNeighbors = createNeighborTable(size).map((neighbors) => neighbors.filter(isFloor));
  const galleries = [true, false].flatMap((isHorizontal) =>
    findComponents(floorCells, (cell) =>
      floorNeighbors[cell].filter(
        (other) => (getRowIndex(size, other) === getRowIndex(size, cell)) === isHorizontal,
      ),
    ),
  );
  const visibleCells = symbols.map((): number[] => []);
  for (const gallery of galleries) {
    for (const cell of gallery)
      visibleCells[cell].push(...gallery.filter((other) => other !== cell));
  }
  const pillars = symbols.flatMap((symbol, clue) =>
    symbol === FLOOR || symbol === BLANK_PILLAR
      ? []
      : { clue, total: Number(symbol), cells: floorNeighbors[clue] },
  );
  return { size, symbols, floorCells, pillars, galleries, visibleCells };
}

/** Returns the cells from which a torch lights `cell`, itself included. */
export function listLightSources(plan: FloorPlan, cell: number): number[] {
  return [cell, ...plan.visibleCells[cell]];
}
