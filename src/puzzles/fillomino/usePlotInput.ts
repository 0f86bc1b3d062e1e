import type { BoardProps } from '../../boards/boardProps';
import { useDragPreview, type PreviewedInput } from '../../boards/input/useDragPreview';
import { tapValueCell } from '../../boards/input/valueMoves';
import type { Placement } from '../../engine/model';
import type { NeighborTable } from '../../engine/techniques/regionGrowth';
import { listDragPlacements } from './plotMoves';

/** Taps work with the keypad, and a drag from a numeral extends its plot. */
export function usePlotInput(board: BoardProps, neighborTable: NeighborTable): PreviewedInput {
  const { input, values } = board;

  const listPlacements = (path: readonly number[]): Placement[] =>
    input?.selection.isPencilMode ? [] : listDragPlacements(neighborTable, values, path);
  const { shownValues, onDragChange } = useDragPreview(values, listPlacements);
  const tapCell = (cell: number): void => tapValueCell(board, cell);

  function finishDrag(path: readonly number[]): void {
    const placements = listPlacements(path);
    const lastCell = path[path.length - 1];
    if (placements.length > 0) input?.makeMove({ placements });
    // A drag that returns to its first cell is cancelled; any other only moves the tap.
    else if (lastCell !== path[0]) tapCell(lastCell);
  }

  return {
    interaction: { onTap: tapCell, onDragChange, onDragEnd: finishDrag },
    shownValues,
  };
}
