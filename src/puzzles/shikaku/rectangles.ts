import { getColumnIndex, getRowIndex, type GridSize } from '../../engine/grid';

/** Row and column indexes, all inclusive. */
export interface Rectangle {
  readonly top: number;
  readonly left: number;
  readonly bottom: number;
  readonly right: number;
}

/** Returns the rectangle that has two squares as opposite corners. */
export function createRectangle(size: GridSize, corner: number, oppositeCorner: number): Rectangle {
  const rows = [getRowIndex(size, corner), getRowIndex(size, oppositeCorner)];
  const columns = [getColumnIndex(size, corner), getColumnIndex(size, oppositeCorner)];
  return {
    top: Math.min(...rows),
    left: Math.min(...columns),
    bottom: Math.max(...rows),
    right: Math.max(...columns),
  };
}

/** Returns the top-left and the bottom-right square. */
export function getCorners({ columnCount }: GridSize, rectangle: Rectangle): [number, number] {
  const { top, left, bottom, right } = rectangle;
  return [top * columnCount + left, bottom * columnCount + right];
}

/** Returns the value of an entry cell: `topLeftSquare * squareCount + bottomRightSquare`. */
export function encodeRectangle(size: GridSize, rectangle: Rectangle): number {
  const [topLeft, bottomRight] = getCorners(size, rectangle);
  return topLeft * size.rowCount * size.columnCount + bottomRight;
}

export function decodeRectangle(size: GridSize, value: number): Rectangle {
  const squareCount = size.rowCount * size.columnCount;
  return createRectangle(size, Math.floor(value / squareCount), value % squareCount);
}

export function getDimensions(rectangle: Rectangle): { width: number; height: number } {
  const { top, left, bottom, right } = rectangle;
  return { width: right - left + 1, height: bottom - top + 1 };
}

export function getArea(rectangle: Rectangle): number {
  const { width, height } = getDimensions(rectangle);
  return width * height;
}

export function listSquares({ columnCount }: GridSize, rectangle: Rectangle): number[] {
  const squares: number[] = [];
  for (let row = rectangle.top; row <= rectangle.bottom; row++) {
    for (let column = rectangle.left; column <= rectangle.right; column++) {
      squares.push(row * columnCount + column);
    }
  }
  return squares;
}

export function containsSquare(size: GridSize, rectangle: Rectangle, square: number): boolean {
  const column = square % size.columnCount;
  const row = (square - column) / size.columnCount;
  return (
    row >= rectangle.top &&
    row <= rectangle.bottom &&
    column >= rectangle.left &&
    column <= rectangle.right
  );
}

export function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.top <= second.bottom &&
    second.top <= first.bottom &&
    first.left <= second.right &&
    second.left <= first.right
  );
}

/** Returns the squares that share a side or a corner with `rectangle`. */
export function listSurroundingSquares(size: GridSize, rectangle: Rectangle): number[] {
  return listSquares(size, {
    top: Math.max(0, rectangle.top - 1),
    left: Math.max(0, rectangle.left - 1),
    bottom: Math.min(size.rowCount - 1, rectangle.bottom + 1),
    right: Math.min(size.columnCount - 1, rectangle.right + 1),
  }).filter((square) => !containsSquare(size, rectangle, square));
}
