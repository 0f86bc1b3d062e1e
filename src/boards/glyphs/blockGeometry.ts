import { insetFrame, type Frame } from '../geometry';

/** The left, top, right and bottom of a slot, as fractions of its block. */
type SlotBounds = readonly [number, number, number, number];

const BLOCK_PADDING = 1.5;
const SLOT_GAP = 2.5;

/** The arrangements of a block by slot count. Each lists its slots in reading order. */
// prettier-ignore
const ARRANGEMENTS: Record<number, readonly (readonly SlotBounds[])[]> = {
  2: [
    [[0, 0, 0.45, 1], [0.45, 0, 1, 1]],
    [[0, 0, 1, 0.46], [0, 0.46, 1, 1]],
  ],
  3: [
    [[0, 0, 0.41, 1], [0.41, 0, 1, 0.5], [0.41, 0.5, 1, 1]],
    [[0, 0, 1, 0.42], [0, 0.42, 0.5, 1], [0.5, 0.42, 1, 1]],
  ],
  4: [[[0, 0, 0.3, 1], [0.3, 0, 0.65, 0.45], [0.65, 0, 1, 0.45], [0.3, 0.45, 1, 1]]],
  5: [
    [
      [0, 0, 0.29, 1], [0.29, 0, 0.645, 0.45], [0.645, 0, 1, 0.45],
      [0.29, 0.45, 0.7, 1], [0.7, 0.45, 1, 1],
    ],
  ],
};

/** Divides `block` into 2 to 5 slots. Consecutive `arrangement` values alternate the division. */
export function createSlotFrames(block: Frame, slotCount: number, arrangement = 0): Frame[] {
  const { x, y, width, height } = insetFrame(block, BLOCK_PADDING);
  const arrangements = ARRANGEMENTS[slotCount];
  return arrangements[arrangement % arrangements.length].map(([left, top, right, bottom]) => ({
    x: x + left * width + SLOT_GAP / 2,
    y: y + top * height + SLOT_GAP / 2,
    width: (right - left) * width - SLOT_GAP,
    height: (bottom - top) * height - SLOT_GAP,
    radius: Math.min(width, height) * 0.15,
  }));
}

interface BlockRowsOptions {
  readonly blockCount: number;
  readonly columnCount: number;
  readonly boardWidth: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
  readonly columnGap: number;
  readonly rowGap: number;
}

/** Returns the frames of blocks in rows, each row centred on the board. */
export function createBlockFrames(options: BlockRowsOptions): Frame[] {
  const { blockCount, columnCount, boardWidth, top, width, height, columnGap, rowGap } = options;
  return Array.from({ length: blockCount }, (_, block) => {
    const row = Math.floor(block / columnCount);
    const rowLength = Math.min(columnCount, blockCount - row * columnCount);
    const left = (boardWidth - rowLength * (width + columnGap) + columnGap) / 2;
    return {
      x: left + (block % columnCount) * (width + columnGap),
      y: top + row * (height + rowGap),
      width,
      height,
      radius: Math.min(width, height) * 0.18,
    };
  });
}
