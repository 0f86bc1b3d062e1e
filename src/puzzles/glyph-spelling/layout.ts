import type { BoardProps } from '../../boards/boardProps';
import { BOARD_WIDTH, type Frame, type Point } from '../../boards/geometry';
import { createBlockFrames, createSlotFrames } from '../../boards/glyphs/blockGeometry';
import { getSpareHeight } from '../../boards/spareHeight';
import { createRange, listCombinations } from '../../engine/arrays';

const STANDARD_HEIGHT = 262;
const STANDARD_BLOCK_HEIGHT = 102;
const MAX_BLOCK_HEIGHT = 122;
const FRIEZE_HEIGHT = 14;
const MARGIN = 13;
const FOOT_HEIGHT = 17;
const BLOCK_GAP = 14;
/** The widest space between two slots that a cord crosses. */
const MAX_CORD_SPAN = BLOCK_GAP + 8;
const MIN_FACING_LENGTH = 30;
/** How far a cord reaches into each of its slots. */
const CORD_REACH = 2;

export interface BlockLayout {
  readonly height: number;
  readonly blockFrames: readonly Frame[];
  /** Indexed by entry cell. */
  readonly slotFrames: readonly Frame[];
}

export interface PanelSize {
  readonly hasFrieze: boolean;
  /** At least the standard height, so that every cord still finds two facing slots. */
  readonly blockHeight: number;
}

const STANDARD_SIZE: PanelSize = { hasFrieze: true, blockHeight: STANDARD_BLOCK_HEIGHT };

/** Drops the frieze in a short area, and makes the blocks taller in a tall one. */
export function selectPanelSize(area: Pick<BoardProps, 'maxWidth' | 'maxHeight'>): PanelSize {
  const spareHeight = getSpareHeight(area, STANDARD_HEIGHT);
  const blockHeight = STANDARD_BLOCK_HEIGHT + Math.floor(Math.max(0, spareHeight) / 2);
  return { hasFrieze: spareHeight >= 0, blockHeight: Math.min(MAX_BLOCK_HEIGHT, blockHeight) };
}

export function createBlockLayout(
  blockLengths: readonly number[],
  { hasFrieze, blockHeight } = STANDARD_SIZE,
): BlockLayout {
  const top = MARGIN + (hasFrieze ? FRIEZE_HEIGHT : 0);
  const columnCount = blockLengths.length > 4 ? 3 : 2;
  const blockFrames = createBlockFrames({
    blockCount: blockLengths.length,
    columnCount,
    boardWidth: BOARD_WIDTH,
    top,
    width: columnCount === 3 ? 105 : 120,
    height: blockHeight,
    columnGap: BLOCK_GAP,
    rowGap: BLOCK_GAP,
  });
  const slotFrames = blockFrames.flatMap((frame, block) => {
    const arrangement = (block % columnCount) + Math.floor(block / columnCount);
    return createSlotFrames(frame, blockLengths[block], arrangement);
  });
  const height = top + 2 * blockHeight + BLOCK_GAP + FOOT_HEIGHT;
  return { blockFrames, slotFrames, height };
}

/** Returns the ends of a cord if `second` faces `first` from the right or from below. */
export function findCordEnds(first: Frame, second: Frame): [Point, Point] | undefined {
  const left = Math.max(first.x, second.x);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const top = Math.max(first.y, second.y);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  if (bottom - top >= MIN_FACING_LENGTH && left - right <= MAX_CORD_SPAN) {
    const y = (top + bottom) / 2;
    return [
      { x: right - CORD_REACH, y },
      { x: left + CORD_REACH, y },
    ];
  }
  if (right - left >= MIN_FACING_LENGTH && top - bottom <= MAX_CORD_SPAN) {
    const x = (left + right) / 2;
    return [
      { x, y: bottom - CORD_REACH },
      { x, y: top + CORD_REACH },
    ];
  }
  return undefined;
}

/** Returns the pairs of cells, lower first, that face each other from neighbouring blocks. */
export function listFacingCells(blockLengths: readonly number[]): [number, number][] {
  const { slotFrames } = createBlockLayout(blockLengths);
  const blocksByCell = blockLengths.flatMap((length, block) => createRange(length).fill(block));
  return listCombinations(createRange(slotFrames.length), 2)
    .filter(([first, second]) => blocksByCell[first] !== blocksByCell[second])
    .filter(([first, second]) => findCordEnds(slotFrames[first], slotFrames[second]))
    .map(([first, second]) => [first, second]);
}
