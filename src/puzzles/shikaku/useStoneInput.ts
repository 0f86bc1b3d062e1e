import { useState } from 'react';

import type { BoardProps } from '../../boards/boardProps';
import type { BoardInteraction } from '../../boards/canvas/boardInteraction';
import type { GridSize } from '../../engine/grid';
import { EMPTY, type Placement } from '../../engine/model';
import type { Clue } from './givens';
import { createRectangle, type Rectangle } from './rectangles';
import { isMatchingStone, listLaidStones, listRemovals, listStonePlacements } from './stoneMoves';

interface Preview {
  readonly rectangle: Rectangle;
  readonly fingerSquare: number;
  /** Whether the rectangle holds exactly one numeral and has its area. */
  readonly isValid: boolean;
  /** Whether the player has released a rectangle that does not hold exactly one numeral. */
  readonly isRejected: boolean;
}

interface Span {
  readonly corner: number;
  readonly oppositeCorner: number;
}

/** A drag or two corner taps lay a stone. A tap on a laid stone removes it. */
export function useStoneInput(
  { input, values }: BoardProps,
  size: GridSize,
  clues: readonly Clue[],
): { interaction: BoardInteraction; preview: Preview | undefined } {
  const [dragSpan, setDragSpan] = useState<Span>();
  // It keeps the position of the rejection, so that any later move or Undo dismisses it.
  const [rejection, setRejection] = useState<{ span: Span; values: readonly number[] }>();
  const stones = listLaidStones(size, values);
  const isClearing = input?.selection.tool === EMPTY;
  const getRectangle = (span: Span): Rectangle =>
    createRectangle(size, span.corner, span.oppositeCorner);
  const getSpan = (path: readonly number[]): Span => ({
    corner: path[0],
    oppositeCorner: path[path.length - 1],
  });

  function listPlacements(span: Span): Placement[] | undefined {
    return isClearing
      ? listRemovals(stones, getRectangle(span))
      : listStonePlacements(size, clues, stones, getRectangle(span));
  }

  function commitSpan(span: Span): void {
    const isSingleSquare = span.corner === span.oppositeCorner;
    const isUnitClue = clues.some(({ square, area }) => square === span.corner && area === 1);
    // Ending on the first corner cancels.
    const placements = isSingleSquare && !isUnitClue ? [] : listPlacements(span);
    input?.updateSelection({ target: undefined });
    setRejection(placements ? undefined : { span, values });
    if (placements?.length) input?.makeMove({ placements });
  }

  function tapSquare(square: number): void {
    const corner = input?.selection.target;
    if (corner !== undefined) return commitSpan({ corner, oppositeCorner: square });
    setRejection(undefined);
    const removals = listRemovals(stones, createRectangle(size, square, square));
    if (removals.length > 0) input?.makeMove({ placements: removals });
    else if (!isClearing) input?.updateSelection({ target: square });
  }

  const span = dragSpan ?? (rejection?.values === values ? rejection.span : undefined);
  return {
    interaction: {
      onTap: tapSquare,
      onDragChange: (path) => setDragSpan(path && getSpan(path)),
      onDragEnd: (path) => commitSpan(getSpan(path)),
    },
    preview: span && {
      rectangle: getRectangle(span),
      fingerSquare: span.oppositeCorner,
      isValid: !isClearing && isMatchingStone(size, clues, getRectangle(span)),
      isRejected: dragSpan === undefined,
    },
  };
}
