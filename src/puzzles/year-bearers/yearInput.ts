import type { BoardInput, BoardState } from '../../boards/boardProps';
import { createValueMove, isEditable } from '../../boards/input/valueMoves';
import { BEARER, NUMBER } from './givens';

/** Toggles the value of `key` in the part of `year` that the key belongs to. */
export function applyKey(board: BoardState, input: BoardInput, year: number, key: number): void {
  const part = key >= BEARER.keyOffset ? BEARER : NUMBER;
  const cell = part.getCell(year);
  if (!isEditable(board, cell)) return;
  input.makeMove(createValueMove(board, cell, key - part.keyOffset, input.selection.isPencilMode));
}
