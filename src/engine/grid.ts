import { createRange, splitIntoRows, transposeRows } from './arrays';

/** Cells of a grid are numbered row by row from 0. */
export interface GridSize {
  readonly rowCount: number;
  readonly columnCount: number;
}

export interface GridLine {
  readonly cells: readonly number[];
  /** Message parameters that name the line: the i18next context and its number from 1. */
  readonly params: { readonly context: 'row' | 'column'; readonly line: number };
}

export function getGridSize(rows: readonly (readonly unknown[])[]): GridSize {
  return { rowCount: rows.length, columnCount: rows[0].length };
}

export function getRowIndex(size: GridSize, cell: number): number {
  return Math.floor(cell / size.columnCount);
}

export function getColumnIndex(size: GridSize, cell: number): number {
  return cell % size.columnCount;
}

/** Returns the row and column of `cell`, counted from 1, as message parameters. */
export function getPositionParams(size: GridSize, cell: number): { row: number; column: number } {
  return { row: getRowIndex(size, cell) + 1, column: getColumnIndex(size, cell) + 1 };
}

/** Returns the rows from the top, then the columns from the left. */
export function listGridLines(size: GridSize): GridLine[] {
  const rows = splitIntoRows(createRange(size.rowCount * size.columnCount), size.columnCount);
  return [
    ...rows.map((cells, row): GridLine => ({ cells, params: { context: 'row', line: row + 1 } })),
    ...transposeRows(rows).map((cells, column): GridLine => ({
      cells,
      params: { context: 'column', line: column + 1 },
    })),
  ];
}

/** Returns the cell at an offset from `cell`, or undefined outside the grid. */
export function getOffsetCell(
  size: GridSize,
  cell: number,
  rowOffset: number,
  columnOffset: number,
): number | undefined {
  const row = getRowIndex(size, cell) + rowOffset;
  const column = getColumnIndex(size, cell) + columnOffset;
  const isInside = row >= 0 && row < size.rowCount && column >= 0 && column < size.columnCount;
  return isInside ? row * size.columnCount + column : undefined;
}

/** Row and column offsets of up, left, right and down. */
export const ORTHOGONAL_OFFSETS = [
  [-1, 0],
  [0, -1],
  [0, 1],
  [1, 0],
] as const;

/** Returns the orthogonal neighbours of every cell. */
export function createNeighborTable(size: GridSize): number[][] {
  return createRange(size.rowCount * size.columnCount).map((cell) =>
    ORTHOGONAL_OFFSETS.map(([rowOffset, columnOffset]) =>
      getOffsetCell(size, cell, rowOffset, columnOffset),
    ).filter((neighbor) => neighbor !== undefined),
  );
}

/** Returns each pair of orthogonal neighbours once, lower cell first. */
export function listNeighborPairs(size: GridSize): [number, number][] {
  return createNeighborTable(size).flatMap((neighbors, cell) =>
    neighbors.filter((other) => other > cell).map((other): [number, number] => [cell, other]),
  );
}
