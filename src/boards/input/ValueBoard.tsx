import type { ReactElement, ReactNode } from 'react';

import type { Message } from '../../engine/message';
import { BoardCanvas, type CanvasProps } from '../canvas/BoardCanvas';
import { listCellTargets } from '../canvas/cellTargets';
import { selectFrames } from '../geometry';
import { createValueMove, getPeerCells, isEditable } from './valueMoves';

interface ValueBoardProps extends CanvasProps {
  readonly getCellLabel: (cell: number) => Message;
  /** Returns the cells tinted with the selected one. Default: those that cannot repeat it. */
  readonly getRelatedCells?: (cell: number) => readonly number[];
  readonly children: ReactNode;
}

/** A board for `Keypad`: select a cell and press a key, or choose a key and tap cells. */
export function ValueBoard({
  getCellLabel,
  getRelatedCells,
  ...canvasProps
}: ValueBoardProps): ReactElement {
  const { board, layout } = canvasProps;
  const { input, model } = board;
  const { target, tool, isPencilMode } = input?.selection ?? {};

  function tapCell(cell: number): void {
    if (tool === undefined) {
      input?.updateSelection({ target: cell === target ? undefined : cell });
    } else if (isEditable(board, cell) && model.domains[cell].includes(tool)) {
      input?.makeMove(createValueMove(board, cell, tool, isPencilMode));
    }
  }

  const relatedCells =
    target === undefined ? [] : (getRelatedCells?.(target) ?? getPeerCells(model, target));
  return (
    <BoardCanvas
      {...canvasProps}
      targets={listCellTargets(board, layout, getCellLabel)}
      interaction={{ onTap: tapCell }}
      selectedFrame={target === undefined ? undefined : layout.cellFrames[target]}
      relatedFrames={selectFrames(layout.cellFrames, relatedCells)}
    />
  );
}
