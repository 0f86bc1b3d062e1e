import { EMPTY, type Difficulty, type PuzzleModel } from '../engine/model';
import { solveByDeduction } from '../engine/solver';
import type { BoardEvaluation } from './boardEvaluation';

// Used by generators only. The app never imports this module.

/** How many open cells cost as much as one missing bottleneck. */
const OPEN_CELLS_PER_BOTTLENECK = 6;

/**
 * Rates a board for a local search by its bottlenecks: the positions at which no technique below
 * `minDifficulty` applies. It suits types whose hard steps are mostly eliminations,
 * of which one position yields many.
 */
export function evaluateBottlenecks(
  model: PuzzleModel,
  [minDifficulty, maxDifficulty]: readonly [Difficulty, Difficulty],
  minBottleneckCount: number,
): BoardEvaluation {
  const { values, steps } = solveByDeduction(model, maxDifficulty);
  const openCells = values.flatMap((value, cell) => (value === EMPTY ? cell : []));
  const isHard = steps.map(({ technique }) => technique.difficulty >= minDifficulty);
  const bottleneckCount = isHard.filter(
    (isStepHard, index) => isStepHard && !isHard[index - 1],
  ).length;
  const missingCount = Math.max(0, minBottleneckCount - bottleneckCount);
  return { cost: OPEN_CELLS_PER_BOTTLENECK * missingCount + openCells.length, openCells };
}
