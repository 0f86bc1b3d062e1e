import { BOARD_WIDTH, createGridFrames, type BoardLayout, type Frame } from '../../boards/geometry';
import { createBlockFrames, createSlotFrames } from '../../boards/glyphs/blockGeometry';
import { getSlotCount, type EmblemGivens } from './givens';

export const ORIGINAL_FRAME: Frame = { x: 24, y: 20, width: 138, height: 102, radius: 19 };
/** The height of the tablet's upper register, which holds the original and the parts. */
export const REGISTER_HEIGHT = 136;

const PART_PITCH = 44;
const PARTS_ORIGIN = { x: 178, y: 27 };
const COPY_HEIGHT = 100;
const COPY_GAP = 7;
const COPY_PADDING = 5;
const SCORE_HEIGHT = 18;

export interface EmblemLayout extends BoardLayout {
  readonly slotFrames: readonly Frame[];
  readonly partFrames: readonly Frame[];
  /** The shard of each copy, which includes its score. */
  readonly clueFrames: readonly Frame[];
  readonly copySlotFrames: readonly (readonly Frame[])[];
}

export function createLayout(givens: EmblemGivens): EmblemLayout {
  const slotCount = getSlotCount(givens);
  const copyCount = givens.copies.length;
  const columnCount = copyCount === 4 ? 2 : 3;
  const clueFrames = createBlockFrames({
    blockCount: copyCount,
    columnCount,
    boardWidth: BOARD_WIDTH,
    top: REGISTER_HEIGHT + 10,
    width: columnCount === 2 ? 122 : 110,
    height: COPY_HEIGHT,
    columnGap: columnCount === 2 ? 26 : COPY_GAP,
    rowGap: COPY_GAP,
  });
  const slotFrames = createSlotFrames(ORIGINAL_FRAME, slotCount);
  const partFrames = createGridFrames({ rowCount: 2, columnCount: 4 }, PARTS_ORIGIN, PART_PITCH, 4);
  const copySlotFrames = clueFrames.map(({ x, y, width, height }) =>
    createSlotFrames(
      {
        x: x + COPY_PADDING,
        y: y + COPY_PADDING - 1,
        width: width - 2 * COPY_PADDING,
        height: height - COPY_PADDING - SCORE_HEIGHT,
      },
      slotCount,
    ),
  );
  return {
    ...{ slotFrames, partFrames, clueFrames, copySlotFrames },
    width: BOARD_WIDTH,
    height: clueFrames[copyCount - 1].y + COPY_HEIGHT + 16,
    cellFrames: [...slotFrames, ...partFrames],
  };
}
