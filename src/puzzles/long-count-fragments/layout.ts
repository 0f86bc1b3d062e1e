import { BOARD_WIDTH, getBoundingFrame, type BoardLayout, type Frame } from '../../boards/geometry';
import { createRange } from '../../engine/arrays';
import { getDigitCells, PERIOD_COUNT } from '../stela/digits';
import { listGapStarts, type FragmentsGivens } from './givens';

const BAKTUN_LEFT = 24;
const BAKTUN_WIDTH = 40;
const DIGITS_LEFT = BAKTUN_LEFT + BAKTUN_WIDTH;
const DIGIT_WIDTH = 50;
const SIGN_WIDTH = 52;
const LORD_WIDTH = 36;
const ROW_PITCH = 48;
const ROW_HEIGHT = 42;
const FOOT_HEIGHT = 10;

export interface FragmentsLayout extends BoardLayout {
  /** The digits' frames, then the gaps' frames. */
  readonly cellFrames: readonly Frame[];
  readonly clueFrames: readonly Frame[];
  readonly gapFrames: readonly Frame[];
  readonly baktunFrames: readonly Frame[];
  /** The panel behind the five digits of each date. */
  readonly blocks: readonly Frame[];
}

/** `headerHeight` is the room above the first date. */
export function createLayout({ dates }: FragmentsGivens, headerHeight: number): FragmentsLayout {
  const createFrame = (row: number, x: number, width: number): Frame => ({
    x,
    y: headerHeight + row * ROW_PITCH,
    width,
    height: ROW_HEIGHT,
    radius: 8,
  });
  const rows = createRange(dates.length);
  const digitFrames = rows.flatMap((row) =>
    getDigitCells(row).map((_, period) =>
      createFrame(row, DIGITS_LEFT + period * DIGIT_WIDTH + 1, DIGIT_WIDTH - 2),
    ),
  );
  const gapFrames = listGapStarts(dates).map((start) =>
    getBoundingFrame(digitFrames.slice(start, start + 2)),
  );
  const digitsRight = DIGITS_LEFT + PERIOD_COUNT * DIGIT_WIDTH;
  return {
    width: BOARD_WIDTH,
    height: headerHeight + dates.length * ROW_PITCH + FOOT_HEIGHT,
    cellFrames: [...digitFrames, ...gapFrames],
    clueFrames: rows.flatMap((row) => [
      createFrame(row, digitsRight + 3, SIGN_WIDTH),
      createFrame(row, digitsRight + 3 + SIGN_WIDTH, LORD_WIDTH),
    ]),
    gapFrames,
    baktunFrames: rows.map((row) => createFrame(row, BAKTUN_LEFT, BAKTUN_WIDTH)),
    blocks: rows.map((row) => createFrame(row, BAKTUN_LEFT, digitsRight - BAKTUN_LEFT)),
  };
}
