import { z } from 'zod';

import { getSum } from '../engine/arrays';
import { listGridLines, type GridLine, type GridSize } from '../engine/grid';
import type { Message } from '../engine/message';
import type { CellCount } from '../engine/techniques/cellCounts';
import { createIntegerSchema } from './givensSchemas';

// For boards whose clues count the cells of one value in each row and column.

interface LineCounts {
  readonly rowCounts: readonly number[];
  readonly columnCounts: readonly number[];
}

/** The clue number of a line is its index among the rows and then the columns. */
export interface CountedLine extends CellCount {
  readonly clue: number;
  readonly params: GridLine['params'];
}

export function createCountsSchema(maxSide: number): z.ZodType<number[]> {
  return z.array(createIntegerSchema(0, maxSide)).max(maxSide);
}

/** Reports each field of `counts` that does not have one possible count per line of `size`. */
export function validateLineCounts(
  counts: LineCounts,
  { rowCount, columnCount }: GridSize,
  context: z.RefinementCtx,
): void {
  const fields = [
    { field: 'rowCounts', lineCount: rowCount, lineLength: columnCount },
    { field: 'columnCounts', lineCount: columnCount, lineLength: rowCount },
  ] as const;
  for (const { field, lineCount, lineLength } of fields) {
    const totals = counts[field];
    if (totals.length === lineCount && totals.every((total) => total <= lineLength)) continue;
    const message = `expected ${lineCount} counts from 0 to ${lineLength}`;
    context.addIssue({ code: 'custom', path: [field], message });
  }
}

function getCountedSize({ rowCounts, columnCounts }: LineCounts): GridSize {
  return { rowCount: rowCounts.length, columnCount: columnCounts.length };
}

export function listCountedLines(counts: LineCounts, value: number): CountedLine[] {
  const totals = [...counts.rowCounts, ...counts.columnCounts];
  return listGridLines(getCountedSize(counts)).map((line, clue) => ({
    ...line,
    value,
    total: totals[clue],
    clue,
  }));
}

/** Returns the parallel lines directly before and after `line`. */
export function listAdjacentLines(lines: readonly CountedLine[], line: CountedLine): CountedLine[] {
  return lines.filter(
    ({ clue, params }) =>
      params.context === line.params.context && Math.abs(clue - line.clue) === 1,
  );
}

/** Returns the counts of a grid in which `countedCells` hold the value. */
export function countLineCells(
  size: GridSize,
  countedCells: readonly number[],
): { rowCounts: number[]; columnCounts: number[] } {
  const totals = listGridLines(size).map(({ cells }) =>
    getSum(cells.map((cell) => Number(countedCells.includes(cell)))),
  );
  return { rowCounts: totals.slice(0, size.rowCount), columnCounts: totals.slice(size.rowCount) };
}

/** Returns the screen-reader label `labels.clue_row` or `labels.clue_column`. */
export function getLineCountLabel({ params, total }: CountedLine): Message {
  return { key: 'labels.clue', params: { ...params, total } };
}
