import { BOARD_WIDTH, type BoardLayout, type Frame } from '../../boards/geometry';
import { createRange } from '../../engine/arrays';
import { listTrays, type LogicGridGivens } from './givens';

export const FRIEZE_HEIGHT = 24;
export const JAMB_WIDTH = 14;

const MARGIN = 10;
const GAP = 4;
const DATE_HEIGHT = 58;
const MAX_SINGLE_COLUMN_CLUES = 4;

export interface LogicGridLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  readonly clueFrames: readonly Frame[];
  readonly dateFrames: readonly Frame[];
  /** The height of the lintel. The doorway below it holds the clues. */
  readonly lintelHeight: number;
  /** Whether each clue has a full row, with room for the names of its items. */
  readonly hasWideClues: boolean;
}

export function createLayout(givens: LogicGridGivens): LogicGridLayout {
  const { dates, clues } = givens;
  const trays = listTrays(givens);
  const pitch = (BOARD_WIDTH - 2 * MARGIN + GAP) / dates.length;
  const createRow = (y: number, height: number): Frame[] =>
    dates.map((_, index) => ({
      x: MARGIN + index * pitch,
      y,
      width: pitch - GAP,
      height,
      radius: 10,
    }));
  const slotHeight = trays.length === 1 ? 72 : 52;
  const slotsTop = FRIEZE_HEIGHT + 10 + DATE_HEIGHT + GAP + 1;
  const lintelHeight = slotsTop + trays.length * (slotHeight + GAP) + 9;

  const hasWideClues = clues.length <= MAX_SINGLE_COLUMN_CLUES;
  const columnCount = hasWideClues ? 1 : 2;
  const cluePitch = { x: (BOARD_WIDTH - 2 * (JAMB_WIDTH + 7) + GAP) / columnCount, y: 41 };
  const cluesTop = lintelHeight + 7;
  return {
    width: BOARD_WIDTH,
    height: cluesTop + Math.ceil(clues.length / columnCount) * cluePitch.y + 10,
    cellFrames: trays.flatMap((_, row) =>
      createRow(slotsTop + row * (slotHeight + GAP), slotHeight),
    ),
    clueFrames: createRange(clues.length).map((index) => ({
      x: JAMB_WIDTH + 7 + (index % columnCount) * cluePitch.x,
      y: cluesTop + Math.floor(index / columnCount) * cluePitch.y,
      width: cluePitch.x - GAP,
      height: cluePitch.y - GAP,
      radius: 8,
    })),
    dateFrames: createRow(FRIEZE_HEIGHT + 10, DATE_HEIGHT),
    lintelHeight,
    hasWideClues,
  };
}
