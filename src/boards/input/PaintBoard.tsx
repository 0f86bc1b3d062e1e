import type { ReactElement, ReactNode } from 'react';

import type { Message } from '../../engine/message';
import { EMPTY, type Placement } from '../../engine/model';
import { BoardCanvas, type CanvasProps } from '../canvas/BoardCanvas';
import { listCellTargets } from '../canvas/cellTargets';
import { DragBubble } from '../shapes/DragBubble';
import { listTogglePlacements } from './linkInput';
import { useDragPreview } from './useDragPreview';
import { isEditable } from './valueMoves';

interface PaintBoardProps extends CanvasProps {
  readonly getCellLabel: (cell: number) => Message;
  readonly initialTool: number;
  /** Returns the cells that a tap or a drag paints. Default: every cell on `path`. */
  readonly getPaintedCells?: (path: readonly number[]) => readonly number[];
  /** Draws `values`, which include the preview of a drag. */
  readonly children: (values: readonly number[]) => ReactNode;
}

/** A board for `Palette`. A tap or a drag applies the tool; starting on that state clears it. */
export function PaintBoard({
  getCellLabel,
  initialTool,
  getPaintedCells = (path) => path,
  children,
  ...canvasProps
}: PaintBoardProps): ReactElement {
  const { board, layout } = canvasProps;
  const { input, values } = board;
  const tool = input?.selection.tool ?? initialTool;

  function listPlacements(path: readonly number[]): Placement[] {
    const cells = [...new Set(getPaintedCells(path))].filter((cell) => isEditable(board, cell));
    // A drag from an empty cell keeps the entries that it passes over.
    const keepsEntries = tool !== EMPTY && values[cells[0]] === EMPTY;
    const paintedCells = cells.filter((cell) => !keepsEntries || values[cell] === EMPTY);
    return listTogglePlacements(values, paintedCells, tool);
  }

  const { dragPath, shownValues, onDragChange } = useDragPreview(values, listPlacements);
  const paintPath = (path: readonly number[]): void =>
    input?.makeMove({ placements: listPlacements(path) });
  const fingerFrame = dragPath && layout.cellFrames[dragPath[dragPath.length - 1]];
  return (
    <BoardCanvas
      {...canvasProps}
      targets={listCellTargets(board, layout, getCellLabel)}
      interaction={{
        onTap: (cell) => paintPath([cell]),
        onDragChange,
        onDragEnd: paintPath,
      }}
    >
      {children(shownValues)}
      {dragPath && fingerFrame && (
        <DragBubble
          frame={fingerFrame}
          boardWidth={layout.width}
          text={String(new Set(getPaintedCells(dragPath)).size)}
        />
      )}
    </BoardCanvas>
  );
}
