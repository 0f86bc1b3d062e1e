import {
  createFullWidthGrid,
  getGridBottom,
  type GridGeometry,
} from '../../boards/shapes/cellGroupPaths';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import type { GridSize } from '../../engine/grid';

const MARGIN = 13;
const FIELD_TOP = 60;

export function createGrid(size: GridSize): GridGeometry {
  return createFullWidthGrid(size, MARGIN, FIELD_TOP);
}

export function getBoardHeight(grid: GridGeometry): number {
  return getGridBottom(grid) + MARGIN + TABLET_BASE_HEIGHT;
}
