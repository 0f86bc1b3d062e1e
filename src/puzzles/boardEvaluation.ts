import { EMPTY, type Difficulty, type PuzzleModel } from '../engine/model';
import { solveByDeduction } from '../engine/solver';

// Used by generators only. The app never imports this module.

interface DifficultyLimits {
  readonly difficulty: readonly [min: Difficulty, max: Difficulty];
}

export interface BoardEvaluation {
  /** 0 for a board that deduction finishes with enough hard steps. */
  readonly cost: number;
  /** The entry cells at which deduction stopped. */
  readonly openCells: readonly number[];
}

/**
 * Rates a board for a local search. A step is hard from the tier's minimum difficulty, and any
 * finished board costs less than any unfinished one.
 */
export function evaluateBoard(
  model: PuzzleModel,
  { difficulty: [minDifficulty, maxDifficulty] }: DifficultyLimits,
  minHardStepCount: number,
): BoardEvaluation {
  const { isSolved, values, steps } = solveByDeduction(model, maxDifficulty);
  const openCells = values.flatMap((value, cell) => (value === EMPTY ? cell : []));
  if (!isSolved) return { cost: minHardStepCount + 1 + openCells.length, openCells };
  const hardSteps = steps.filter(({ technique }) => technique.difficulty >= minDifficulty);
  return { cost: Math.max(0, minHardStepCount - hardSteps.length), openCells };
}
