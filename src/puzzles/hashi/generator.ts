import { createFilledArray, createRange, getSortedUnique, getSum } from '../../engine/arrays';
import {
  createNeighborTable,
  getOffsetCell,
  ORTHOGONAL_OFFSETS,
  type GridSize,
} from '../../engine/grid';
import { findLink } from '../../engine/linkGraph';
import type { Random } from '../../engine/random';
import { evaluateBottlenecks } from '../generation/boardEvaluation';
import { findZeroCostState } from '../generation/localSearch';
import type { PuzzleGenerator } from '../puzzleGenerator';
import type { Tier } from '../puzzleType';
import { createCityGraph, type CityGraph, type HashiGivens } from './givens';
import { areCitiesConnected, createMapModel } from './logic';

const TIER_DEFINITIONS: PuzzleGenerator['tiers'] = {
  1: { size: [5, 6], difficulty: [1, 2] },
  2: { size: [7, 7], difficulty: [2, 2] },
  3: { size: [8, 9], difficulty: [3, 3] },
  4: { size: [10, 10], difficulty: [3, 4] },
};

const BOTTLENECK_COUNTS: Record<Tier, number> = { 1: 1, 2: 1, 3: 2, 4: 3 };
const CITY_DENSITY = 0.27;
const GROWTH_ATTEMPT_LIMIT = 600;
const MAX_ROAD_LENGTH = 4;
const ITERATION_LIMIT = 300;
/** Single roads leave cities below capacity, which makes a board need more than counting. */
const ROAD_COUNT_SAMPLES = [0, 1, 1, 1, 2, 2];

/** Returns the two end cells of each road of a random tree whose cities are never adjacent. */
function growRoadTree(random: Random, size: GridSize, cityCount: number): [number, number][] {
  const neighbors = createNeighborTable(size);
  const cityCells = [random.getInteger(0, neighbors.length - 1)];
  const usedCells = new Set(cityCells);
  const roads: [number, number][] = [];
  for (let attempt = 0; attempt < GROWTH_ATTEMPT_LIMIT && cityCells.length < cityCount; attempt++) {
    const start = random.pickItem(cityCells);
    const [rowStep, columnStep] = random.pickItem(ORTHOGONAL_OFFSETS);
    const length = random.getInteger(2, MAX_ROAD_LENGTH);
    const cells = createRange(length, 1).flatMap(
      (distance) => getOffsetCell(size, start, distance * rowStep, distance * columnStep) ?? [],
    );
    if (cells.length < length || cells.some((cell) => usedCells.has(cell))) continue;
    const end = cells[length - 1];
    if (neighbors[end].some((cell) => cityCells.includes(cell))) continue;
    for (const cell of cells) usedCells.add(cell);
    cityCells.push(end);
    roads.push([start, end]);
  }
  return roads;
}

function touchesEverySide({ size, positions }: CityGraph): boolean {
  const spansAxis = (indexes: readonly number[], length: number): boolean =>
    indexes.includes(0) && indexes.includes(length - 1);
  const rows = positions.map(({ row }) => row);
  const columns = positions.map(({ column }) => column);
  return spansAxis(rows, size.rowCount) && spansAxis(columns, size.columnCount);
}

/**
 * Changes the roads of one link and removes any that cross it. Returns undefined if nothing changes
 * or a city is cut off.
 */
function mutateRoadCounts(
  random: Random,
  graph: CityGraph,
  roadCounts: readonly number[],
): number[] | undefined {
  const link = random.getInteger(0, roadCounts.length - 1);
  const nextCounts = [...roadCounts];
  nextCounts[link] = random.pickItem(ROAD_COUNT_SAMPLES);
  if (nextCounts[link] === roadCounts[link]) return undefined;
  for (const other of graph.crossingLinks[link]) if (nextCounts[link] > 0) nextCounts[other] = 0;
  return areCitiesConnected(graph, (other) => nextCounts[other] > 0) ? nextCounts : undefined;
}

function getTotals(graph: CityGraph, roadCounts: readonly number[]): number[] {
  return graph.linksByNode.map((links) => getSum(links.map((link) => roadCounts[link])));
}

function createGivens(random: Random, tier: Tier): HashiGivens | undefined {
  const side = random.getInteger(...TIER_DEFINITIONS[tier].size);
  const size = { rowCount: side, columnCount: side };
  const cityCount = Math.round(CITY_DENSITY * side * side);
  const roads = growRoadTree(random, size, cityCount);
  const cityCells = getSortedUnique(roads.flat());
  const graph = createCityGraph(size, cityCells);
  if (cityCells.length < cityCount || !touchesEverySide(graph)) return undefined;

  const treeLinks = roads.map(([start, end]) =>
    findLink(graph, cityCells.indexOf(start), cityCells.indexOf(end)),
  );
  let initialState = graph.links.map((_, link): number => (treeLinks.includes(link) ? 1 : 0));
  for (let index = 0; index < 2 * graph.links.length; index++) {
    initialState = mutateRoadCounts(random, graph, initialState) ?? initialState;
  }
  const roadCounts = findZeroCostState({
    initialState,
    iterationLimit: ITERATION_LIMIT,
    mutateState: (counts) => mutateRoadCounts(random, graph, counts),
    evaluateState(counts) {
      const model = createMapModel({ ...graph, totals: getTotals(graph, counts) });
      return evaluateBottlenecks(model, TIER_DEFINITIONS[tier].difficulty, BOTTLENECK_COUNTS[tier]);
    },
  });
  if (!roadCounts) return undefined;

  const grid = createRange(side).map(() => createFilledArray(side, 0));
  getTotals(graph, roadCounts).forEach((total, city) => {
    grid[graph.positions[city].row][graph.positions[city].column] = total;
  });
  return { grid };
}

export const generator: PuzzleGenerator<HashiGivens> = {
  tiers: TIER_DEFINITIONS,
  getSize: (givens) => givens.grid.length,
  createGivens,
};
