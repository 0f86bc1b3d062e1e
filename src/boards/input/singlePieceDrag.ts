import type { BoardProps } from '../boardProps';

/**
 * Returns `getPaintedCells` for a `PaintBoard` whose pieces are never adjacent. With `pieceTool`,
 * its initial tool, a drag places one piece where it ends; the other tools paint the whole path.
 */
export function createSinglePieceDrag(
  { input }: BoardProps,
  pieceTool: number,
): (path: readonly number[]) => readonly number[] {
  const tool = input?.selection.tool ?? pieceTool;
  return (path) => (tool === pieceTool ? path.slice(-1) : path);
}
