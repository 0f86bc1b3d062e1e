import { applyPlacements } from '../src/engine/boardChecks';
import type { Deduction, Placement, PuzzleModel } from '../src/engine/model';
import { getSolver } from '../src/engine/solver';

/** Returns what each technique named `key` deduces from the givens plus `entries`. */
export function findDeductions(
  model: PuzzleModel,
  key: string,
  entries: readonly Placement[] = [],
): Deduction[] {
  const state = getSolver(model).createState(applyPlacements(model.givenValues, entries));
  if (!state) throw new Error('entries contradict the givens');
  return model
    .createTechniques()
    .filter((technique) => technique.key === key)
    .flatMap((technique) => technique.findDeduction(state) ?? []);
}
