import {
  BOARD_WIDTH,
  createCircleFrame,
  getBoundingFrame,
  getCenter,
  insetFrame,
  selectFrames,
  type BoardLayout,
  type Frame,
} from '../../boards/geometry';
import { LORD_COUNT } from '../../calendar/longCount';
import { createRange } from '../../engine/arrays';
import { getColumnIndex, getGridSize, getRowIndex } from '../../engine/grid';
import { COURT_SIDE, listCourts, type SuccessorGivens } from './givens';

export const BASE_HEIGHT = 5;

const COURT_GAP = 7;
const CELL_GAP = 2.5;
const ARROW_RADIUS = 11;

/** The height of the sky above the courts, by row count. A full grid needs all the space. */
const SKY_HEIGHTS: Record<number, number> = { 3: 120, 6: 46, 9: 0 };

export interface SuccessorLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  readonly clueFrames: readonly Frame[];
  readonly courtFrames: readonly Frame[];
  readonly skyHeight: number;
}

export function createLayout({ grid, arrows }: SuccessorGivens): SuccessorLayout {
  const size = getGridSize(grid);
  const skyHeight = SKY_HEIGHTS[size.rowCount];
  const margin = size.columnCount === LORD_COUNT ? 7 : 14;
  const getGapsBefore = (index: number): number => Math.floor(index / COURT_SIDE) * COURT_GAP;
  const pitch = (BOARD_WIDTH - 2 * margin - getGapsBefore(size.columnCount - 1)) / size.columnCount;
  const getOffset = (index: number): number => index * pitch + getGapsBefore(index) + CELL_GAP / 2;
  const top = Math.max(margin, skyHeight);
  const cellFrames = createRange(size.rowCount * size.columnCount).map((cell) => ({
    x: margin + getOffset(getColumnIndex(size, cell)),
    y: top + getOffset(getRowIndex(size, cell)),
    width: pitch - CELL_GAP,
    height: pitch - CELL_GAP,
  }));
  const getBounds = (cells: readonly number[]): Frame =>
    getBoundingFrame(selectFrames(cellFrames, cells));
  return {
    width: BOARD_WIDTH,
    height: top + size.rowCount * pitch + getGapsBefore(size.rowCount - 1) + margin + BASE_HEIGHT,
    cellFrames,
    clueFrames: arrows.map((arrow) => createCircleFrame(getCenter(getBounds(arrow)), ARROW_RADIUS)),
    courtFrames: listCourts(size).map(({ cells }) => insetFrame(getBounds(cells), -CELL_GAP)),
    skyHeight,
  };
}
