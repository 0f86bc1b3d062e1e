import { findHintStep, type HintStep } from '../src/engine/hints';
import type { PuzzleLogic } from '../src/puzzles/puzzleType';

/** Returns the hint for the board of `givens` before any entry. */
export function findFirstStep<Givens>(
  logic: PuzzleLogic<Givens>,
  givens: NoInfer<Givens>,
): HintStep | undefined {
  const model = logic.createModel(givens);
  return findHintStep(model, model.givenValues);
}
