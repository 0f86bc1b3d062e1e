import { createRange, getReversed } from '../../engine/arrays';
import { listGridLines, type GridLine } from '../../engine/grid';
import type { Candidates } from '../../engine/model';
import { listAssignments } from '../../engine/techniques/assignments';
import type { Mark } from './givens';

export interface MarkedLine extends GridLine {
  /** Element `position` is the mark between the cells at `position` and `position + 1`. */
  readonly marks: readonly (Mark | undefined)[];
}

export function listMarkedLines(side: number, marks: readonly Mark[]): MarkedLine[] {
  return listGridLines({ rowCount: side, columnCount: side }).map((line) => ({
    ...line,
    marks: line.cells.map((cell, position) =>
      marks.find(({ cells }) => cells[0] === cell && cells[1] === line.cells[position + 1]),
    ),
  }));
}

export function reverseLine({ cells, marks, params }: MarkedLine): MarkedLine {
  return { params, cells: getReversed(cells), marks: getReversed(marks.slice(0, -1)) };
}

/** Returns every three consecutive cells of `line`. */
export function listTriples({ cells }: GridLine): number[][] {
  return createRange(cells.length - 2).map((start) => cells.slice(start, start + 3));
}

/** Returns up to `limit` ways to fill `line` that meet its count, its marks and the triple rule. */
export function listCompletions(
  candidates: Candidates,
  { cells, marks }: MarkedLine,
  limit: number,
): number[][] {
  function isValidPrefix(values: readonly number[]): boolean {
    const last = values.length - 1;
    const repeatsPrevious = values[last] === values[last - 1];
    if (repeatsPrevious && values[last] === values[last - 2]) return false;
    const mark = last > 0 ? marks[last - 1] : undefined;
    if (mark && mark.isEqual !== repeatsPrevious) return false;
    return values.filter((value) => value === values[last]).length <= cells.length / 2;
  }
  return listAssignments(candidates, cells, isValidPrefix, limit);
}
