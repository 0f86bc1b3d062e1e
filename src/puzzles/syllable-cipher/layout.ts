import {
  BOARD_WIDTH,
  getFramePath,
  insetFrame,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { createBlockFrames, createSlotFrames } from '../../boards/glyphs/blockGeometry';
import { createRange } from '../../engine/arrays';
import type { WordGrid } from '../../engine/techniques/wordGrid';

export const BOARD_HEIGHT = 268;
/** The height of the line of transliteration under a block. */
export const CAPTION_HEIGHT = 20;
export const TABLE_TOP = 196;

const CONTENT_WIDTH = BOARD_WIDTH - 22;
const BLOCK_GAP = 7;
const MAX_BLOCK_WIDTH = 78;
const BLOCK_HEIGHT = 67;
const MAX_TABLE_PITCH = 44;
const TABLE_ROW_HEIGHT = 28;

export interface CipherLayout extends BoardLayout {
  readonly blockFrames: readonly Frame[];
  /** The space that an odd number of blocks leaves. */
  readonly figureFrame?: Frame;
  /** One frame per occurrence of a sign in a block. */
  readonly clueFrames: readonly Frame[];
  /** The sign of each cell in the table. Its reading, below it, is the cell's frame. */
  readonly tableSignFrames: readonly Frame[];
  readonly readingFrames: readonly Frame[];
}

export function createLayout({ slots, cellCount }: WordGrid): CipherLayout {
  const columnCount = Math.ceil(slots.length / 2);
  const width = Math.min(MAX_BLOCK_WIDTH, (CONTENT_WIDTH + BLOCK_GAP) / columnCount - BLOCK_GAP);
  const spareWidth = (CONTENT_WIDTH - columnCount * width) / (columnCount + 1);
  const gridFrames = createBlockFrames({
    blockCount: 2 * columnCount,
    columnCount,
    boardWidth: BOARD_WIDTH,
    top: 18,
    width,
    height: BLOCK_HEIGHT,
    columnGap: Math.max(BLOCK_GAP, Math.min(spareWidth, 24)),
    rowGap: CAPTION_HEIGHT + 2,
  });
  const blockFrames = gridFrames.slice(0, slots.length);
  const pitch = Math.min(MAX_TABLE_PITCH, CONTENT_WIDTH / cellCount);
  const tableSignFrames = createRange(cellCount).map((cell) => ({
    x: (BOARD_WIDTH - pitch * cellCount) / 2 + cell * pitch + 1,
    y: TABLE_TOP + 2,
    width: pitch - 2,
    height: TABLE_ROW_HEIGHT,
  }));
  const readingFrames = tableSignFrames.map((frame) => ({
    ...frame,
    y: frame.y + TABLE_ROW_HEIGHT + 1,
  }));
  // An outline keeps the highlights of two blocks in one row from merging into a band.
  const wordFrames = blockFrames
    .map((frame) => insetFrame(frame, -2))
    .map((frame) => ({ ...frame, outline: getFramePath(frame) }));
  return {
    ...{ blockFrames, tableSignFrames, readingFrames },
    figureFrame: gridFrames.at(slots.length),
    width: BOARD_WIDTH,
    height: BOARD_HEIGHT,
    cellFrames: [...readingFrames, ...wordFrames],
    clueFrames: blockFrames.flatMap((frame, block) =>
      createSlotFrames(frame, slots[block].cells.length, block),
    ),
  };
}
