import { createRange } from '../engine/arrays';
import type { GridSize } from '../engine/grid';
import {
  BOARD_WIDTH,
  createCenteredFrame,
  createGridFrames,
  type BoardLayout,
  type Frame,
} from './geometry';
import { TABLET_BASE_HEIGHT } from './shapes/Tablet';

const CLUE_MARGIN = 50;
const CLUE_DISTANCE = 25;
const CLUE_SIDE = 34;
const RIGHT_MARGIN = 16;

/** A grid with one clue left of each row, then one above each column. */
export interface LineCountLayout extends BoardLayout {
  readonly size: GridSize;
  readonly pitch: number;
  readonly gridFrame: Frame;
  /** The cells without the gap between them. */
  readonly tileFrames: readonly Frame[];
  readonly cellFrames: readonly Frame[];
  readonly clueFrames: readonly Frame[];
}

interface LayoutOptions {
  /** The space above the column clues. */
  readonly headerHeight: number;
  /** The space between the grid and the tablet's base. */
  readonly footerHeight: number;
  readonly cellGap: number;
}

export function createLineCountLayout(
  size: GridSize,
  { headerHeight, footerHeight, cellGap }: LayoutOptions,
): LineCountLayout {
  const width = BOARD_WIDTH - CLUE_MARGIN - RIGHT_MARGIN;
  const pitch = width / size.columnCount;
  const [x, y] = [CLUE_MARGIN, headerHeight + CLUE_MARGIN];
  const gridFrame = { x, y, width, height: pitch * size.rowCount, radius: 4 };
  const clueBreadth = Math.min(CLUE_SIDE + 4, pitch - 2);
  const listOffsets = (count: number): number[] =>
    createRange(count).map((index) => (index + 0.5) * pitch);
  return {
    width: BOARD_WIDTH,
    height: y + gridFrame.height + footerHeight + TABLET_BASE_HEIGHT,
    size,
    pitch,
    gridFrame,
    tileFrames: createGridFrames(size, gridFrame, pitch),
    cellFrames: createGridFrames(size, gridFrame, pitch, cellGap),
    clueFrames: [
      ...listOffsets(size.rowCount).map((offset) =>
        createCenteredFrame({ x: x - CLUE_DISTANCE, y: y + offset }, CLUE_SIDE + 2, clueBreadth),
      ),
      ...listOffsets(size.columnCount).map((offset) =>
        createCenteredFrame({ x: x + offset, y: y - CLUE_DISTANCE }, clueBreadth, CLUE_SIDE),
      ),
    ],
  };
}
