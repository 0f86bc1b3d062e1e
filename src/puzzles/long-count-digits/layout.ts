import { BOARD_WIDTH, type BoardLayout, type Frame } from '../../boards/geometry';
import { createRange } from '../../engine/arrays';
import { PERIOD_COUNT } from '../stela/digits';

const LEFT = 60;
const RIGHT = BOARD_WIDTH - 11;
const GAP = 3;
const BAKTUN_PITCH = 36;
const ROW_PITCH = 48;
const CLUE_HEIGHT = 44;
const FOOT_HEIGHT = 13;

/** From this many dates, the period signs move from the blocks to the margin. */
const MIN_DATES_FOR_MARGIN_SIGNS = 4;

export interface DigitsLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  readonly clueFrames: readonly Frame[];
  /** The blocks of each period, b'ak'tun first. A board without the crown omits that row. */
  readonly rows: readonly { readonly periodIndex: number; readonly blocks: readonly Frame[] }[];
  readonly blocks: readonly Frame[];
  readonly hasBlockSigns: boolean;
  /** The height of the line that runs from "earliest" to "latest". */
  readonly timelineY: number;
}

/** Returns the part of `block` that holds the numeral; the period sign is to its right. */
export function getNumeralFrame(block: Frame, hasBlockSigns: boolean): Frame {
  const slot = { ...block, y: block.y + 1.5, height: block.height - 3, radius: 8 };
  if (!hasBlockSigns) return { ...slot, x: block.x + 2, width: block.width - 4 };
  return { ...slot, x: block.x + 2, width: 0.54 * block.width };
}

export function createLayout(dateCount: number, hasCrown: boolean): DigitsLayout {
  const top = hasCrown ? 52 + BAKTUN_PITCH : 25;
  const pitch = (RIGHT - LEFT + GAP) / dateCount;
  const hasBlockSigns = dateCount < MIN_DATES_FOR_MARGIN_SIGNS;
  const createRow = (y: number, height: number): Frame[] =>
    createRange(dateCount).map((date) => ({
      x: LEFT + date * pitch,
      y,
      width: pitch - GAP,
      height,
      radius: 9,
    }));
  const digitRows = createRange(PERIOD_COUNT).map((period) => ({
    periodIndex: period + 1,
    blocks: createRow(top + period * ROW_PITCH, ROW_PITCH - GAP),
  }));
  const baktunRow = { periodIndex: 0, blocks: createRow(top - BAKTUN_PITCH, BAKTUN_PITCH - GAP) };
  const rows = hasCrown ? [baktunRow, ...digitRows] : digitRows;
  const clueTop = top + PERIOD_COUNT * ROW_PITCH;
  return {
    width: BOARD_WIDTH,
    height: clueTop + CLUE_HEIGHT + FOOT_HEIGHT,
    cellFrames: createRange(dateCount).flatMap((date) =>
      digitRows.map(({ blocks }) => getNumeralFrame(blocks[date], hasBlockSigns)),
    ),
    clueFrames: createRow(clueTop, CLUE_HEIGHT).flatMap((frame) => {
      const signWidth = 0.54 * frame.width + (hasBlockSigns ? 2 : -2);
      return [
        { ...frame, width: signWidth },
        { ...frame, x: frame.x + signWidth, width: frame.width - signWidth },
      ];
    }),
    rows,
    blocks: rows.flatMap(({ blocks }) => blocks),
    hasBlockSigns,
    timelineY: hasCrown ? 40 : 15,
  };
}
