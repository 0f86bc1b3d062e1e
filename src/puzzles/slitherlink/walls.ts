import { findReachableNodes } from '../../engine/graph';
import { listLinkedNodes } from '../../engine/linkGraph';
import { PRESENT } from '../../engine/techniques/presence';
import type { WallGrid } from './givens';

export function countWalls(values: readonly number[], edges: readonly number[]): number {
  let wallCount = 0;
  for (const edge of edges) if (values[edge] === PRESENT) wallCount++;
  return wallCount;
}

/** Whether the edges for which `isWall` holds form exactly one closed loop. */
export function isSingleLoop(grid: WallGrid, isWall: (edge: number) => boolean): boolean {
  const neighbors = listLinkedNodes(grid, isWall);
  const posts = neighbors.flatMap(({ length }, post) => (length > 0 ? post : []));
  if (posts.length === 0 || posts.some((post) => neighbors[post].length !== 2)) return false;
  return findReachableNodes([posts[0]], (post) => neighbors[post]).length === posts.length;
}

/** Returns the squares inside a closed loop: those behind an odd number of walls in their row. */
export function listEnclosedSquares(grid: WallGrid, values: readonly number[]): number[] {
  const { columnCount } = grid.squareSize;
  const leftSides = grid.squares.map(({ sides }) => sides[3]);
  return grid.squares
    .map(({ clue }) => clue)
    .filter(
      (clue) =>
        countWalls(values, leftSides.slice(clue - (clue % columnCount), clue + 1)) % 2 === 1,
    );
}
