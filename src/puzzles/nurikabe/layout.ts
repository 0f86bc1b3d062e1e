import {
  createFullWidthGrid,
  getGridBottom,
  type GridGeometry,
} from '../../boards/shapes/cellGroupPaths';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import type { GridSize } from '../../engine/grid';

export const SIDE_MARGIN = 19;
export const CLIFF_BOTTOM = 62;
const BOTTOM_MARGIN = 20;

export function createGrid(size: GridSize): GridGeometry {
  return createFullWidthGrid(size, SIDE_MARGIN, CLIFF_BOTTOM);
}

export function getBoardHeight(grid: GridGeometry): number {
  return getGridBottom(grid) + BOTTOM_MARGIN + TABLET_BASE_HEIGHT;
}
