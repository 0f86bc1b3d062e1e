import { getColumnIndex, getGridSize, getRowIndex, type GridSize } from '../../engine/grid';
import { listClues, type Clue, type ShikakuGivens } from './givens';
import { containsSquare, decodeRectangle, encodeRectangle, type Rectangle } from './rectangles';

/**
 * The static tables of a board. Entry cell `clue` holds the encoded rectangle of that clue.
 * Derived cell `clues.length + square` holds the clue whose stone covers the square.
 */
export interface Wall {
  readonly size: GridSize;
  readonly clues: readonly Clue[];
  /** Per clue, the encoded rectangles that have its area and contain no other clue. */
  readonly shapesByClue: readonly (readonly number[])[];
  /** Per square, the clues with a shape that covers it. */
  readonly cluesBySquare: readonly (readonly number[])[];
  /** Per clue, the squares that one of its shapes covers. */
  readonly squaresByClue: readonly (readonly number[])[];
  getRectangle(shape: number): Rectangle;
  coversSquare(shape: number, square: number): boolean;
}

export function getSquareCell({ clues }: Pick<Wall, 'clues'>, square: number): number {
  return clues.length + square;
}

export function getSquareCells(wall: Wall, squares: readonly number[]): number[] {
  return squares.map((square) => getSquareCell(wall, square));
}

function containsOtherClue(
  grid: ShikakuGivens['grid'],
  { top, left, bottom, right }: Rectangle,
): boolean {
  let clueCount = 0;
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      if (grid[row][column] > 0 && ++clueCount > 1) return true;
    }
  }
  return false;
}

function listRectangles({ grid }: ShikakuGivens, size: GridSize, clue: Clue): Rectangle[] {
  const row = getRowIndex(size, clue.square);
  const column = getColumnIndex(size, clue.square);
  const rectangles: Rectangle[] = [];
  for (let height = 1; height <= size.rowCount; height++) {
    const width = clue.area / height;
    if (!Number.isInteger(width)) continue;
    const lastTop = Math.min(row, size.rowCount - height);
    const lastLeft = Math.min(column, size.columnCount - width);
    for (let top = Math.max(0, row - height + 1); top <= lastTop; top++) {
      for (let left = Math.max(0, column - width + 1); left <= lastLeft; left++) {
        const rectangle = { top, left, bottom: top + height - 1, right: left + width - 1 };
        if (!containsOtherClue(grid, rectangle)) rectangles.push(rectangle);
      }
    }
  }
  return rectangles;
}

export function createWall(givens: ShikakuGivens): Wall {
  const size = getGridSize(givens.grid);
  const clues = listClues(givens);
  const rectanglesByShape = new Map<number, Rectangle>();
  const cluesBySquare = givens.grid.flat().map((): number[] => []);
  const squaresByClue = clues.map((): number[] => []);

  function addShape(clue: number, rectangle: Rectangle): number {
    for (let row = rectangle.top; row <= rectangle.bottom; row++) {
      for (let column = rectangle.left; column <= rectangle.right; column++) {
        const square = row * size.columnCount + column;
        if (cluesBySquare[square].includes(clue)) continue;
        cluesBySquare[square].push(clue);
        squaresByClue[clue].push(square);
      }
    }
    const shape = encodeRectangle(size, rectangle);
    rectanglesByShape.set(shape, rectangle);
    return shape;
  }

  const shapesByClue = clues.map((clue, index) =>
    listRectangles(givens, size, clue)
      .map((rectangle) => addShape(index, rectangle))
      .sort((left, right) => left - right),
  );
  // A player's stone can be missing from the table, because it can have any area.
  const getRectangle = (shape: number): Rectangle =>
    rectanglesByShape.get(shape) ?? decodeRectangle(size, shape);
  return {
    size,
    clues,
    shapesByClue,
    cluesBySquare,
    squaresByClue,
    getRectangle,
    coversSquare: (shape, square) => containsSquare(size, getRectangle(shape), square),
  };
}
