import {
  BOARD_WIDTH,
  createCenteredFrame,
  createCircleFrame,
  createGridFrames,
  insetFrame,
  type BoardLayout,
  type Frame,
  type Point,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { isHorizontalLink } from '../../engine/linkGraph';
import { isNumbered, type WallGrid } from './givens';

const SIDE_MARGIN = 29;
const TOP_MARGIN = 72;
const FIELD_SIDE = BOARD_WIDTH - 2 * SIDE_MARGIN;
const POST_CLUE_RADIUS = 9;

export const FACE_HEIGHT = TOP_MARGIN + FIELD_SIDE + SIDE_MARGIN + 3;
/** The square that the outermost posts span. */
export const FIELD_FRAME: Frame = {
  x: SIDE_MARGIN,
  y: TOP_MARGIN,
  width: FIELD_SIDE,
  height: FIELD_SIDE,
  radius: 0,
};

export interface SlitherlinkLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  readonly squareFrames: readonly Frame[];
  readonly postCenters: readonly Point[];
  readonly postTargets: readonly Frame[];
  readonly pitch: number;
  readonly wallWidth: number;
}

export function createLayout(grid: WallGrid): SlitherlinkLayout {
  const pitch = FIELD_SIDE / Math.max(grid.squareSize.rowCount, grid.squareSize.columnCount);
  const wallWidth = 0.17 * pitch;
  const postCenters = grid.positions.map(({ row, column }) => ({
    x: FIELD_FRAME.x + column * pitch,
    y: FIELD_FRAME.y + row * pitch,
  }));
  const cellFrames = grid.links.map(([from, to], edge) => {
    const center = {
      x: (postCenters[from].x + postCenters[to].x) / 2,
      y: (postCenters[from].y + postCenters[to].y) / 2,
    };
    const length = pitch - 2 * POST_CLUE_RADIUS + 2;
    const thickness = wallWidth + 6;
    return isHorizontalLink(grid, edge)
      ? createCenteredFrame(center, length, thickness)
      : createCenteredFrame(center, thickness, length);
  });
  const squareFrames = createGridFrames(grid.squareSize, FIELD_FRAME, pitch).map((frame) => ({
    ...frame,
    radius: 0,
  }));
  const numeralFrames = grid.squares.map((square) =>
    isNumbered(square)
      ? { ...insetFrame(squareFrames[square.clue], wallWidth / 2 + 4), radius: 8 }
      : undefined,
  );
  return {
    width: BOARD_WIDTH,
    height: FACE_HEIGHT + TABLET_BASE_HEIGHT,
    cellFrames,
    clueFrames: [
      ...numeralFrames,
      ...postCenters.map((center) => createCircleFrame(center, POST_CLUE_RADIUS)),
    ],
    squareFrames,
    postCenters,
    postTargets: postCenters.map((center) => createCircleFrame(center, 0.28 * pitch)),
    pitch,
    wallWidth,
  };
}
