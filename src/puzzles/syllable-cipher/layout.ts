import type { BoardProps } from '../../boards/boardProps';
import {
  BOARD_WIDTH,
  getFramePath,
  insetFrame,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { createBlockFrames, createSlotFrames } from '../../boards/glyphs/blockGeometry';
import { getSpareHeight } from '../../boards/spareHeight';
import { createRange } from '../../engine/arrays';
import type { WordGrid } from '../../engine/techniques/wordGrid';

/** The height of the line of transliteration under a block. */
export const CAPTION_HEIGHT = 20;

const STANDARD_HEIGHT = 268;
const MAX_EXTRA_HEIGHT = 56;
/** The share of the extra height that each of the two rows of blocks takes. */
const BLOCK_SHARE = 0.34;
const BLOCKS_TOP = 18;
const CONTENT_WIDTH = BOARD_WIDTH - 22;
const BLOCK_GAP = 7;
const MAX_BLOCK_WIDTH = 78;
const BLOCK_HEIGHT = 67;
const MAX_TABLE_PITCH = 44;
const TABLE_ROW_HEIGHT = 28;

export interface CipherLayout extends BoardLayout {
  readonly tableTop: number;
  readonly blockFrames: readonly Frame[];
  /** The space that an odd number of blocks leaves. */
  readonly figureFrame?: Frame;
  /** One frame per occurrence of a sign in a block. */
  readonly clueFrames: readonly Frame[];
  /** The sign of each cell in the table. Its reading, below it, is the cell's frame. */
  readonly tableSignFrames: readonly Frame[];
  readonly readingFrames: readonly Frame[];
}

/** Returns the height that `area` offers for larger signs and readings. */
export function selectExtraHeight(area: Pick<BoardProps, 'maxWidth' | 'maxHeight'>): number {
  return Math.min(MAX_EXTRA_HEIGHT, Math.max(0, getSpareHeight(area, STANDARD_HEIGHT)));
}

export function createLayout({ slots, cellCount }: WordGrid, extraHeight: number): CipherLayout {
  const blockHeight = BLOCK_HEIGHT + BLOCK_SHARE * extraHeight;
  const tableRowHeight = TABLE_ROW_HEIGHT + (0.5 - BLOCK_SHARE) * extraHeight;
  const tableTop = BLOCKS_TOP + 2 * (blockHeight + CAPTION_HEIGHT + 2);
  const columnCount = Math.ceil(slots.length / 2);
  const width = Math.min(MAX_BLOCK_WIDTH, (CONTENT_WIDTH + BLOCK_GAP) / columnCount - BLOCK_GAP);
  const spareWidth = (CONTENT_WIDTH - columnCount * width) / (columnCount + 1);
  const gridFrames = createBlockFrames({
    blockCount: 2 * columnCount,
    columnCount,
    boardWidth: BOARD_WIDTH,
    top: BLOCKS_TOP,
    width,
    height: blockHeight,
    columnGap: Math.max(BLOCK_GAP, Math.min(spareWidth, 24)),
    rowGap: CAPTION_HEIGHT + 2,
  });
  const blockFrames = gridFrames.slice(0, slots.length);
  const pitch = Math.min(MAX_TABLE_PITCH, CONTENT_WIDTH / cellCount);
  const tableSignFrames = createRange(cellCount).map((cell) => ({
    x: (BOARD_WIDTH - pitch * cellCount) / 2 + cell * pitch + 1,
    y: tableTop + 2,
    width: pitch - 2,
    height: tableRowHeight,
  }));
  const readingFrames = tableSignFrames.map((frame) => ({
    ...frame,
    y: frame.y + tableRowHeight + 1,
  }));
  // An outline keeps the highlights of two blocks in one row from merging into a band.
  const wordFrames = blockFrames
    .map((frame) => insetFrame(frame, -2))
    .map((frame) => ({ ...frame, outline: getFramePath(frame) }));
  return {
    ...{ tableTop, blockFrames, tableSignFrames, readingFrames },
    figureFrame: gridFrames.at(slots.length),
    width: BOARD_WIDTH,
    height: STANDARD_HEIGHT + extraHeight,
    cellFrames: [...readingFrames, ...wordFrames],
    clueFrames: blockFrames.flatMap((frame, block) =>
      createSlotFrames(frame, slots[block].cells.length, block),
    ),
  };
}
