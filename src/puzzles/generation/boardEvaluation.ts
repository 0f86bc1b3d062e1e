import { EMPTY, type Difficulty, type PuzzleModel } from '../../engine/model';
import { solveByDeduction } from '../../engine/solver';

// Cost functions for `findZeroCostState`. Used by generators only; the app never imports them.

/** How many open cells cost as much as one missing bottleneck. */
const OPEN_CELLS_PER_BOTTLENECK = 6;

type DifficultyRange = readonly [min: Difficulty, max: Difficulty];

export interface BoardEvaluation {
  /** 0 for a board that deduction finishes and that is hard enough. */
  readonly cost: number;
  /** The entry cells at which deduction stopped. */
  readonly openCells: readonly number[];
}

interface SolveTrace {
  readonly isSolved: boolean;
  readonly openCells: readonly number[];
  /** For each step, whether its technique has at least the minimum difficulty. */
  readonly hardStepFlags: readonly boolean[];
}

function traceSolve(
  model: PuzzleModel,
  [minDifficulty, maxDifficulty]: DifficultyRange,
): SolveTrace {
  const { isSolved, values, steps } = solveByDeduction(model, maxDifficulty);
  return {
    isSolved,
    openCells: values.flatMap((value, cell) => (value === EMPTY ? cell : [])),
    hardStepFlags: steps.map(({ technique }) => technique.difficulty >= minDifficulty),
  };
}

/** Rates a board by its hard steps. Any finished board costs less than any unfinished one. */
export function evaluateHardSteps(
  model: PuzzleModel,
  difficultyRange: DifficultyRange,
  minHardStepCount: number,
): BoardEvaluation {
  const { isSolved, openCells, hardStepFlags } = traceSolve(model, difficultyRange);
  if (!isSolved) return { cost: minHardStepCount + 1 + openCells.length, openCells };
  const hardStepCount = hardStepFlags.filter(Boolean).length;
  return { cost: Math.max(0, minHardStepCount - hardStepCount), openCells };
}

/**
 * Rates a board by its bottlenecks: runs of consecutive hard steps. It suits types whose hard
 * steps are mostly eliminations, of which one position yields many.
 */
export function evaluateBottlenecks(
  model: PuzzleModel,
  difficultyRange: DifficultyRange,
  minBottleneckCount: number,
): BoardEvaluation {
  const { openCells, hardStepFlags } = traceSolve(model, difficultyRange);
  const bottleneckCount = hardStepFlags.filter(
    (isHard, index) => isHard && !hardStepFlags[index - 1],
  ).length;
  const missingCount = Math.max(0, minBottleneckCount - bottleneckCount);
  return { cost: OPEN_CELLS_PER_BOTTLENECK * missingCount + openCells.length, openCells };
}
