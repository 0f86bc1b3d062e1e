import type { ReactElement, ReactNode } from 'react';

import type { Message } from '../../engine/message';
import { BoardCanvas, type CanvasProps } from '../canvas/BoardCanvas';
import { listCellTargets } from '../canvas/cellTargets';
import { selectFrames } from '../geometry';
import { getPeerCells, tapValueCell } from './valueMoves';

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
  const target = input?.selection.target;
  const relatedCells =
    target === undefined ? [] : (getRelatedCells?.(target) ?? getPeerCells(model, target));
  return (
    <BoardCanvas
      {...canvasProps}
      targets={listCellTargets(board, layout, getCellLabel)}
      interaction={{ onTap: (cell) => tapValueCell(board, cell) }}
      selectedFrame={target === undefined ? undefined : layout.cellFrames[target]}
      relatedFrames={selectFrames(layout.cellFrames, relatedCells)}
    />
  );
}
