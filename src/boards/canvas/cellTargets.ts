import type { Message } from '../../engine/message';
import type { BoardState } from '../boardProps';
import type { BoardLayout } from '../geometry';
import type { BoardTarget } from './boardInteraction';

/** Returns one target per entry cell that has a frame, indexed by cell. */
export function listCellTargets(
  { values }: BoardState,
  { cellFrames }: BoardLayout,
  getCellLabel: (cell: number) => Message,
): (BoardTarget | undefined)[] {
  return values.map((_, cell) => {
    const frame = cellFrames[cell];
    return frame && { frame, label: getCellLabel(cell) };
  });
}
