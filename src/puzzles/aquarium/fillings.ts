import { getSum } from '../../engine/arrays';
import type { SolverState } from '../../engine/model';
import { listAssignments } from '../../engine/techniques/assignments';
import { DRY, isFloodedBy, WATER, type BasinMap } from './givens';

/** One way to fill a set of open cells with level water. */
export interface Filling {
  readonly wetCells: readonly number[];
  readonly dryCells: readonly number[];
}

interface FillingOptions {
  /** The exact number of water cells. Default: any. */
  readonly waterCount?: number;
  /** The most fillings to return. */
  readonly limit?: number;
}

export function listFillings(
  state: SolverState,
  map: BasinMap,
  openCells: readonly number[],
  { waterCount, limit }: FillingOptions = {},
): Filling[] {
  function canReachCount(values: readonly number[]): boolean {
    if (waterCount === undefined) return true;
    const missingCount = waterCount - getSum(values);
    return missingCount >= 0 && missingCount <= openCells.length - values.length;
  }
  function isLastValueLevel(values: readonly number[]): boolean {
    const last = values.length - 1;
    return values.every((value, index) => {
      if (value === values[last]) return true;
      return value === WATER
        ? !isFloodedBy(map, openCells[last], openCells[index])
        : !isFloodedBy(map, openCells[index], openCells[last]);
    });
  }

  const isValidPrefix = (values: readonly number[]): boolean =>
    canReachCount(values) && isLastValueLevel(values);
  return listAssignments(state.candidates, openCells, isValidPrefix, limit).map((values) => ({
    wetCells: openCells.filter((_, index) => values[index] === WATER),
    dryCells: openCells.filter((_, index) => values[index] === DRY),
  }));
}

/** Returns the cells of `targets` that hold water if all of `sources` do. */
export function listFloodedCells(
  map: BasinMap,
  targets: readonly number[],
  sources: readonly number[],
): number[] {
  return targets.filter((target) => sources.some((source) => isFloodedBy(map, target, source)));
}
