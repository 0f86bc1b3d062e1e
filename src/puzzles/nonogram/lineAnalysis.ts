import { areArraysEqual, createFilledArray, createRange } from '../../engine/arrays';
import { EMPTY } from '../../engine/model';
import { BLANK, FILLED } from './givens';

// In this module `marks` holds FILLED, BLANK or EMPTY for each position of one line.

/** Consecutive positions; `end` is exclusive. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export function listPositions(start: number, end: number): number[] {
  return createRange(end - start, start);
}

function listSpans(marks: readonly number[], isIncluded: (mark: number) => boolean): Span[] {
  const spans: Span[] = [];
  let start = 0;
  for (let end = 0; end <= marks.length; end++) {
    if (end < marks.length && isIncluded(marks[end])) continue;
    if (end > start) spans.push({ start, end });
    start = end + 1;
  }
  return spans;
}

/** Returns the maximal spans of filled cells. */
export function listBlocks(marks: readonly number[]): Span[] {
  return listSpans(marks, (mark) => mark === FILLED);
}

/** Returns the maximal spans without a blank. */
export function listGaps(marks: readonly number[]): Span[] {
  return listSpans(marks, (mark) => mark !== BLANK);
}

export function listBlockLengths(marks: readonly number[]): number[] {
  return listBlocks(marks).map(({ start, end }) => end - start);
}

function canPlaceRun(marks: readonly number[], start: number, length: number): boolean {
  if (start + length > marks.length || marks[start + length] === FILLED) return false;
  for (let position = start; position < start + length; position++) {
    if (marks[position] === BLANK) return false;
  }
  return true;
}

/**
 * Element `[runIndex][position]` tells whether the runs from `runIndex` fit the line from
 * `position`. Each run includes the blank after it, so the line has one extra position.
 */
function createSuffixTable(runs: readonly number[], marks: readonly number[]): boolean[][] {
  const table = createRange(runs.length + 1).map(() => createFilledArray(marks.length + 2, false));
  table[runs.length][marks.length + 1] = true;
  for (let runIndex = runs.length; runIndex >= 0; runIndex--) {
    for (let position = marks.length; position >= 0; position--) {
      table[runIndex][position] =
        (marks[position] !== FILLED && table[runIndex][position + 1]) ||
        (runIndex < runs.length &&
          canPlaceRun(marks, position, runs[runIndex]) &&
          table[runIndex + 1][position + runs[runIndex] + 1]);
    }
  }
  return table;
}

export function hasArrangement(runs: readonly number[], marks: readonly number[]): boolean {
  return createSuffixTable(runs, marks)[0][0];
}

/** Returns, for each run, its start positions over all arrangements that agree with `marks`. */
export function listRunStarts(runs: readonly number[], marks: readonly number[]): number[][] {
  const table = createSuffixTable(runs, marks);
  let firstFreePositions = [0];
  return runs.map((length, runIndex) => {
    const starts: number[] = [];
    let isReachable = false;
    for (let position = 0; position < marks.length; position++) {
      isReachable ||= firstFreePositions.includes(position);
      const isStart =
        isReachable &&
        canPlaceRun(marks, position, length) &&
        table[runIndex + 1][position + length + 1];
      if (isStart) starts.push(position);
      if (marks[position] === FILLED) isReachable = false;
    }
    firstFreePositions = starts.map((start) => start + length + 1);
    return starts;
  });
}

/** Whether the line's own marks show the run at `runIndex` in full and leave it no other start. */
export function isRunComplete(
  runs: readonly number[],
  marks: readonly number[],
  runIndex: number,
): boolean {
  if (areArraysEqual(listBlockLengths(marks), runs)) return true;
  if (runs.length === 0) return false;
  const starts = listRunStarts(runs, marks)[runIndex];
  return starts.length === 1 && !marks.slice(starts[0], starts[0] + runs[runIndex]).includes(EMPTY);
}
