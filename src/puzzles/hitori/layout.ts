import {
  createFullWidthGrid,
  getGridBottom,
  type GridGeometry,
} from '../../boards/shapes/cellGroupPaths';
import type { GridSize } from '../../engine/grid';

export const SIDE_MARGIN = 21;
const HEADER_HEIGHT = 54;
const FOOTER_HEIGHT = 26;

export function createGrid(size: GridSize): GridGeometry {
  return createFullWidthGrid(size, SIDE_MARGIN, HEADER_HEIGHT);
}

export function getBoardHeight(grid: GridGeometry): number {
  return getGridBottom(grid) + FOOTER_HEIGHT;
}
