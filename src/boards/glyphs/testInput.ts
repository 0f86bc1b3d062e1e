import { findSpelledWord, type WordGrid } from '../../engine/techniques/wordGrid';
import type { InputAction } from '../testInput';
import { listWordTargets } from './wordTargets';

/**
 * Writes the word of each slot that has an unfilled cell. A tap on a crossing selects its first
 * slot, so each slot is tapped at a cell that no earlier slot contains.
 */
export function listWordActions(
  grid: WordGrid,
  givenValues: readonly number[],
  solution: readonly number[],
  canDrag = false,
): InputAction[] {
  const targets = listWordTargets(grid);
  return grid.slots.flatMap((_, slot): InputAction[] => {
    const index = targets.findIndex(
      (target, targetIndex) =>
        target.slot === slot &&
        givenValues[target.cell] !== solution[target.cell] &&
        targets.findIndex(({ cell }) => cell === target.cell) === targetIndex,
    );
    if (index < 0) return [];
    const slotId = `target-${index}`;
    const wordId = `key-word-${findSpelledWord(grid, slot, solution)}`;
    const isCrossing = targets.some(
      (target) => target.cell === targets[index].cell && (target.slot ?? slot) !== slot,
    );
    return canDrag && !isCrossing
      ? [{ drag: [wordId, slotId] }]
      : [{ tap: slotId }, { tap: wordId }];
  });
}
