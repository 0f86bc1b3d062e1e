import { EMPTY, type Placement } from '../../engine/model';
import { ABSENT, PRESENT } from '../../engine/techniques/presence';
import { getRoadCells } from './givens';
import { countRoads } from './roadCounts';

type RouteState = 'open' | 'closed' | 'atMostOne' | 'single' | 'exactlyOne' | 'double';

/** The values of a route's first and second cell. */
const ROUTE_VALUES: Record<RouteState, readonly [number, number]> = {
  open: [EMPTY, EMPTY],
  closed: [ABSENT, ABSENT],
  atMostOne: [EMPTY, ABSENT],
  single: [PRESENT, EMPTY],
  exactlyOne: [PRESENT, ABSENT],
  double: [PRESENT, PRESENT],
};

/** Roads cycle through one, two and none. The first road keeps a limit of one. */
const ROAD_TRANSITIONS: Record<RouteState, RouteState> = {
  open: 'single',
  closed: 'single',
  atMostOne: 'exactlyOne',
  single: 'double',
  exactlyOne: 'double',
  double: 'open',
};

/** Marks cycle through no road, at most one and none. On a road they rule out the second. */
const MARK_TRANSITIONS: Record<RouteState, RouteState> = {
  open: 'closed',
  closed: 'atMostOne',
  atMostOne: 'open',
  single: 'exactlyOne',
  exactlyOne: 'closed',
  double: 'closed',
};

export function getRouteState(values: readonly number[], link: number): RouteState {
  const [first, second] = getRoadCells(link).map((cell) => values[cell]);
  const roadCount = countRoads(values, link);
  if (roadCount === 2) return 'double';
  if (roadCount === 1) return second === ABSENT ? 'exactlyOne' : 'single';
  if (first === ABSENT) return 'closed';
  return second === ABSENT ? 'atMostOne' : 'open';
}

/** Returns the placements that one use of `tool` makes on `link`. */
export function listRoutePlacements(
  values: readonly number[],
  link: number,
  tool: number,
): Placement[] {
  const transitions = tool === PRESENT ? ROAD_TRANSITIONS : MARK_TRANSITIONS;
  const nextState = tool === EMPTY ? 'open' : transitions[getRouteState(values, link)];
  return getRoadCells(link).map((cell, index) => ({ cell, value: ROUTE_VALUES[nextState][index] }));
}
