import type { BoardState, Move } from '../../boards/boardProps';
import { getPartCell, getSlotCount, PART_IN, PART_OUT, type EmblemGivens } from './givens';

// The player's mark on a part is a pencil mark on the part's derived cell.

export function getPartMark(board: BoardState<EmblemGivens>, part: number): number | undefined {
  return board.pencilMarks[getPartCell(getSlotCount(board.givens), part)]?.[0];
}

/** Cycles the mark of `part` through out, in and none. */
export function createPartMarkMove(board: BoardState<EmblemGivens>, part: number): Move {
  const cell = getPartCell(getSlotCount(board.givens), part);
  const mark = getPartMark(board, part);
  if (mark === undefined) return { pencilChanges: [{ cell, values: [PART_OUT] }] };
  return { pencilChanges: [{ cell, values: mark === PART_OUT ? [PART_IN] : [] }] };
}
