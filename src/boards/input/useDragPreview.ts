import { useState } from 'react';

import { applyPlacements } from '../../engine/boardChecks';
import type { Placement } from '../../engine/model';
import type { BoardInteraction } from '../canvas/boardInteraction';

/** What a board's own input hook returns. */
export interface PreviewedInput {
  readonly interaction: BoardInteraction;
  /** The board's values with the preview of a drag. */
  readonly shownValues: readonly number[];
}

interface DragPreview extends Pick<PreviewedInput, 'shownValues'> {
  readonly dragPath: readonly number[] | undefined;
  readonly onDragChange: BoardInteraction['onDragChange'];
}

/** Tracks a drag, and applies the placements of its path to a copy of `values`. */
export function useDragPreview(
  values: readonly number[],
  listPlacements: (path: readonly number[]) => readonly Placement[],
): DragPreview {
  const [dragPath, setDragPath] = useState<readonly number[]>();
  const shownValues = dragPath ? applyPlacements(values, listPlacements(dragPath)) : values;
  return { dragPath, shownValues, onDragChange: setDragPath };
}
