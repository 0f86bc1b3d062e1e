import {
  BOARD_WIDTH,
  createGridFrames,
  getBoundingFrame,
  getFramePath,
  insetFrame,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import type { WordGrid } from '../../engine/techniques/wordGrid';
import { listSquares, type CrosswordGivens } from './givens';

const HORIZONTAL_MARGIN = 22;
const VERTICAL_MARGIN = 15;
const BASE_HEIGHT = 5;
const MAX_PITCH = 58;
const MAX_GRID_HEIGHT = 300;
const MIN_GRID_HEIGHT = 200;
const TILE_GAP = 3;

export interface CrosswordLayout extends BoardLayout {
  readonly tileFrames: readonly Frame[];
  readonly runFrames: readonly Frame[];
}

export function createLayout({ rows }: CrosswordGivens, grid: WordGrid): CrosswordLayout {
  const rowCount = rows.length;
  const columnCount = rows[0].length;
  const pitch = Math.min(
    MAX_PITCH,
    (BOARD_WIDTH - 2 * HORIZONTAL_MARGIN) / columnCount,
    MAX_GRID_HEIGHT / rowCount,
  );
  const matHeight = Math.max(MIN_GRID_HEIGHT, pitch * rowCount) + 2 * VERTICAL_MARGIN;
  const origin = {
    x: (BOARD_WIDTH - pitch * columnCount) / 2,
    y: (matHeight - pitch * rowCount) / 2,
  };
  const squareFrames = createGridFrames({ rowCount, columnCount }, origin, pitch, TILE_GAP);
  const tileFrames = listSquares(rows).map(
    ({ row, column }) => squareFrames[row * columnCount + column],
  );
  // An outline keeps the highlights of two runs in one line from merging into a band.
  const runFrames = grid.slots
    .map(({ cells }) => insetFrame(getBoundingFrame(cells.map((cell) => tileFrames[cell])), -2))
    .map((frame) => ({ ...frame, outline: getFramePath(frame) }));
  return {
    ...{ tileFrames, runFrames },
    width: BOARD_WIDTH,
    height: matHeight + BASE_HEIGHT,
    cellFrames: [...tileFrames, ...runFrames],
    clueFrames: tileFrames,
  };
}

export function getMatFrame({ width, height }: BoardLayout): Frame {
  return { x: 9, y: 0, width: width - 18, height: height - BASE_HEIGHT, radius: 7 };
}
