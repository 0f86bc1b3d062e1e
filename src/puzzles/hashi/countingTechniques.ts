import { getSum } from '../../engine/arrays';
import type { Deduction, SolverState, Technique } from '../../engine/model';
import {
  getAvailableCells,
  getRuledOutCells,
  listPresenceEliminations,
} from '../../engine/techniques/presence';
import { getCellLink, getRoadCells, listRoadCells, type CityMap } from './givens';
import {
  countMissingRoads,
  countRoads,
  getRoadLimit,
  getSpareCapacity,
  listRoadPlacements,
} from './roadCounts';

/** Highlights a city with its open routes, and shows the limits of all its routes. */
export function getCityHighlights(
  map: CityMap,
  state: SolverState,
  city: number,
): Pick<Deduction, 'regionCells' | 'evidenceClues' | 'candidateCells'> {
  const cells = listRoadCells(map.linksByNode[city]);
  return {
    regionCells: getAvailableCells(state, cells),
    evidenceClues: [city],
    candidateCells: getRuledOutCells(state, cells),
  };
}

export function getCityCapacity(map: CityMap, state: SolverState, city: number): number {
  return getSum(map.linksByNode[city].map((link) => getSpareCapacity(state, link)));
}

/** The city needs every road that its routes can take. With one open route it is `onlyNeighbor`. */
function createCapacityTechnique(
  key: 'onlyNeighbor' | 'fullCapacity',
  map: CityMap,
  city: number,
): Technique {
  const links = map.linksByNode[city];
  const scope = listRoadCells(links);
  return {
    key,
    difficulty: 1,
    scope,
    findDeduction(state) {
      if (getAvailableCells(state, scope).length === 0) return undefined;
      if (countMissingRoads(map, state.values, city) !== getCityCapacity(map, state, city)) {
        return undefined;
      }
      const placements = links.flatMap((link) =>
        listRoadPlacements(state, link, getRoadLimit(state, link)),
      );
      const routeCount = new Set(placements.map(({ cell }) => getCellLink(cell))).size;
      if (key === 'onlyNeighbor' ? routeCount !== 1 : routeCount < 2) return undefined;
      return {
        ...getCityHighlights(map, state, city),
        placements,
        explanation: {
          key: `hints.${key}`,
          params: { total: map.totals[city], count: placements.length, routeCount },
        },
      };
    },
  };
}

/** With capacity for just one road too many, a route that can take two cannot stay empty. */
function createAtLeastOne(map: CityMap, city: number): Technique {
  const links = map.linksByNode[city];
  return {
    key: 'atLeastOne',
    difficulty: 2,
    scope: listRoadCells(links),
    findDeduction(state) {
      const missingCount = countMissingRoads(map, state.values, city);
      const capacity = getCityCapacity(map, state, city);
      if (capacity !== missingCount + 1) return undefined;
      const forcedLinks = links.filter((link) => getSpareCapacity(state, link) === 2);
      if (forcedLinks.length === 0) return undefined;
      return {
        ...getCityHighlights(map, state, city),
        placements: forcedLinks.flatMap((link) => listRoadPlacements(state, link, 1)),
        explanation: {
          key: 'hints.atLeastOne',
          params: {
            total: map.totals[city],
            missingCount,
            capacity,
            otherCapacity: capacity - 2,
            count: forcedLinks.length,
          },
        },
      };
    },
  };
}

function createCrossing(map: CityMap, link: number): Technique {
  const cells = getRoadCells(link);
  const [firstTotal, secondTotal] = map.links[link].map((city) => map.totals[city]);
  return {
    key: 'crossing',
    difficulty: 1,
    scope: listRoadCells([link, ...map.crossingLinks[link]]),
    findDeduction(state) {
      const roadLink = map.crossingLinks[link].find((other) => countRoads(state.values, other) > 0);
      const availableCells = getAvailableCells(state, cells);
      if (roadLink === undefined || availableCells.length === 0) return undefined;
      return {
        eliminations: listPresenceEliminations(availableCells),
        regionCells: availableCells,
        evidenceCells: [getRoadCells(roadLink)[0]],
        explanation: { key: 'hints.crossing', params: { firstTotal, secondTotal } },
      };
    },
  };
}

export function createCountingTechniques(map: CityMap): Technique[] {
  return [
    ...map.totals.flatMap((_, city) => [
      createCapacityTechnique('onlyNeighbor', map, city),
      createCapacityTechnique('fullCapacity', map, city),
      createAtLeastOne(map, city),
    ]),
    ...map.crossingLinks.flatMap((others, link) =>
      others.length > 0 ? createCrossing(map, link) : [],
    ),
  ];
}
