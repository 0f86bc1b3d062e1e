import { getReversed } from '../../engine/arrays';
import type { MessageParams } from '../../engine/message';
import { EMPTY, type SolverState } from '../../engine/model';
import { BLANK, FILLED, type CluedLine } from './givens';
import { listBlocks, type Span } from './lineAnalysis';

/** The unfinished middle of a line, read from one side. Positions are indexes into `cells`. */
export interface Segment {
  readonly side: 'left' | 'right' | 'top' | 'bottom';
  readonly cells: readonly number[];
  readonly marks: readonly number[];
  readonly runs: readonly number[];
  readonly clues: readonly number[];
  readonly blocks: readonly Span[];
}

/** Two arrangements of a segment's runs, as start positions: the earliest and the latest. */
export type ExtremeStarts = readonly [readonly number[], readonly number[]];

/** A conclusion about a segment. It is a deduction if any of `positions` is still open. */
export interface Finding {
  /** The text `hints.<textKey>`. */
  readonly textKey: string;
  readonly params?: MessageParams;
  readonly value: number;
  readonly positions: readonly number[];
  readonly evidencePositions?: readonly number[];
  /** The run that the conclusion is about. Default: all runs of the segment. */
  readonly runIndex?: number;
  readonly extremeStarts?: ExtremeStarts;
}

type LinePart = Omit<Segment, 'blocks'>;

const OPPOSITE_SIDES = { left: 'right', right: 'left', top: 'bottom', bottom: 'top' } as const;

function reversePart({ side, cells, marks, runs, clues }: LinePart): LinePart {
  return {
    side: OPPOSITE_SIDES[side],
    cells: getReversed(cells),
    marks: getReversed(marks),
    runs: getReversed(runs),
    clues: getReversed(clues),
  };
}

/** Removes the leading blanks, and the leading runs that a blank closes. */
function trimFinishedPrefix({ side, cells, marks, runs, clues }: LinePart): LinePart {
  const firstOpenPosition = marks.indexOf(EMPTY);
  const start = marks.lastIndexOf(BLANK, firstOpenPosition) + 1;
  const finishedRunCount = listBlocks(marks.slice(0, start)).length;
  return {
    side,
    cells: cells.slice(start),
    marks: marks.slice(start),
    runs: runs.slice(finishedRunCount),
    clues: clues.slice(finishedRunCount),
  };
}

/** Returns the segment of `line` read forward and backward, or nothing if no run is open. */
export function listSegments(state: SolverState, line: CluedLine): Segment[] {
  const marks = line.cells.map((cell) => state.values[cell]);
  if (!marks.includes(EMPTY)) return [];
  const side = line.params.context === 'row' ? 'left' : 'top';
  const backward = trimFinishedPrefix(reversePart(trimFinishedPrefix({ ...line, side, marks })));
  if (backward.runs.length === 0) return [];
  return [reversePart(backward), backward].map((part) => ({
    ...part,
    blocks: listBlocks(part.marks),
  }));
}

/** Returns the first block if the first run cannot lie wholly before it, and so owns it. */
export function findFirstRunBlock({ runs, blocks }: Segment): Span | undefined {
  const block = blocks.at(0);
  return block && (block.start <= runs[0] || runs.length === 1) ? block : undefined;
}

export function listFilledPositions({ marks }: Segment): number[] {
  return marks.flatMap((mark, position) => (mark === FILLED ? position : []));
}
