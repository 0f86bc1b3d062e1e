import { z } from 'zod';

import { createRange } from '../../engine/arrays';
import { getOffsetCell, getRowIndex, type GridSize } from '../../engine/grid';
import { createGridGraph, listPathLinks, type LinkGraph } from '../../engine/linkGraph';
import { createTextGridSchema, getTextGridSize } from '../textGrid';

const MAX_SIDE = 15;

export const NO_NUMERAL = '.';

/** One string per row: NO_NUMERAL, or a square's wall count from 0 to 3. */
export const givensSchema = z.object({ rows: createTextGridSchema('.0123', MAX_SIDE) });

export type SlitherlinkGivens = z.infer<typeof givensSchema>;

/** Row and column offsets of a square's corners, clockwise from the top left. */
const CORNER_OFFSETS = [
  [-1, -1],
  [-1, 1],
  [1, 1],
  [1, -1],
];

export interface Corner {
  readonly post: number;
  /** The two sides of the square that meet at the post. */
  readonly sides: readonly number[];
  /** The post's other edges. */
  readonly outerEdges: readonly number[];
  /** The square that touches this one only at the post. */
  readonly diagonalSquare: number | undefined;
}

export interface Square {
  /** The index in reading order, which is also the clue number. */
  readonly clue: number;
  readonly total: number | undefined;
  /** Top, right, bottom and left. */
  readonly sides: readonly number[];
  readonly corners: readonly Corner[];
}

export interface NumberedSquare extends Square {
  readonly total: number;
}

/** Nodes are posts, and each link between two of them is an edge: an entry cell. */
export interface WallGrid extends LinkGraph {
  readonly squareSize: GridSize;
  readonly squares: readonly Square[];
}

export function isNumbered(square: Square | undefined): square is NumberedSquare {
  return square?.total !== undefined;
}

export function getOppositeIndex(index: number): number {
  return (index + 2) % 4;
}

/** Posts follow the squares as clues, so that a hint can outline one. */
export function getPostClue(grid: WallGrid, post: number): number {
  return grid.squares.length + post;
}

/** Returns the grid of a board without numerals. */
export function createBlankGrid(squareSize: GridSize): WallGrid {
  const { rowCount, columnCount } = squareSize;
  const graph = createGridGraph({ rowCount: rowCount + 1, columnCount: columnCount + 1 });
  const squares = createRange(rowCount * columnCount).map((clue): Square => {
    const topLeft = clue + getRowIndex(squareSize, clue);
    const posts = [topLeft, topLeft + 1, topLeft + columnCount + 2, topLeft + columnCount + 1];
    const sides = listPathLinks(graph, [...posts, topLeft]);
    const corners = posts.map((post, index) => ({
      post,
      sides: graph.linksByNode[post].filter((edge) => sides.includes(edge)),
      outerEdges: graph.linksByNode[post].filter((edge) => !sides.includes(edge)),
      diagonalSquare: getOffsetCell(
        squareSize,
        clue,
        CORNER_OFFSETS[index][0],
        CORNER_OFFSETS[index][1],
      ),
    }));
    return { clue, total: undefined, sides, corners };
  });
  return { ...graph, squareSize, squares };
}

export function setTotals(grid: WallGrid, totals: readonly (number | undefined)[]): WallGrid {
  return {
    ...grid,
    squares: grid.squares.map((square) => ({ ...square, total: totals[square.clue] })),
  };
}

export function createWallGrid({ rows }: SlitherlinkGivens): WallGrid {
  const totals = [...rows.join('')].map((symbol) =>
    symbol === NO_NUMERAL ? undefined : Number(symbol),
  );
  return setTotals(createBlankGrid(getTextGridSize(rows)), totals);
}
