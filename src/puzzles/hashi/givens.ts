import { z } from 'zod';

import { createRange } from '../../engine/arrays';
import { getGridSize, listGridLines, type GridSize } from '../../engine/grid';
import {
  createLinkGraph,
  isHorizontalLink,
  type Link,
  type LinkGraph,
} from '../../engine/linkGraph';
import { createGridSchema, createIntegerSchema } from '../givensSchemas';

const MAX_SIDE = 20;
const MAX_ROAD_COUNT = 8;

/** `grid` holds a city's road count, or 0 for forest. */
export const givensSchema = z.object({
  grid: createGridSchema(createIntegerSchema(0, MAX_ROAD_COUNT), MAX_SIDE).refine(
    (rows) => rows.flat().filter((roadCount) => roadCount > 0).length >= 2,
    'expected at least 2 cities',
  ),
});

export type HashiGivens = z.infer<typeof givensSchema>;

/** Nodes are cities in reading order, and also the clues. Links are the routes between them. */
export interface CityGraph extends LinkGraph {
  /** The links that cross each link. */
  readonly crossingLinks: readonly (readonly number[])[];
}

export interface CityMap extends CityGraph {
  /** The numeral of each city. */
  readonly totals: readonly number[];
}

/** A link has two entry cells, for its first and its second road. */
export function getRoadCells(link: number): [first: number, second: number] {
  return [2 * link, 2 * link + 1];
}

export function listRoadCells(links: readonly number[]): number[] {
  const cells: number[] = [];
  for (const link of links) cells.push(...getRoadCells(link));
  return cells;
}

export function getCellLink(cell: number): number {
  return Math.floor(cell / 2);
}

function listCrossingLinks(graph: LinkGraph): number[][] {
  const { links, positions } = graph;
  const crossingLinks = links.map((): number[] => []);
  const allLinks = createRange(links.length);
  const verticalLinks = allLinks.filter((link) => !isHorizontalLink(graph, link));
  for (const horizontal of allLinks.filter((link) => isHorizontalLink(graph, link))) {
    const [left, right] = links[horizontal].map((city) => positions[city]);
    for (const vertical of verticalLinks) {
      const top = positions[links[vertical][0]];
      const bottom = positions[links[vertical][1]];
      const spansRow = top.row < left.row && left.row < bottom.row;
      const spansColumn = left.column < top.column && top.column < right.column;
      if (!spansRow || !spansColumn) continue;
      crossingLinks[horizontal].push(vertical);
      crossingLinks[vertical].push(horizontal);
    }
  }
  return crossingLinks;
}

/** `cityCells` are grid cells in ascending order. */
export function createCityGraph(size: GridSize, cityCells: readonly number[]): CityGraph {
  const links = listGridLines(size).flatMap(({ cells }) => {
    const cities = cells.map((cell) => cityCells.indexOf(cell)).filter((city) => city >= 0);
    return cities.slice(1).map((city, index): Link => [cities[index], city]);
  });
  const graph = createLinkGraph(size, cityCells, links);
  return { ...graph, crossingLinks: listCrossingLinks(graph) };
}

export function createCityMap({ grid }: HashiGivens): CityMap {
  const numerals = grid.flat();
  const cityCells = createRange(numerals.length).filter((cell) => numerals[cell] > 0);
  return {
    ...createCityGraph(getGridSize(grid), cityCells),
    totals: cityCells.map((cell) => numerals[cell]),
  };
}
