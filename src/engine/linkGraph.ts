import { createFilledArray, createRange } from './arrays';
import type { SolutionShape } from './canonicalHash';
import { getColumnIndex, getRowIndex, listNeighborPairs, type GridSize } from './grid';

interface GridPosition {
  readonly row: number;
  readonly column: number;
}

/** Two nodes in one row or column, the upper or left one first. */
export type Link = readonly [from: number, to: number];

/** The nodes of a board of edges, and the links that the player can draw between them. */
export interface LinkGraph {
  readonly size: GridSize;
  readonly positions: readonly GridPosition[];
  readonly links: readonly Link[];
  /** The indexes of each node's links. */
  readonly linksByNode: readonly (readonly number[])[];
}

/** `nodeCells` holds the grid cell of each node. */
export function createLinkGraph(
  size: GridSize,
  nodeCells: readonly number[],
  links: readonly Link[],
): LinkGraph {
  const linksByNode = nodeCells.map((): number[] => []);
  links.forEach((nodes, link) => nodes.forEach((node) => linksByNode[node].push(link)));
  const positions = nodeCells.map((cell) => ({
    row: getRowIndex(size, cell),
    column: getColumnIndex(size, cell),
  }));
  return { size, positions, links, linksByNode };
}

/** Returns the graph with a node in every cell, linked to its orthogonal neighbours. */
export function createGridGraph(size: GridSize): LinkGraph {
  const cells = createRange(size.rowCount * size.columnCount);
  return createLinkGraph(size, cells, listNeighborPairs(size));
}

export function getOtherNode(graph: LinkGraph, link: number, node: number): number {
  const [from, to] = graph.links[link];
  return from === node ? to : from;
}

export function findLink(graph: LinkGraph, from: number, to: number): number | undefined {
  return graph.linksByNode[from].find((link) => getOtherNode(graph, link, from) === to);
}

/** Returns the links between consecutive nodes of `nodePath`. */
export function listPathLinks(graph: LinkGraph, nodePath: readonly number[]): number[] {
  return nodePath.slice(1).flatMap((node, index) => findLink(graph, nodePath[index], node) ?? []);
}

/** Returns the neighbours of each node along the links for which `isIncluded` holds. */
export function listLinkedNodes(
  graph: LinkGraph,
  isIncluded: (link: number) => boolean,
): number[][] {
  const neighbors = graph.positions.map((): number[] => []);
  graph.links.forEach(([from, to], link) => {
    if (!isIncluded(link)) return;
    neighbors[from].push(to);
    neighbors[to].push(from);
  });
  return neighbors;
}

export function isHorizontalLink(graph: LinkGraph, link: number): boolean {
  const [from, to] = graph.links[link];
  return graph.positions[from].row === graph.positions[to].row;
}

/** Writes each link's value at its midpoint on a grid of double resolution. */
export function getLinkShape(graph: LinkGraph, linkValues: readonly number[]): SolutionShape {
  const { size, positions, links } = graph;
  const rows = createRange(2 * size.rowCount - 1).map(() =>
    createFilledArray(2 * size.columnCount - 1, 0),
  );
  links.forEach(([from, to], link) => {
    const row = positions[from].row + positions[to].row;
    rows[row][positions[from].column + positions[to].column] += linkValues[link];
  });
  return { kind: 'grid', rows };
}
