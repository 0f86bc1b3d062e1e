import { getColumnIndex, getOffsetCell, getRowIndex, type GridSize } from '../../engine/grid';
import { BOARD_WIDTH, type Frame, type Point } from '../geometry';

/** A grid of square cells without gaps. `origin` is its top-left corner. */
export interface GridGeometry {
  readonly size: GridSize;
  readonly origin: Point;
  readonly pitch: number;
}

/** The directions of a clockwise walk along the top, right, bottom and left side of a cell. */
const SIDE_DIRECTIONS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];
const SIDE_COUNT = SIDE_DIRECTIONS.length;

/** Returns a grid that starts at `top` and fills the board's width between the side margins. */
export function createFullWidthGrid(size: GridSize, sideMargin: number, top: number): GridGeometry {
  const pitch = (BOARD_WIDTH - 2 * sideMargin) / size.columnCount;
  return { size, origin: { x: sideMargin, y: top }, pitch };
}

export function getGridBottom({ size, origin, pitch }: GridGeometry): number {
  return origin.y + size.rowCount * pitch;
}

export function getGridFrame({ size, origin, pitch }: GridGeometry): Frame {
  return { ...origin, width: size.columnCount * pitch, height: size.rowCount * pitch };
}

/** Returns path data to stroke: the lines between the cells. */
export function getInnerLinesPath(grid: GridGeometry): string {
  const { x, y, width, height } = getGridFrame(grid);
  let path = '';
  for (let row = 1; row < grid.size.rowCount; row++)
    path += `M${x} ${y + row * grid.pitch}h${width}`;
  for (let column = 1; column < grid.size.columnCount; column++) {
    path += `M${x + column * grid.pitch} ${y}v${height}`;
  }
  return path;
}

/**
 * Returns path data for the merged shape of `cells`, holes included, shrunk by `inset` and with
 * corners of `radius`. Cells that meet only at a corner stay apart.
 */
export function getCellGroupPath(
  { size, origin, pitch }: GridGeometry,
  cells: readonly number[],
  inset: number,
  radius: number,
): string {
  const members = new Set(cells);
  const visitedSides = new Set<number>();

  function findMember(cell: number, side: number): number | undefined {
    const { x, y } = SIDE_DIRECTIONS[side];
    const neighbor = getOffsetCell(size, cell, y, x);
    return neighbor !== undefined && members.has(neighbor) ? neighbor : undefined;
  }

  /** Returns the curve at the end of `side`, where the walk turns to `nextSide`. */
  function getCornerPath(cell: number, side: number, nextSide: number): string {
    const from = SIDE_DIRECTIONS[side];
    const to = SIDE_DIRECTIONS[nextSide];
    const centerX = origin.x + (getColumnIndex(size, cell) + 0.5) * pitch;
    const centerY = origin.y + (getRowIndex(size, cell) + 0.5) * pitch;
    const x = centerX + ((from.x + from.y) * pitch) / 2 - (from.y + to.y) * inset;
    const y = centerY + ((from.y - from.x) * pitch) / 2 + (from.x + to.x) * inset;
    const start = `${x - from.x * radius} ${y - from.y * radius}`;
    return `${start}Q${x} ${y} ${x + to.x * radius} ${y + to.y * radius}`;
  }

  function traceContour(startCell: number, startSide: number): string {
    const corners: string[] = [];
    let cell = startCell;
    let side = startSide;
    while (!visitedSides.has(cell * SIDE_COUNT + side)) {
      visitedSides.add(cell * SIDE_COUNT + side);
      const leftSide = (side + SIDE_COUNT - 1) % SIDE_COUNT;
      const cellAhead = findMember(cell, side);
      const cellAheadLeft = cellAhead === undefined ? undefined : findMember(cellAhead, leftSide);
      const straightOrLeftSide = cellAheadLeft === undefined ? side : leftSide;
      const nextSide = cellAhead === undefined ? (side + 1) % SIDE_COUNT : straightOrLeftSide;
      if (nextSide !== side) corners.push(getCornerPath(cell, side, nextSide));
      cell = cellAheadLeft ?? cellAhead ?? cell;
      side = nextSide;
    }
    return corners.length > 0 ? `M${corners.join('L')}Z` : '';
  }

  let path = '';
  for (const cell of cells) {
    for (let side = 0; side < SIDE_COUNT; side++) {
      const outwardSide = (side + SIDE_COUNT - 1) % SIDE_COUNT;
      if (findMember(cell, outwardSide) === undefined) path += traceContour(cell, side);
    }
  }
  return path;
}
