import {
  BOARD_WIDTH,
  createCircleFrame,
  createGridFrames,
  getBoundingFrame,
  getCenter,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { getGridSize } from '../../engine/grid';
import { listMarks, type TakuzuGivens } from './givens';

export const SKY_HEIGHT = 58;

const SIDE_MARGIN = 21;
const GRID_TOP = SKY_HEIGHT + 13;
const FOOTER_HEIGHT = 29;
const CELL_GAP = 3;

export interface TakuzuLayout extends BoardLayout {
  readonly side: number;
  readonly gridFrame: Frame;
  readonly cellFrames: readonly Frame[];
  readonly clueFrames: readonly Frame[];
}

export function createLayout(givens: TakuzuGivens): TakuzuLayout {
  const side = givens.grid.length;
  const width = BOARD_WIDTH - 2 * SIDE_MARGIN;
  const pitch = width / side;
  const gridFrame = { x: SIDE_MARGIN, y: GRID_TOP, width, height: width, radius: 8 };
  const cellFrames = createGridFrames(getGridSize(givens.grid), gridFrame, pitch, CELL_GAP);
  const clueFrames = listMarks(givens).map(({ cells }) =>
    createCircleFrame(
      getCenter(getBoundingFrame(cells.map((cell) => cellFrames[cell]))),
      5 + pitch / 10,
    ),
  );
  const height = GRID_TOP + width + FOOTER_HEIGHT + TABLET_BASE_HEIGHT;
  return { width: BOARD_WIDTH, height, side, gridFrame, cellFrames, clueFrames };
}
