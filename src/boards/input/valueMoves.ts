import { getSortedUnique } from '../../engine/arrays';
import { EMPTY, type PuzzleModel } from '../../engine/model';
import type { BoardProps, BoardState, Move } from '../boardProps';

/** Returns the cells that cannot hold the same value as `cell`. */
export function getPeerCells(model: PuzzleModel, cell: number): number[] {
  return getSortedUnique(
    model.rules
      .filter((rule) => rule.hasDistinctValues && rule.cells.includes(cell))
      .flatMap((rule) => rule.cells),
  ).filter((peer) => peer !== cell);
}

export function isEditable({ model }: BoardState, cell: number): boolean {
  return model.givenValues[cell] === EMPTY;
}

/** Clears the entry of `cell`, or its pencil marks if it has no entry. */
export function createEraseMove({ values }: BoardState, cell: number): Move {
  return values[cell] === EMPTY
    ? { pencilChanges: [{ cell, values: [] }] }
    : { placements: [{ cell, value: EMPTY }] };
}

function createPencilMove({ pencilMarks }: BoardState, cell: number, value: number): Move {
  const marks = pencilMarks[cell] ?? [];
  const values = marks.includes(value)
    ? marks.filter((mark) => mark !== value)
    : getSortedUnique([...marks, value]);
  return { placements: [{ cell, value: EMPTY }], pencilChanges: [{ cell, values }] };
}

/** Toggles `value` in `cell`. An entry removes the pencil marks that it excludes. */
export function createValueMove(
  board: BoardState,
  cell: number,
  value: number,
  isPencilMode = false,
): Move {
  if (isPencilMode) return createPencilMove(board, cell, value);
  if (board.values[cell] === value) return createEraseMove(board, cell);
  const pencilChanges = getPeerCells(board.model, cell).flatMap((peer) => {
    const marks = board.pencilMarks[peer];
    return marks?.includes(value)
      ? { cell: peer, values: marks.filter((mark) => mark !== value) }
      : [];
  });
  return { placements: [{ cell, value }], pencilChanges };
}

/** Enters the key that was chosen first in `cell`. Without such a key, toggles its selection. */
export function tapValueCell(board: BoardProps, cell: number): void {
  const { input, model } = board;
  if (!input) return;
  const { target, tool, isPencilMode } = input.selection;
  if (tool === undefined) {
    input.updateSelection({ target: cell === target ? undefined : cell });
  } else if (isEditable(board, cell) && model.domains[cell].includes(tool)) {
    input.makeMove(createValueMove(board, cell, tool, isPencilMode));
  }
}
