import {
  BOARD_WIDTH,
  createCenteredFrame,
  createGridFrames,
  getBoundingFrame,
  getCenter,
  insetFrame,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { getGridSize } from '../../engine/grid';
import type { BarAndDotGivens } from './givens';

export const MAT_BORDER = 15;

const ORIGIN = 25;
const CLUE_MARGIN = 82;
const MAX_CLUE_SIDE = 56;
const CELL_GAP = 4;

interface BarAndDotLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  readonly clueFrames: readonly Frame[];
  readonly matFrame: Frame;
}

/** The numerals of the rows are right of the mat, and those of the columns below it. */
export function createLayout({ grid }: BarAndDotGivens): BarAndDotLayout {
  const size = getGridSize(grid);
  const pitch = (BOARD_WIDTH - ORIGIN - CLUE_MARGIN) / Math.max(size.rowCount, size.columnCount);
  const cellFrames = createGridFrames(size, { x: ORIGIN, y: ORIGIN }, pitch, CELL_GAP);
  const matFrame = { ...insetFrame(getBoundingFrame(cellFrames), -MAT_BORDER), radius: 10 };
  const clueDistance = MAX_CLUE_SIDE / 2 + 7;
  const clueX = matFrame.x + matFrame.width + clueDistance;
  const clueY = matFrame.y + matFrame.height + clueDistance;
  const clueSide = Math.min(MAX_CLUE_SIDE, pitch - 2);
  const rowClueFrames = grid.map((_, row) => {
    const { y } = getCenter(cellFrames[row * size.columnCount]);
    return createCenteredFrame({ x: clueX, y }, MAX_CLUE_SIDE, clueSide);
  });
  const columnClueFrames = grid[0].map((_, column) => {
    const { x } = getCenter(cellFrames[column]);
    return createCenteredFrame({ x, y: clueY }, clueSide, MAX_CLUE_SIDE);
  });
  return {
    width: BOARD_WIDTH,
    height: clueY + clueDistance + TABLET_BASE_HEIGHT,
    cellFrames,
    clueFrames: [...rowClueFrames, ...columnClueFrames],
    matFrame,
  };
}
