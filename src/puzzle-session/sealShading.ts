import type { PuzzleModel } from '../engine/model';
import type { WrongSeal } from './session';

export interface SealShading {
  readonly cells: readonly number[];
  readonly clues: readonly number[];
}

/**
 * Returns what a wrong Seal still shades. A cell clears when it changes, and a clue when a cell of
 * its rule does. The solution is not consulted again.
 */
export function getSealShading(model: PuzzleModel, wrongSeal: WrongSeal | null): SealShading {
  if (!wrongSeal) return { cells: [], clues: [] };
  const { wrongCells, unmetClues, changedCells } = wrongSeal;
  const cells = wrongCells.filter((cell) => !changedCells.includes(cell));
  if (cells.length === 0 && wrongCells.length > 0) return { cells, clues: [] };

  const changedClues = model.rules
    .filter((rule) => rule.cells.some((cell) => changedCells.includes(cell)))
    .flatMap((rule) => rule.clues ?? []);
  return { cells, clues: unmetClues.filter((clue) => !changedClues.includes(clue)) };
}
