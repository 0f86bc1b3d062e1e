import type { ReactElement, ReactNode } from 'react';

import type { Message } from '../../engine/message';
import { EMPTY } from '../../engine/model';
import type { ValueGroup } from '../../engine/techniques/valueGroups';
import { BoardCanvas, type CanvasProps } from '../canvas/BoardCanvas';
import { listCellTargets } from '../canvas/cellTargets';
import { placeTile } from './tileMoves';
import { createEraseMove, isEditable } from './valueMoves';

interface TileBoardProps extends CanvasProps {
  readonly trays: readonly ValueGroup[];
  readonly getCellLabel: (cell: number) => Message;
  readonly children: ReactNode;
}

/** A board for `TileTray`: drag a tile to a slot or tap both; tap a placed tile to return it. */
export function TileBoard({ trays, getCellLabel, ...canvasProps }: TileBoardProps): ReactElement {
  const { board, layout } = canvasProps;
  const { input, values } = board;
  const { target, tool } = input?.selection ?? {};

  function tapCell(cell: number): void {
    if (!input || (tool !== undefined && placeTile(board, input, trays, cell, tool))) return;
    const isSlot = isEditable(board, cell) && trays.some(({ cells }) => cells.includes(cell));
    const hasTile = isSlot && values[cell] !== EMPTY;
    if (hasTile) input.makeMove(createEraseMove(board, cell));
    input.updateSelection({
      target: cell === target && !hasTile ? undefined : cell,
      tool: undefined,
    });
  }

  return (
    <BoardCanvas
      {...canvasProps}
      targets={listCellTargets(board, layout, getCellLabel)}
      interaction={{
        onTap: tapCell,
        onDrop: (cell, value) => input && placeTile(board, input, trays, cell, value),
      }}
      selectedFrame={target === undefined ? undefined : layout.cellFrames[target]}
    />
  );
}
