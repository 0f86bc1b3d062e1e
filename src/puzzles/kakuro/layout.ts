import { BOARD_WIDTH, createGridFrames, type BoardLayout, type Frame } from '../../boards/geometry';
import { TABLET_BASE_HEIGHT } from '../../boards/shapes/Tablet';
import { getGridSize } from '../../engine/grid';
import { listGridIndexes, listRuns, type Direction, type KakuroGivens } from './givens';

export const TAG_TIP_LENGTH = 6;

const PADDING = 9;
const CELL_GAP = 4;
const MAX_TAG_WIDTH = 42;
const MAX_TAG_HEIGHT = 60;

export interface KakuroLayout extends BoardLayout {
  readonly cellFrames: readonly Frame[];
  readonly clueFrames: readonly Frame[];
  /** The blocks and margin squares that hold no tag. */
  readonly spareFrames: readonly Frame[];
}

/** Two tags in one square stand side by side, with the one that points right on the right. */
function getTagFrame(square: Frame, direction: Direction, isShared: boolean): Frame {
  const usableWidth = square.width - TAG_TIP_LENGTH + 4;
  const width = Math.min(MAX_TAG_WIDTH, isShared ? usableWidth / 2 : 0.72 * square.width);
  const height = Math.min(MAX_TAG_HEIGHT, square.height - TAG_TIP_LENGTH + 3);
  const shape = { width, height, radius: 4 };
  if (direction === 'across') {
    const x = square.x + usableWidth - width - (isShared ? 0 : 2);
    return { ...shape, x, y: square.y + (square.height - height) / 2 };
  }
  const x = isShared ? square.x - 1 : square.x + (square.width - width) / 2;
  return { ...shape, x, y: square.y + square.height - height - TAG_TIP_LENGTH + 3 };
}

/** The squares are those of the grid, plus a row above and a column to its left for tags. */
export function createLayout(givens: KakuroGivens): KakuroLayout {
  const gridSize = getGridSize(givens.grid);
  const size = { rowCount: gridSize.rowCount + 1, columnCount: gridSize.columnCount + 1 };
  const pitch = (BOARD_WIDTH - 2 * PADDING) / Math.max(size.rowCount, size.columnCount);
  const origin = { x: (BOARD_WIDTH - size.columnCount * pitch) / 2 - 3, y: PADDING - 3 };
  const squares = createGridFrames(size, origin, pitch, CELL_GAP);
  const cellSquares = listGridIndexes(givens.grid).map(
    (index) => index + Math.floor(index / gridSize.columnCount) + size.columnCount + 1,
  );
  const runs = listRuns(givens);
  const tagSquares = runs.map(
    ({ cells, direction }) =>
      cellSquares[cells[0]] - (direction === 'across' ? 1 : size.columnCount),
  );
  return {
    width: BOARD_WIDTH,
    height: size.rowCount * pitch + 2 * PADDING + TABLET_BASE_HEIGHT,
    cellFrames: cellSquares.map((square) => squares[square]),
    clueFrames: tagSquares.map((square, clue) => {
      const isShared = tagSquares.indexOf(square) < tagSquares.lastIndexOf(square);
      return getTagFrame(squares[square], runs[clue].direction, isShared);
    }),
    spareFrames: squares.filter(
      (_, square) => !cellSquares.includes(square) && !tagSquares.includes(square),
    ),
  };
}
