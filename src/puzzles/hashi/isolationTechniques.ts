import { createRange, getSum } from '../../engine/arrays';
import { findComponents, findCutNodes } from '../../engine/graph';
import { findLink, getOtherNode, listLinkedNodes } from '../../engine/linkGraph';
import type { SolverState, Technique } from '../../engine/model';
import { memoizeByScope } from '../../engine/solverState';
import {
  getAvailableCells,
  getRuledOutCells,
  listPresenceEliminations,
} from '../../engine/techniques/presence';
import { getCityCapacity, getCityHighlights } from './countingTechniques';
import { getRoadCells, listRoadCells, type CityMap } from './givens';
import {
  countMissingRoads,
  countRoads,
  getRoadLimit,
  getSpareCapacity,
  listRoadPlacements,
} from './roadCounts';

/** Cities that roads already connect. */
interface CityGroup {
  readonly cities: readonly number[];
  readonly missingCount: number;
}

/** What the techniques that read the whole board share. */
interface Network {
  readonly map: CityMap;
  readonly scope: readonly number[];
  getGroupsByCity(state: SolverState): readonly CityGroup[];
}

function listGroupsByCity(map: CityMap, { values }: SolverState): CityGroup[] {
  const neighbors = listLinkedNodes(map, (link) => countRoads(values, link) > 0);
  const groupsByCity: CityGroup[] = [];
  for (const cities of findComponents(createRange(map.totals.length), (city) => neighbors[city])) {
    const missingCount = getSum(cities.map((city) => countMissingRoads(map, values, city)));
    const group = { cities, missingCount };
    for (const city of cities) groupsByCity[city] = group;
  }
  return groupsByCity;
}

/** Returns the cities that are complete and cut off once `roadCount` new roads join `endCities`. */
function findIsolatedCities(
  { map, getGroupsByCity }: Network,
  state: SolverState,
  endCities: readonly number[],
  roadCount: number,
): number[] | undefined {
  const groupsByCity = getGroupsByCity(state);
  const groups = [...new Set(endCities.map((city) => groupsByCity[city]))];
  if (getSum(groups.map(({ missingCount }) => missingCount)) !== 2 * roadCount) return undefined;
  const cities = groups.flatMap((group) => group.cities);
  return cities.length < map.totals.length ? cities : undefined;
}

/** Two 1s cannot be joined, and two 2s cannot be joined twice. */
function createIsolatedPair(map: CityMap, link: number): Technique[] {
  const [total, otherTotal] = map.links[link].map((city) => map.totals[city]);
  if (total !== otherTotal || total > 2 || map.totals.length === 2) return [];
  const cells = [getRoadCells(link)[total - 1]];
  const findDeduction: Technique['findDeduction'] = (state) =>
    getAvailableCells(state, cells).length === 0
      ? undefined
      : {
          eliminations: listPresenceEliminations(cells),
          regionCells: cells,
          evidenceClues: map.links[link],
          explanation: { key: 'hints.isolatedPair', params: { count: total } },
        };
  return [{ key: 'isolatedPair', difficulty: 2, scope: cells, findDeduction }];
}

/** Filling a route would complete a group that lacks some cities. */
function createIsolation(network: Network, link: number): Technique {
  const { map, scope } = network;
  return {
    key: 'isolation',
    difficulty: 3,
    scope,
    findDeduction(state) {
      const roadCount = getSpareCapacity(state, link);
      if (roadCount <= 0) return undefined;
      const cities = findIsolatedCities(network, state, map.links[link], roadCount);
      if (!cities) return undefined;
      const limit = getRoadLimit(state, link);
      const cells = [getRoadCells(link)[limit - 1]];
      return {
        eliminations: listPresenceEliminations(cells),
        regionCells: cells,
        evidenceClues: cities,
        explanation: { key: 'hints.isolation', params: { count: limit, cityCount: cities.length } },
      };
    },
  };
}

/** An empty route that is a bridge of the graph of possible roads must carry one. */
function createOnlyExit({ map, scope }: Network): Technique {
  const allCities = createRange(map.totals.length);
  return {
    key: 'onlyExit',
    difficulty: 3,
    scope,
    findDeduction(state) {
      const neighbors = listLinkedNodes(map, (link) => getRoadLimit(state, link) > 0);
      for (const { node, separatedNodes, isBridge } of findCutNodes(0, (city) => neighbors[city])) {
        const link = findLink(map, node, separatedNodes[0]);
        if (!isBridge || link === undefined || countRoads(state.values, link) > 0) continue;
        const cities =
          2 * separatedNodes.length <= allCities.length
            ? separatedNodes
            : allCities.filter((city) => !separatedNodes.includes(city));
        const exitLinks = cities.flatMap((city) =>
          map.linksByNode[city].filter((other) => !cities.includes(getOtherNode(map, other, city))),
        );
        return {
          placements: listRoadPlacements(state, link, 1),
          regionCells: [getRoadCells(link)[0]],
          evidenceClues: cities,
          candidateCells: getRuledOutCells(state, listRoadCells(exitLinks)),
          explanation: { key: 'hints.onlyExit', params: { cityCount: cities.length } },
        };
      }
      return undefined;
    },
  };
}

/** Without one route, a city would fill all its others, and that would isolate a group. */
function createEscapeRoute(network: Network, city: number): Technique {
  const { map, scope } = network;
  return {
    key: 'escapeRoute',
    difficulty: 4,
    scope,
    findDeduction(state) {
      const missingCount = countMissingRoads(map, state.values, city);
      if (missingCount <= 0) return undefined;
      const surplus = getCityCapacity(map, state, city) - missingCount;
      const openLinks = map.linksByNode[city].filter((link) => getSpareCapacity(state, link) > 0);
      for (const link of openLinks) {
        if (getSpareCapacity(state, link) !== surplus) continue;
        const endCities = openLinks.flatMap((other) => (other === link ? [] : map.links[other]));
        const cities = findIsolatedCities(network, state, endCities, missingCount);
        if (!cities) continue;
        return {
          ...getCityHighlights(map, state, city),
          placements: listRoadPlacements(state, link, countRoads(state.values, link) + 1),
          evidenceClues: cities,
          explanation: {
            key: 'hints.escapeRoute',
            params: {
              total: map.totals[city],
              cityCount: cities.length,
            },
          },
        };
      }
      return undefined;
    },
  };
}

export function createIsolationTechniques(map: CityMap): Technique[] {
  const scope = createRange(2 * map.links.length);
  const getGroupsByCity = memoizeByScope(scope, (state) => listGroupsByCity(map, state));
  const network = { map, scope, getGroupsByCity };
  return [
    ...map.links.flatMap((_, link) => createIsolatedPair(map, link)),
    ...map.links.map((_, link) => createIsolation(network, link)),
    createOnlyExit(network),
    ...map.totals.map((_, city) => createEscapeRoute(network, city)),
  ];
}
