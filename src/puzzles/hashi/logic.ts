import { createFilledArray, createRange } from '../../engine/arrays';
import { findReachableNodes } from '../../engine/graph';
import { getLinkShape, listLinkedNodes } from '../../engine/linkGraph';
import { EMPTY, type ImplicitTechnique, type PuzzleModel, type Rule } from '../../engine/model';
import { listPlacements } from '../../engine/solverState';
import { createCountRule } from '../../engine/techniques/cellCounts';
import {
  ABSENT,
  canBePresent,
  createAtMostOneRule,
  mustBePresent,
  PRESENCE_DOMAIN,
  PRESENT,
} from '../../engine/techniques/presence';
import type { PuzzleLogic } from '../puzzleType';
import { createCountingTechniques } from './countingTechniques';
import {
  createCityMap,
  getRoadCells,
  givensSchema,
  listRoadCells,
  type CityGraph,
  type CityMap,
  type HashiGivens,
} from './givens';
import { createIsolationTechniques } from './isolationTechniques';
import { countMissingRoads, countRoads } from './roadCounts';

export function areCitiesConnected(graph: CityGraph, hasRoad: (link: number) => boolean): boolean {
  const neighbors = listLinkedNodes(graph, hasRoad);
  return findReachableNodes([0], (city) => neighbors[city]).length === graph.positions.length;
}

function createLinkRules(map: CityMap, link: number): Rule[] {
  const [first, second] = getRoadCells(link);
  const roadOrderRule: Rule = {
    key: 'roadCount',
    cells: [first, second],
    isSatisfiable: (candidates) =>
      canBePresent(candidates, first) || !mustBePresent(candidates, second),
  };
  const crossingRules = map.crossingLinks[link]
    .filter((other) => other > link)
    .map((other) => createAtMostOneRule('crossing', [first, getRoadCells(other)[0]]));
  return [roadOrderRule, ...crossingRules];
}

function createRules(map: CityMap): Rule[] {
  const links = createRange(map.links.length);
  const countRules = map.totals.map((total, city) => {
    const cells = listRoadCells(map.linksByNode[city]);
    return createCountRule('roadCount', { cells, value: PRESENT, total, clue: city });
  });
  const connectionRule: Rule = {
    key: 'disconnected',
    cells: listRoadCells(links),
    isGlobal: true,
    isSatisfiable: (candidates) =>
      areCitiesConnected(map, (link) => canBePresent(candidates, getRoadCells(link)[0])),
  };
  return [...countRules, ...links.flatMap((link) => createLinkRules(map, link)), connectionRule];
}

/** No route takes more roads than its city lacks, or a second road without a first. */
function createRouteLimits(map: CityMap, city: number): ImplicitTechnique {
  const links = map.linksByNode[city];
  return {
    scope: listRoadCells(links),
    findChanges(state) {
      const missingCount = Math.max(0, countMissingRoads(map, state.values, city));
      const excessCells = links.flatMap((link) => {
        const cells = getRoadCells(link);
        if (state.values[cells[0]] === ABSENT) return cells;
        return cells.slice(countRoads(state.values, link) + missingCount);
      });
      return { placements: listPlacements(state, excessCells, ABSENT) };
    },
  };
}

export function createMapModel(map: CityMap): PuzzleModel {
  const cellCount = 2 * map.links.length;
  return {
    domains: createFilledArray(cellCount, PRESENCE_DOMAIN),
    givenValues: createFilledArray(cellCount, EMPTY),
    defaultValue: ABSENT,
    rules: createRules(map),
    createImplicitTechniques: () => map.totals.map((_, city) => createRouteLimits(map, city)),
    createTechniques: () => [...createCountingTechniques(map), ...createIsolationTechniques(map)],
  };
}

export const logic: PuzzleLogic<HashiGivens> = {
  givensSchema,
  techniqueKeys: [
    'onlyNeighbor',
    'fullCapacity',
    'crossing',
    'atLeastOne',
    'isolatedPair',
    'isolation',
    'onlyExit',
    'escapeRoute',
  ],
  createModel: (givens) => createMapModel(createCityMap(givens)),
  getSolutionShape(givens, solution) {
    const map = createCityMap(givens);
    return getLinkShape(
      map,
      map.links.map((_, link) => countRoads(solution, link)),
    );
  },
  getLessonAction: (_, { length }) => ({ key: 'lesson.action', params: { count: length } }),
};
