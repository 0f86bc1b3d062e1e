import { getSum } from '../../engine/arrays';
import type { Placement, SolverState } from '../../engine/model';
import { listPlacements } from '../../engine/solverState';
import { canBePresent, PRESENT } from '../../engine/techniques/presence';
import { getRoadCells, type CityMap } from './givens';

/** Counts the roads on `link`. A second road implies the first. */
export function countRoads(values: readonly number[], link: number): number {
  const [first, second] = getRoadCells(link);
  if (values[second] === PRESENT) return 2;
  return values[first] === PRESENT ? 1 : 0;
}

/** Whether a built road crosses `link`. */
export function isRouteCrossed(map: CityMap, values: readonly number[], link: number): boolean {
  return map.crossingLinks[link].some((other) => countRoads(values, other) > 0);
}

/** Returns the most roads that `link` can have. */
export function getRoadLimit({ candidates }: SolverState, link: number): number {
  const [first, second] = getRoadCells(link);
  if (!canBePresent(candidates, first)) return 0;
  return canBePresent(candidates, second) ? 2 : 1;
}

/** Returns how many more roads `link` can take. */
export function getSpareCapacity(state: SolverState, link: number): number {
  return getRoadLimit(state, link) - countRoads(state.values, link);
}

export function countMissingRoads(map: CityMap, values: readonly number[], city: number): number {
  return map.totals[city] - getSum(map.linksByNode[city].map((link) => countRoads(values, link)));
}

/** Returns the placements that bring `link` up to `roadCount` roads. */
export function listRoadPlacements(
  state: SolverState,
  link: number,
  roadCount: number,
): Placement[] {
  return listPlacements(state, getRoadCells(link).slice(0, roadCount), PRESENT);
}
