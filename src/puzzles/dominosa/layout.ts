import {
  BOARD_WIDTH,
  createGridFrames,
  getBoundingFrame,
  getFramePath,
  insetFrame,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import type { DominoGrid } from './givens';

export const CLOTH_BORDER = 13;

const FRINGE_LENGTH = 7;
const SQUARE_GAP = 7;
const TALLY_PADDING = 9;
const TALLY_ROW_HEIGHT = 26;
const TALLY_GAP = 4;
const MAX_TALLY_COLUMN_COUNT = 10;

export interface DominosaLayout extends BoardLayout {
  /** The counter that each link would form. */
  readonly cellFrames: readonly Frame[];
  /** The squares, then the dominoes of the tally. */
  readonly clueFrames: readonly Frame[];
  readonly squareFrames: readonly Frame[];
  readonly clothFrame: Frame;
  /** The top of the stone ledge that holds the tally. */
  readonly ledgeTop: number;
  readonly pitch: number;
}

function createTallyFrames(dominoCount: number, top: number): Frame[] {
  const rowCount = Math.max(2, Math.ceil(dominoCount / MAX_TALLY_COLUMN_COUNT));
  const columnCount = Math.ceil(dominoCount / rowCount);
  const columnWidth = (BOARD_WIDTH - 2 * TALLY_PADDING) / columnCount;
  return Array.from({ length: dominoCount }, (_, index) => ({
    x: TALLY_PADDING + (index % columnCount) * columnWidth + TALLY_GAP / 2,
    y: top + Math.floor(index / columnCount) * TALLY_ROW_HEIGHT,
    width: columnWidth - TALLY_GAP,
    height: TALLY_ROW_HEIGHT - TALLY_GAP,
    radius: 6,
  }));
}

export function createLayout(grid: DominoGrid): DominosaLayout {
  const { rowCount, columnCount } = grid.size;
  const pitch = (BOARD_WIDTH - 2 * CLOTH_BORDER) / columnCount;
  const clothFrame = {
    x: 0,
    y: FRINGE_LENGTH,
    width: BOARD_WIDTH,
    height: rowCount * pitch + 2 * CLOTH_BORDER,
    radius: 4,
  };
  const origin = { x: CLOTH_BORDER, y: FRINGE_LENGTH + CLOTH_BORDER };
  const squareFrames = createGridFrames(grid.size, origin, pitch, SQUARE_GAP);
  const counterFrames = grid.links.map((squares) =>
    insetFrame(getBoundingFrame(squares.map((square) => squareFrames[square])), -1.5),
  );
  const ledgeTop = clothFrame.height + 2 * FRINGE_LENGTH + 3;
  const tallyFrames = createTallyFrames(grid.dominoes.length, ledgeTop + TALLY_PADDING);
  const tally = getBoundingFrame(tallyFrames);
  return {
    width: BOARD_WIDTH,
    height: tally.y + tally.height + TALLY_PADDING + TABLET_BASE_HEIGHT,
    // With an outline, a hint keeps overlapping counters apart instead of merging them into a band.
    cellFrames: counterFrames.map((frame) => ({ ...frame, outline: getFramePath(frame) })),
    clueFrames: [...squareFrames, ...tallyFrames],
    squareFrames,
    clothFrame,
    ledgeTop,
    pitch,
  };
}
