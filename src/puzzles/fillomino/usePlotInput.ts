import { useState } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import type { BoardInteraction } from '../../boards/canvas/boardInteraction';
import { createValueMove, isEditable } from '../../boards/input/valueMoves';
import { applyPlacements } from '../../engine/boardChecks';
import type { Placement } from '../../engine/model';
import type { NeighborTable } from '../../engine/techniques/regionGrowth';
import { listDragPlacements } from './plotMoves';

interface PlotInput {
  readonly interaction: BoardInteraction;
  /** The board's values with the preview of a drag. */
  readonly shownValues: readonly number[];
}

/** Taps work with the keypad, and a drag from a numeral extends its plot. */
export function usePlotInput(board: BoardProps, neighborTable: NeighborTable): PlotInput {
  const { input, values } = board;
  const { target, tool, isPencilMode } = input?.selection ?? {};
  const [dragPath, setDragPath] = useState<readonly number[]>();

  const listPlacements = (path: readonly number[]): Placement[] =>
    isPencilMode ? [] : listDragPlacements(neighborTable, values, path);

  function tapCell(cell: number): void {
    if (tool === undefined) input?.updateSelection({ target: cell === target ? undefined : cell });
    else if (isEditable(board, cell)) {
      input?.makeMove(createValueMove(board, cell, tool, isPencilMode));
    }
  }

  function finishDrag(path: readonly number[]): void {
    const placements = listPlacements(path);
    const lastCell = path[path.length - 1];
    if (placements.length > 0) input?.makeMove({ placements });
    // A drag that returns to its first cell is cancelled; any other only moves the tap.
    else if (lastCell !== path[0]) tapCell(lastCell);
  }

  return {
    interaction: { onTap: tapCell, onDragChange: setDragPath, onDragEnd: finishDrag },
    shownValues: dragPath ? applyPlacements(values, listPlacements(dragPath)) : values,
  };
}
