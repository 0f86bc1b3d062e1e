import { getHintPath } from '../../engine/hints';
import type { Difficulty, PuzzleModel } from '../../engine/model';
import { solveByDeduction } from '../../engine/solver';

/**
 * Counts the deductions of `minDifficulty` or more that the hints use to solve `model`. Returns 0
 * if deduction does not solve it. Generators use it to reject boards with one hard step.
 */
export function countHardDeductions(model: PuzzleModel, minDifficulty: Difficulty): number {
  const { isSolved, values } = solveByDeduction(model);
  if (!isSolved) return 0;
  return getHintPath(model, values)
    .flatMap(({ pages }) => pages)
    .filter(({ difficulty }) => difficulty >= minDifficulty).length;
}
