import type { GridSize } from '../../engine/grid';
import { EMPTY, type Placement } from '../../engine/model';
import type { Clue } from './givens';
import {
  areOverlapping,
  containsSquare,
  decodeRectangle,
  encodeRectangle,
  type Rectangle,
} from './rectangles';

/** The value of the palette's Stone tool. */
export const STONE_TOOL = 1;

export interface LaidStone {
  readonly clue: number;
  readonly rectangle: Rectangle;
}

export function listLaidStones(size: GridSize, values: readonly number[]): LaidStone[] {
  return values.flatMap((value, clue) =>
    value === EMPTY ? [] : { clue, rectangle: decodeRectangle(size, value) },
  );
}

/** Returns the placements that remove every stone that overlaps `rectangle`. */
export function listRemovals(stones: readonly LaidStone[], rectangle: Rectangle): Placement[] {
  return stones
    .filter((stone) => areOverlapping(stone.rectangle, rectangle))
    .map(({ clue }) => ({ cell: clue, value: EMPTY }));
}

/**
 * Returns the placements that lay `rectangle`, of any area, over the stones beneath it. Undefined
 * unless it contains exactly one clue.
 */
export function listStonePlacements(
  size: GridSize,
  clues: readonly Clue[],
  stones: readonly LaidStone[],
  rectangle: Rectangle,
): Placement[] | undefined {
  const containedClues = clues.flatMap(({ square }, clue) =>
    containsSquare(size, rectangle, square) ? clue : [],
  );
  if (containedClues.length !== 1) return undefined;
  const [clue] = containedClues;
  return [
    ...listRemovals(stones, rectangle).filter(({ cell }) => cell !== clue),
    { cell: clue, value: encodeRectangle(size, rectangle) },
  ];
}
