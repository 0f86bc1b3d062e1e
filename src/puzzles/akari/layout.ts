import {
  BOARD_WIDTH,
  createGridFrames,
  getFramePath,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { FLOOR, type FloorPlan } from './givens';

const WALL_WIDTH = 13;
const ROOF_HEIGHT = 58;
const PLINTH_HEIGHT = 16;
const FLOOR_SIDE = BOARD_WIDTH - 2 * WALL_WIDTH;

export const FLOOR_FRAME: Frame = {
  x: WALL_WIDTH,
  y: ROOF_HEIGHT,
  width: FLOOR_SIDE,
  height: FLOOR_SIDE,
  radius: 3,
};
export const FACE_HEIGHT = ROOF_HEIGHT + FLOOR_SIDE + PLINTH_HEIGHT;

export interface AkariLayout extends BoardLayout {
  /** The frame of every grid cell, floor or pillar. */
  readonly gridFrames: readonly Frame[];
  /** The path data of each of `gridFrames`. */
  readonly gridPaths: readonly string[];
  readonly pitch: number;
}

export function createLayout({ size, symbols }: FloorPlan): AkariLayout {
  const pitch = FLOOR_SIDE / Math.max(size.rowCount, size.columnCount);
  const gridFrames = createGridFrames(size, FLOOR_FRAME, pitch, 1.5).map((frame) => ({
    ...frame,
    radius: 3,
  }));
  return {
    width: BOARD_WIDTH,
    height: FACE_HEIGHT + TABLET_BASE_HEIGHT,
    cellFrames: gridFrames.map((frame, cell) => (symbols[cell] === FLOOR ? frame : undefined)),
    clueFrames: gridFrames.map((frame, cell) => (symbols[cell] === FLOOR ? undefined : frame)),
    gridFrames,
    gridPaths: gridFrames.map(getFramePath),
    pitch,
  };
}
