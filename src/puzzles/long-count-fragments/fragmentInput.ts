import type { BoardInput, BoardProps, BoardState } from '../../boards/boardProps';
import { getSortedUnique } from '../../engine/arrays';
import { EMPTY, type Placement } from '../../engine/model';
import { createGroupRule, type ValueGroup } from '../../engine/techniques/valueGroups';
import { joinDigitPair, splitDigitPair } from '../stela/dateParts';
import { listFragmentValues, listGapStarts, type FragmentsGivens } from './givens';

// The tile components expect one cell per tile, but a fragment fills two digit cells. These
// adapters present the first cell of each gap as if it held the whole fragment.

export function getFragmentTray(givens: FragmentsGivens): ValueGroup {
  return { cells: listGapStarts(givens.dates), values: listFragmentValues(givens) };
}

/** Returns the fragment in the gap that begins at `startCell`, or EMPTY. */
export function getFragment(values: readonly number[], startCell: number): number {
  const digits = values.slice(startCell, startCell + 2);
  return digits.includes(EMPTY) ? EMPTY : joinDigitPair(digits);
}

export function toFragmentBoard<Board extends BoardState>(board: Board, tray: ValueGroup): Board {
  return {
    ...board,
    model: { ...board.model, rules: [createGroupRule('tileUsedOnce', tray)] },
    values: board.values.map((value, cell) =>
      tray.cells.includes(cell) ? getFragment(board.values, cell) : value,
    ),
  };
}

/** Appends the derived gap cells to `values`, so that a hint marks a gap and not its two digits. */
export function addGapTargets(board: BoardProps, tray: ValueGroup): BoardProps {
  const { values, highlights } = board;
  const targetCells = (highlights.targetCells ?? []).map((cell) => {
    const gapIndex = tray.cells.findIndex((start) => cell === start || cell === start + 1);
    return gapIndex < 0 ? cell : values.length + gapIndex;
  });
  return {
    ...board,
    values: [...values, ...tray.cells.map((start) => getFragment(values, start))],
    highlights: { ...highlights, targetCells: getSortedUnique(targetCells) },
  };
}

function toDigitPlacements({ cell, value }: Placement): Placement[] {
  const digits = value === EMPTY ? [EMPTY, EMPTY] : splitDigitPair(value);
  return digits.map((digit, side) => ({ cell: cell + side, value: digit }));
}

export function toFragmentInput(input: BoardInput): BoardInput {
  return {
    ...input,
    makeMove: (move) =>
      input.makeMove({ ...move, placements: move.placements?.flatMap(toDigitPlacements) }),
  };
}
