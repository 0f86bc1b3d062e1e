import { createFilledArray } from '../arrays';

// Tools for boards on which a connected region must grow to a given size.

export type NeighborTable = readonly (readonly number[])[];
type CellPredicate = (cell: number) => boolean;

/**
 * Returns `startCells` and the cells reached from them through `canEnter`, breadth-first. It stops
 * once it has `limit` cells. `canEnter` must not call the same flood fill.
 */
export type FloodFill = (
  startCells: readonly number[],
  canEnter: CellPredicate,
  limit?: number,
) => number[];

/** Reuses one visit table between calls, because rules flood the board for every candidate. */
export function createFloodFill(neighborTable: NeighborTable): FloodFill {
  const visitStamps = createFilledArray(neighborTable.length, 0);
  let stamp = 0;
  return (startCells, canEnter, limit = neighborTable.length) => {
    stamp++;
    const cells = startCells.slice();
    for (let index = 0; index < cells.length; index++) visitStamps[cells[index]] = stamp;
    for (let index = 0; index < cells.length && cells.length < limit; index++) {
      const neighbors = neighborTable[cells[index]];
      for (let offset = 0; offset < neighbors.length && cells.length < limit; offset++) {
        const neighbor = neighbors[offset];
        if (visitStamps[neighbor] === stamp) continue;
        visitStamps[neighbor] = stamp;
        if (canEnter(neighbor)) cells.push(neighbor);
      }
    }
    return cells;
  };
}

/** Returns the cells beside `cells` that are not among them and pass `isIncluded`. */
export function listBorderCells(
  neighborTable: NeighborTable,
  cells: readonly number[],
  isIncluded: CellPredicate,
): number[] {
  const borderCells: number[] = [];
  for (const cell of cells) {
    for (const neighbor of neighborTable[cell]) {
      if (isIncluded(neighbor) && !cells.includes(neighbor) && !borderCells.includes(neighbor)) {
        borderCells.push(neighbor);
      }
    }
  }
  return borderCells;
}

/** An unfinished region and the cells that it may take. */
export interface GrowingRegion {
  readonly cells: readonly number[];
  readonly targetSize: number;
  readonly canEnter: CellPredicate;
  /** Whether a cell that the region may enter is already filled, and so joins it on contact. */
  readonly isFilled: CellPredicate;
}

/** Returns an unfilled cell without which the region has only `room`, fewer cells than it needs. */
export function findBottleneck(
  floodFill: FloodFill,
  { cells, targetSize, canEnter, isFilled }: GrowingRegion,
): { cell: number; room: number[] } | undefined {
  for (const cell of floodFill(cells, canEnter, targetSize)) {
    if (isFilled(cell)) continue;
    const room = floodFill(cells, (other) => other !== cell && canEnter(other), targetSize);
    if (room.length < targetSize) return { cell, room };
  }
  return undefined;
}

/**
 * Returns every way to finish `region`, each with the region's own cells first, by Redelmeier's
 * algorithm. Undefined if there are more than `limit`.
 */
export function listCompletions(
  neighborTable: NeighborTable,
  { cells, targetSize, canEnter, isFilled }: GrowingRegion,
  limit: number,
): number[][] | undefined {
  const completions: number[][] = [];

  function extendShape(shape: number[], untriedCells: number[], seenCells: number[]): void {
    if (shape.length === targetSize) {
      if (!untriedCells.some(isFilled)) completions.push(shape);
      return;
    }
    for (let index = 0; index < untriedCells.length && completions.length <= limit; index++) {
      const cell = untriedCells[index];
      const newCells = neighborTable[cell].filter(
        (neighbor) => !seenCells.includes(neighbor) && canEnter(neighbor),
      );
      extendShape(
        shape.concat(cell),
        untriedCells.slice(index + 1).concat(newCells),
        seenCells.concat(newCells),
      );
      // Later branches leave `cell` out, which is impossible for a filled cell beside the shape.
      if (isFilled(cell)) return;
    }
  }

  const borderCells = listBorderCells(neighborTable, cells, canEnter);
  extendShape([...cells], borderCells, [...cells, ...borderCells]);
  return completions.length > limit ? undefined : completions;
}

/** Returns the cells that occur in each of `cellLists`. */
export function listCommonCells(cellLists: readonly (readonly number[])[]): number[] {
  const [firstList = []] = cellLists;
  return firstList.filter((cell) => cellLists.every((cells) => cells.includes(cell)));
}
