import type { WordGrid } from '../../engine/techniques/wordGrid';
import { getPositionCell, listSlotPositions } from '../../engine/techniques/wordLinks';

/** A target of a word board. One without a `slot` is a cell in a table of signs. */
export interface WordTarget {
  readonly cell: number;
  readonly slot?: number;
  readonly position?: number;
}

/** Returns every position of every slot, then every cell for a board that has a table of signs. */
export function listWordTargets(grid: WordGrid): WordTarget[] {
  return [
    ...listSlotPositions(grid).map((end) => ({ ...end, cell: getPositionCell(grid, end) })),
    ...Array.from({ length: grid.cellCount }, (_, cell) => ({ cell })),
  ];
}

export function findWordTarget(grid: WordGrid, target: number | undefined): WordTarget | undefined {
  return target === undefined ? undefined : listWordTargets(grid)[target];
}
