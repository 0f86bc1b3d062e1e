import { getRemainingValues, type ValueGroup } from '../../engine/techniques/valueGroups';
import type { BoardInput, BoardState } from '../boardProps';
import { createValueMove, isEditable } from './valueMoves';

// A tray is the supply of a value group. Trays on one board must have no value in common.

/** Puts a tile, or its pencil mark, in `cell`. Returns false if no tray offers it there. */
export function placeTile(
  board: BoardState,
  input: BoardInput,
  trays: readonly ValueGroup[],
  cell: number,
  value: number,
): boolean {
  const tray = trays.find(({ cells }) => cells.includes(cell));
  if (!tray || !isEditable(board, cell)) return false;
  if (!getRemainingValues(tray, board.values).includes(value)) return false;
  const { isPencilMode } = input.selection;
  input.makeMove(createValueMove(board, cell, value, isPencilMode));
  if (!isPencilMode) input.updateSelection({ target: undefined, tool: undefined });
  return true;
}
