import type { Point } from '../../boards/geometry';
import { getColumnIndex, getOffsetCell, getRowIndex, type GridSize } from '../../engine/grid';

// Hexagons point upward, and odd rows are shifted right. In lattice units a hexagon is 2 wide and
// rows are 3 apart, so every centre and corner has integer coordinates.

/** Clockwise from the top. Side `i` runs from corner `i` to corner `i + 1`. */
const CORNER_OFFSETS = [
  [0, -2],
  [1, -1],
  [1, 1],
  [0, 2],
  [-1, 1],
  [-1, -1],
];

export function getHexCenter(size: GridSize, hex: number): Point {
  const row = getRowIndex(size, hex);
  return { x: 2 * getColumnIndex(size, hex) + (row % 2) + 1, y: 3 * row + 2 };
}

export function listHexCorners(size: GridSize, hex: number): Point[] {
  const { x, y } = getHexCenter(size, hex);
  return CORNER_OFFSETS.map(([dx, dy]) => ({ x: x + dx, y: y + dy }));
}

/** Returns the hexagon across each side, or undefined outside the grid. */
export function listHexNeighbors(size: GridSize, hex: number): (number | undefined)[] {
  const shift = getRowIndex(size, hex) % 2;
  const offsets = [
    [-1, shift],
    [0, 1],
    [1, shift],
    [1, shift - 1],
    [0, -1],
    [-1, shift - 1],
  ];
  return offsets.map(([rowOffset, columnOffset]) =>
    getOffsetCell(size, hex, rowOffset, columnOffset),
  );
}
