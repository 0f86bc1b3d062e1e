import type { GridSize } from '../../engine/grid';
import { EMPTY, type Placement } from '../../engine/model';
import type { Clue } from './givens';
import {
  areOverlapping,
  containsSquare,
  decodeRectangle,
  encodeRectangle,
  getArea,
  type Rectangle,
} from './rectangles';

/** The value of the palette's Stone tool. */
export const STONE_TOOL = 1;

interface LaidStone {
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

/** Returns the clue inside `rectangle`, if it contains exactly one. */
function findOnlyClue(
  size: GridSize,
  clues: readonly Clue[],
  rectangle: Rectangle,
): number | undefined {
  const containedClues = clues.flatMap(({ square }, clue) =>
    containsSquare(size, rectangle, square) ? clue : [],
  );
  return containedClues.length === 1 ? containedClues[0] : undefined;
}

export function isMatchingStone(
  size: GridSize,
  clues: readonly Clue[],
  rectangle: Rectangle,
): boolean {
  const clue = findOnlyClue(size, clues, rectangle);
  return clue !== undefined && clues[clue].area === getArea(rectangle);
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
  const clue = findOnlyClue(size, clues, rectangle);
  if (clue === undefined) return undefined;
  return [
    ...listRemovals(stones, rectangle).filter(({ cell }) => cell !== clue),
    { cell: clue, value: encodeRectangle(size, rectangle) },
  ];
}
