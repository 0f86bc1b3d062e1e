import type { BoardProps } from '../../boards/boardProps';
import { BOARD_WIDTH, getBoundingFrame, type BoardLayout, type Frame } from '../../boards/geometry';
import { createRange } from '../../engine/arrays';
import { getDigitCells, PERIOD_COUNT } from '../stela/digits';
import { listGapStarts, type FragmentsGivens } from './givens';

const BAKTUN_LEFT = 24;
const BAKTUN_WIDTH = 40;
const DIGITS_LEFT = BAKTUN_LEFT + BAKTUN_WIDTH;
const DIGIT_WIDTH = 50;
const CLUES_WIDTH = 88;
const SIGN_WIDTH = 52;
const FLAT_SIGN_WIDTH = 38;
const ROW_GAP = 6;
const FLAT_ROW_GAP = 4;
const FOOT_HEIGHT = 10;

export const FULL_ROW_PITCH = 48;
const FLAT_ROW_PITCHES = [40, 36, 33];
const MIN_ROW_PITCH = 30;

/** A row pitch is used only if the board keeps this share of the available width. */
const MIN_WIDTH_SHARE = 0.92;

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
export function getBoardHeight(rowCount: number, headerHeight: number, rowPitch: number): number {
  return headerHeight + rowCount * rowPitch + FOOT_HEIGHT;
}

/** Returns the largest row pitch at which the board still fills the width of its area. */
export function selectRowPitch(
  rowCount: number,
  headerHeight: number,
  { maxWidth, maxHeight }: Pick<BoardProps, 'maxWidth' | 'maxHeight'>,
): number {
  const heightLimit = (maxHeight * BOARD_WIDTH) / (MIN_WIDTH_SHARE * maxWidth);
  const fitsHeight = (rowPitch: number): boolean =>
    getBoardHeight(rowCount, headerHeight, rowPitch) <= heightLimit;
  return [FULL_ROW_PITCH, ...FLAT_ROW_PITCHES].find(fitsHeight) ?? MIN_ROW_PITCH;
}

export function createLayout(
  { dates }: FragmentsGivens,
  headerHeight: number,
  rowPitch: number,
): FragmentsLayout {
  const isFlat = rowPitch < FULL_ROW_PITCH;
  const signWidth = isFlat ? FLAT_SIGN_WIDTH : SIGN_WIDTH;
  const createFrame = (row: number, x: number, width: number): Frame => ({
    x,
    y: headerHeight + row * rowPitch,
    width,
    height: rowPitch - (isFlat ? FLAT_ROW_GAP : ROW_GAP),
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
    height: getBoardHeight(dates.length, headerHeight, rowPitch),
    cellFrames: [...digitFrames, ...gapFrames],
    clueFrames: rows.flatMap((row) => [
      createFrame(row, digitsRight + 3, signWidth),
      createFrame(row, digitsRight + 3 + signWidth, CLUES_WIDTH - signWidth),
    ]),
    gapFrames,
    baktunFrames: rows.map((row) => createFrame(row, BAKTUN_LEFT, BAKTUN_WIDTH)),
    blocks: rows.map((row) => createFrame(row, BAKTUN_LEFT, digitsRight - BAKTUN_LEFT)),
  };
}
