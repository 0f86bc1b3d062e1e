import { insetFrame, type Frame } from '../../boards/geometry';
import {
  createFullWidthGrid,
  getGridBottom,
  type GridGeometry,
} from '../../boards/shapes/cellGroupPaths';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import type { GridSize } from '../../engine/grid';
import { getDimensions, type Rectangle } from './rectangles';

export const ROOF_HEIGHT = 70;
export const JOINT_WIDTH = 3;

const SIDE_MARGIN = 15;
const VERTICAL_MARGIN = 10;
const STONE_RADIUS = 7;

export function createGrid(size: GridSize): GridGeometry {
  return createFullWidthGrid(size, SIDE_MARGIN, ROOF_HEIGHT + VERTICAL_MARGIN);
}

export function getBoardHeight(grid: GridGeometry): number {
  return getGridBottom(grid) + VERTICAL_MARGIN + TABLET_BASE_HEIGHT;
}

export function getStoneFrame({ origin, pitch }: GridGeometry, rectangle: Rectangle): Frame {
  const { width, height } = getDimensions(rectangle);
  return insetFrame(
    {
      x: origin.x + rectangle.left * pitch,
      y: origin.y + rectangle.top * pitch,
      width: width * pitch,
      height: height * pitch,
      radius: STONE_RADIUS,
    },
    JOINT_WIDTH / 2,
  );
}
