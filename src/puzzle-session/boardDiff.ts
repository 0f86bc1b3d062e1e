import type { Move } from '../boards/boardProps';
import { EMPTY, type PuzzleModel } from '../engine/model';
import type { BoardDiff, LayerProgress } from './session';

type BoardPosition = Pick<LayerProgress, 'values' | 'pencilMarks'>;

/** Returns what `move` changes, or undefined if nothing. Given cells never change. */
export function createBoardDiff(
  model: PuzzleModel,
  position: BoardPosition,
  { placements = [], pencilChanges = [] }: Move,
): BoardDiff | undefined {
  const isEditable = ({ cell }: { cell: number }): boolean => model.givenValues[cell] === EMPTY;
  // A derived cell takes no entry, but a board can keep the player's notes on it.
  const acceptsMarks = ({ cell }: { cell: number }): boolean =>
    (model.givenValues[cell] ?? EMPTY) === EMPTY;
  // The maps keep the last change of a cell that a drag crossed twice.
  const nextValues = new Map(placements.filter(isEditable).map(({ cell, value }) => [cell, value]));
  const nextMarks = new Map(
    pencilChanges.filter(acceptsMarks).map(({ cell, values }) => [cell, values]),
  );

  const diff: BoardDiff = { values: [], pencilMarks: [] };
  for (const [cell, after] of nextValues) {
    const before = position.values[cell];
    if (before !== after) diff.values.push([cell, before, after]);
  }
  for (const [cell, marks] of nextMarks) {
    const before = position.pencilMarks[cell] ?? [];
    const after = [...marks].sort((first, second) => first - second);
    if (before.join() !== after.join()) diff.pencilMarks.push([cell, before, after]);
  }
  return diff.values.length + diff.pencilMarks.length > 0 ? diff : undefined;
}

export function invertBoardDiff(diff: BoardDiff): BoardDiff {
  return {
    values: diff.values.map(([cell, before, after]) => [cell, after, before]),
    pencilMarks: diff.pencilMarks.map(([cell, before, after]) => [cell, after, before]),
  };
}
