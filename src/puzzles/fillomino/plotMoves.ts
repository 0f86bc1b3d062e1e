import { getConnectedPath } from '../../boards/input/dragPaths';
import { EMPTY, type Placement } from '../../engine/model';
import type { NeighborTable } from '../../engine/techniques/regionGrowth';

/**
 * Returns the placements that copy the numeral at the start of `path` into the empty cells along
 * it. The path passes through equal numerals and stops at any other.
 */
export function listDragPlacements(
  neighborTable: NeighborTable,
  values: readonly number[],
  path: readonly number[],
): Placement[] {
  const value = values[path[0]];
  if (value === EMPTY) return [];
  const canExtend = (from: number, to: number): boolean =>
    neighborTable[from].includes(to) && (values[to] === EMPTY || values[to] === value);
  return [...new Set(getConnectedPath(path, canExtend))]
    .filter((cell) => values[cell] === EMPTY)
    .map((cell) => ({ cell, value }));
}
